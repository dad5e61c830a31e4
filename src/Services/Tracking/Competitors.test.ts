import times from "lodash/times";
import { runUntilSettled } from "../../../test/support/TestContext";
import { createTrackingScenario, toStoreApp, trackCatalogApp } from "../../../test/support/TrackingScenario";
import { selectApp } from "../../Database/Apps";
import { selectCompetitors } from "../../Database/CompetitorLinks";
import { DAY_MS } from "../../Model/Time";
import { addCompetitor, removeCompetitor } from "./Competitors";
import { untrackApp } from "./TrackedApps";

const createScenario = async () => {
  const scenario = await createTrackingScenario(14);
  const { app, catalog, context } = scenario;
  const competitor = catalog.addApp({ name: "RadarLoop" });
  catalog.setRank(competitor, 30);
  return {
    ...scenario,
    competitor,
    linkCompetitor: (linkedApp = competitor, ownerAppId = app.id) =>
      runUntilSettled(addCompetitor(context, ownerAppId, toStoreApp(linkedApp))),
  };
};

test("a new competitor has its history from the stored charts, without a request", async () => {
  const { catalog, competitor, fakes, refreshAfter, linkCompetitor, listRanks } = await createScenario();
  await refreshAfter(DAY_MS);
  catalog.setRank(competitor, 22);
  await refreshAfter(DAY_MS);
  fakes.networkMonitor.setOnline(false);

  await linkCompetitor();

  expect(listRanks(competitor.id)).toEqual([null, 30, 22]);
});

test("a competitor in another category is also read from that chart", async () => {
  const { catalog, linkCompetitor, listRanks } = await createScenario();
  const travelApp = catalog.addApp({ categoryId: 6003 });
  catalog.setRank(travelApp, 4, { categoryId: 6003 });

  await linkCompetitor(travelApp);

  expect(listRanks(travelApp.id, { categoryId: 6003 })).toEqual([4]);
});

test("a competitor fires no alerts", async () => {
  const { catalog, competitor, refreshAfter, linkCompetitor, listRanks, listAlertKinds } = await createScenario();
  await linkCompetitor();
  catalog.setRank(competitor, 2);

  await refreshAfter();

  expect(listRanks(competitor.id).at(-1)).toBe(2);
  expect(listAlertKinds()).toEqual([]);
});

test("a tracked competitor fires no alerts in a country that only its owner tracks", async () => {
  const { catalog, context, competitor, refreshAfter, linkCompetitor, listAlertKinds } = await createScenario();
  await trackCatalogApp(context, competitor, { countries: ["JP"] });
  await linkCompetitor();
  catalog.setRank(competitor, 2);

  await refreshAfter();

  expect(listAlertKinds()).toEqual([]);
});

test("a fifth competitor is refused and not stored", async () => {
  const { catalog, context, competitor, linkCompetitor } = await createScenario();
  for (const linkedApp of times(4, () => catalog.addApp())) await linkCompetitor(linkedApp);

  await expect(linkCompetitor()).rejects.toThrow("The limit is 4 competitors. Remove one to add another.");

  expect(selectApp(context.database, competitor.id)).toBeNull();
});

test("an app cannot be its own competitor", async () => {
  const { app, linkCompetitor } = await createScenario();

  await expect(linkCompetitor(app)).rejects.toThrow("An app can't be its own competitor.");
});

test("a new competitor takes the position that a removed one freed", async () => {
  const { app, catalog, context, competitor, linkCompetitor } = await createScenario();
  await linkCompetitor();
  await linkCompetitor(catalog.addApp({ name: "Gust" }));
  removeCompetitor(context, app.id, competitor.id);

  await linkCompetitor(catalog.addApp({ name: "Drizzle" }));

  expect(selectCompetitors(context.database, app.id)).toMatchObject([
    { name: "Drizzle", position: 1 },
    { name: "Gust", position: 2 },
  ]);
});

test("removing a competitor deletes its history", async () => {
  const { app, context, competitor, linkCompetitor, listRanks } = await createScenario();
  await linkCompetitor();

  removeCompetitor(context, app.id, competitor.id);

  expect(listRanks(competitor.id)).toEqual([]);
});

test("a competitor shared by two apps survives the deletion of one", async () => {
  const { app, catalog, context, competitor, refreshAfter, linkCompetitor, listRanks } = await createScenario();
  const otherOwner = catalog.addApp();
  await trackCatalogApp(context, otherOwner);
  await linkCompetitor();
  await linkCompetitor(competitor, otherOwner.id);
  await refreshAfter();

  untrackApp(context, app.id);

  expect(selectCompetitors(context.database, otherOwner.id)).toMatchObject([{ name: "RadarLoop" }]);
  expect(listRanks(competitor.id)).toEqual([null, 30]);
});

test("a deleted app that is also a competitor keeps only the series that its owner needs", async () => {
  const { context, competitor, refreshAfter, linkCompetitor, listRanks, listAlertKinds } = await createScenario();
  await trackCatalogApp(context, competitor, { countries: ["US", "JP"] });
  await linkCompetitor();
  await refreshAfter();

  untrackApp(context, competitor.id);

  expect(listRanks(competitor.id)).toEqual([null, 30]);
  expect(listRanks(competitor.id, { country: "JP" })).toEqual([]);
  expect(listAlertKinds()).toEqual([]);
});
