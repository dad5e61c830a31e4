import range from "lodash/range";
import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { createTrackingScenario, trackCatalogApp } from "../../../test/support/TrackingScenario";
import { insertSnapshots } from "../../Database/Snapshots";
import { DAY_MS, HOUR_MS } from "../../Model/Time";
import { listTrackingSummaries } from "./listTrackingSummaries";
import { updateTrackedApp } from "./TrackedApps";

test("the best series is the one with the best current rank", async () => {
  const { app, catalog, context, moveTo } = await createTrackingScenario(14, { countries: ["US", "GB"] });
  catalog.setRank(app, 3, { country: "GB" });
  await moveTo(8);

  expect(listTrackingSummaries(context, null)).toMatchObject([
    { bestSeries: { chartId: { country: "GB" }, latest: { rank: 3 }, previous: { rank: null } } },
  ]);
});

test("a removed country does not supply the best rank", async () => {
  const { app, context } = await createTrackingScenario(14, { countries: ["US", "GB"] });

  await updateTrackedApp(context, app.id, { countries: ["GB"] });

  expect(listTrackingSummaries(context, null)).toMatchObject([
    { bestSeries: { latest: { rank: null } }, loadedCountryCount: 1 },
  ]);
});

test("with no current rank, the best series is the one that the app just left", async () => {
  const { context, moveTo } = await createTrackingScenario(90, { countries: ["GB", "US"] });
  await moveTo(null);

  expect(listTrackingSummaries(context, null)[0]?.bestSeries?.chartId.country).toBe("US");
});

test("a platform filter lists that platform's apps with their rank there", async () => {
  const { catalog, context } = await createTrackingScenario(14);
  const universalApp = catalog.addApp({ name: "Inkwell", platforms: ["iphone", "ipad"] });
  catalog.setRank(universalApp, 2);
  catalog.setRank(universalApp, 40, { platform: "ipad" });
  await trackCatalogApp(context, universalApp);
  await trackCatalogApp(context, universalApp, { platform: "ipad" });

  expect(listTrackingSummaries(context, "ipad")).toMatchObject([
    { app: { name: "Inkwell" }, bestSeries: { latest: { rank: 40 } } },
  ]);
});

test("the trend reduces the last 30 days to one snapshot a day, ending with the current one", async () => {
  const { app, context } = await createTrackingScenario(14);
  const now = Date.parse("2027-01-10T12:00:00Z");
  const history = range(1, 90 * 24).map((hourCount) => ({ takenAt: now - hourCount * HOUR_MS, rank: 50, depth: 100 }));
  insertSnapshots(context.database, { appId: app.id, chartId: createChartId() }, history);

  const trend = listTrackingSummaries(context, null)[0]?.trend;

  expect(trend).toHaveLength(31);
  expect([trend?.at(0), trend?.at(-1)]).toEqual([
    { takenAt: now - 30 * DAY_MS, rank: 50, depth: 100 },
    { takenAt: now, rank: 14, depth: 100 },
  ]);
});
