import { runUntilSettled } from "../../../test/support/TestContext";
import { createTrackingScenario, toStoreApp, trackCatalogApp } from "../../../test/support/TrackingScenario";
import { selectAppChanges } from "../../Database/AppChanges";
import { selectApp } from "../../Database/Apps";
import { DAY_MS } from "../../Model/Time";
import { stopRefresh } from "./refreshTrackedApps";
import { trackApp } from "./TrackedApps";

const listLookups = (fakes) =>
  fakes.fakeAppStore.requests.filter(({ url }) => url.pathname === "/lookup").map(({ url }) => url.search);

test("all apps are looked up once a day, in one batch for each storefront", async () => {
  const { catalog, context, fakes, refreshAfter } = await createTrackingScenario(14);
  await trackCatalogApp(context, catalog.addApp());
  await runUntilSettled(trackApp(context, { ...toStoreApp(catalog.addApp()), country: "JP" }, { platform: "iphone" }));

  await refreshAfter();
  await refreshAfter(DAY_MS);
  await refreshAfter();

  expect(listLookups(fakes)).toEqual(["?id=1000000001%2C1000000002&country=us", "?id=1000000003&country=jp"]);
});

test("a new version and a new price are recorded as changes", async () => {
  const { app, context, refreshAfter } = await createTrackingScenario(14);
  Object.assign(app, { version: "2.0", price: 1.99 });

  await refreshAfter(DAY_MS);

  expect(selectAppChanges(context.database, app.id)).toMatchObject([
    { kind: "price", value: "$1.99" },
    { kind: "version", value: "2.0" },
  ]);
});

test("an app that became paid is read from the paid chart in the same refresh, without an alert", async () => {
  const { app, catalog, moveTo, listRanks, listAlertKinds } = await createTrackingScenario(14);
  app.price = 1.99;
  catalog.setRank(app, 3, { list: "paid" });

  await moveTo(null, DAY_MS);

  expect(listRanks(app.id, { list: "paid" })).toEqual([3]);
  expect(listAlertKinds()).toEqual([]);
});

describe("an app that becomes paid between two daily lookups", () => {
  const refreshAfterPriceChange = async () => {
    const scenario = await createTrackingScenario(14);
    scenario.app.price = 1.99;
    scenario.catalog.setRank(scenario.app, 3, { list: "paid" });
    await scenario.moveTo(null);
    return scenario;
  };

  test("fires no alert for leaving the free chart", async () => {
    const { listAlertKinds } = await refreshAfterPriceChange();

    expect(listAlertKinds()).toEqual([]);
  });

  test("fires no alert when the refresh is stopped during the lookup", async () => {
    const { app, context, fakes, moveTo, listAlertKinds } = await createTrackingScenario(14);
    app.price = 1.99;
    fakes.fakeAppStore.getFault = ({ chartId }) => {
      if (!chartId) stopRefresh(context);
      return null;
    };

    await moveTo(null);

    expect(listAlertKinds()).toEqual([]);
  });

  test("is read from the paid chart in the same refresh", async () => {
    const { app, listRanks } = await refreshAfterPriceChange();

    expect(listRanks(app.id, { list: "paid" })).toEqual([3]);
  });
});

test("an app that leaves a chart at an unchanged price fires a jump alert", async () => {
  const { moveTo, listNotificationTitles } = await createTrackingScenario(14);

  await moveTo(null);

  expect(listNotificationTitles()).toEqual(["Nimbus Weather left the chart"]);
});

test("exits from several charts in one refresh share one lookup", async () => {
  const { app, catalog, fakes, moveTo, refreshAfter } = await createTrackingScenario(14, { countries: ["US", "JP"] });
  catalog.setRank(app, 20, { country: "JP" });
  await refreshAfter();
  catalog.setRank(app, null, { country: "JP" });

  await moveTo(null);

  expect(listLookups(fakes)).toHaveLength(1);
});

test("a missing price keeps the last one", async () => {
  const { app, context, refreshAfter } = await createTrackingScenario(14);
  Object.assign(app, { name: "Nimbus", price: null });

  await refreshAfter(DAY_MS);

  expect(selectApp(context.database, app.id)).toMatchObject({ name: "Nimbus", price: 0 });
});

test("a failed lookup does not prevent the refresh", async () => {
  const { fakes, moveTo, listRanks } = await createTrackingScenario(14);
  fakes.fakeAppStore.getFault = ({ chartId }) => (chartId ? null : "forbidden");

  await moveTo(12, DAY_MS);

  expect(listRanks()).toEqual([14, 12]);
});
