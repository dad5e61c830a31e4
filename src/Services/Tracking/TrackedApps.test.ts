import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import {
  countTrackingRows,
  createTrackingScenario,
  toStoreApp,
  trackCatalogApp,
} from "../../../test/support/TrackingScenario";
import { selectSeriesStates } from "../../Database/Series";
import { selectTrackedApp, selectTrackedApps } from "../../Database/TrackedApps";
import { ALL_COUNTRIES } from "../../Model/Country";
import { DAY_MS } from "../../Model/Time";
import { getChart } from "../Charts/getChart";
import { trackApp, untrackApp, updateTrackedApp } from "./TrackedApps";

describe("trackApp", () => {
  test("uses the default countries, and takes a first snapshot of each chart", async () => {
    const { context, catalog } = await createTestContext();
    const app = catalog.addApp();

    await runUntilSettled(trackApp(context, toStoreApp(app), { platform: "iphone" }));

    expect(selectTrackedApp(context.database, app.id)?.countries).toEqual(["US", "GB", "DE", "JP", "FR"]);
    expect(selectSeriesStates(context.database, app.id)).toHaveLength(10);
  });

  test("asks for the notification permission", async () => {
    const { fakes } = await createTrackingScenario(14);

    expect(fakes.notifier.permission).toBe("granted");
  });

  test("falls back to a platform that the app runs on", async () => {
    const { app, context } = await createTrackingScenario(14, { platform: "mac" });

    expect(selectTrackedApp(context.database, app.id)?.trackedPlatforms).toEqual(["iphone"]);
  });

  test("tracks the app although no chart loads", async () => {
    const { context, catalog, fakes } = await createTestContext();
    fakes.networkMonitor.setOnline(false);

    await trackCatalogApp(context, catalog.addApp());

    expect(selectTrackedApps(context.database)).toHaveLength(1);
  });

  test("replaces only the countries of an app that is already tracked", async () => {
    const { app, context } = await createTrackingScenario(14);
    await updateTrackedApp(context, app.id, { jumpThreshold: 5 });

    await trackCatalogApp(context, app, { countries: ["SE", "NO"] });

    expect(selectTrackedApps(context.database)).toMatchObject([
      { countries: ["SE", "NO"], trackedPlatforms: ["iphone"], jumpThreshold: 5 },
    ]);
  });

  test("starts from the stored versions of a browsed chart, without an alert", async () => {
    const { catalog, context, fakes, listRanks, listAlertKinds } = await createTrackingScenario(14);
    const app = catalog.addApp();
    catalog.setRank(app, 60, { country: "JP" });
    await runUntilSettled(
      getChart(context, createChartId({ country: "JP" }), { priority: "interactive", keepsVersions: true }),
    );
    fakes.clock.advance(DAY_MS);
    catalog.setRank(app, 5, { country: "JP" });

    await trackCatalogApp(context, app, { countries: ["JP"] });

    expect(listRanks(app.id, { country: "JP" })).toEqual([60, 5]);
    expect(listAlertKinds()).toEqual([]);
  });

  test("does not consume the alert of another app in the same chart", async () => {
    const { app, catalog, context, fakes, refreshAfter, listAlertKinds } = await createTrackingScenario(14);
    fakes.clock.advance(DAY_MS);
    catalog.setRank(app, 8);
    await trackCatalogApp(context, catalog.addApp());

    await refreshAfter(0);

    expect(listAlertKinds()).toEqual(["top10"]);
  });
});

describe("updateTrackedApp", () => {
  test("a new country has its first snapshot at once", async () => {
    const { app, catalog, context, listRanks } = await createTrackingScenario(14);
    catalog.setRank(app, 6, { country: "SE" });

    await runUntilSettled(updateTrackedApp(context, app.id, { countries: ["US", "SE"] }));

    expect(listRanks(app.id, { country: "SE" })).toEqual([6]);
  });

  test("a removed country keeps its history and is no longer refreshed", async () => {
    const { app, context, moveTo, listRanks } = await createTrackingScenario(14, { countries: ["US", "SE"] });

    await updateTrackedApp(context, app.id, { countries: ["SE"] });
    await moveTo(8);

    expect(listRanks()).toEqual([14]);
  });

  test.each([
    [{ countries: [] }, "Keep at least one country."],
    [{ countries: ALL_COUNTRIES.slice(0, 11) }, "The limit is 10 countries for each app."],
    [{ trackedPlatforms: [] }, "Keep at least one platform."],
    [{ jumpThreshold: 0 }, "Enter a whole number from 1 to 200."],
    [{ jumpThreshold: 2.5 }, "Enter a whole number from 1 to 200."],
    [{ jumpThreshold: NaN }, "Enter a whole number from 1 to 200."],
  ])("rejects %j", async (changes, expectedMessage) => {
    const { app, context } = await createTrackingScenario(14);

    await expect(updateTrackedApp(context, app.id, changes)).rejects.toThrow(expectedMessage);
  });
});

test("untrackApp deletes the app's snapshots, changes and alerts", async () => {
  const { app, context, moveTo } = await createTrackingScenario(14);
  app.version = "2.0";
  await moveTo(8, DAY_MS);

  untrackApp(context, app.id);

  expect(countTrackingRows(context)).toBe(0);
});
