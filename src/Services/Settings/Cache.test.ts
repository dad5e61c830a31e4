import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { dumpUserData } from "../../../test/support/BackupScenario";
import { createSalesTestContext } from "../../../test/support/SalesTestContext";
import { runUntilSettled } from "../../../test/support/TestContext";
import { createTrackingScenario } from "../../../test/support/TrackingScenario";
import { selectChart } from "../../Database/Charts";
import { selectChartVersions } from "../../Database/ChartVersions";
import { selectFirst } from "../../Database/Database";
import { selectListing } from "../../Database/Listings";
import { getChart } from "../Charts/getChart";
import { getListing } from "../Search/Listings";
import { clearCache, getCacheByteCount } from "./Cache";

const BROWSED_CHART_ID = createChartId({ country: "SE" });

/** A tracked app that has moved once, plus a browsed chart, a listing and a scan result. */
const createCachedScenario = async () => {
  const scenario = await createTrackingScenario(14);
  const { context, app } = scenario;
  await scenario.moveTo(8);
  await runUntilSettled(getChart(context, BROWSED_CHART_ID, { priority: "interactive", keepsVersions: true }));
  await runUntilSettled(getListing(context, app.id, "US", { priority: "interactive" }));
  context.database.execute("INSERT INTO scan_results VALUES (?, 'iphone', 'free', 'US', 0, '{}')", [app.id]);
  return scenario;
};

test("deletes untracked charts, listings, scan results and images", async () => {
  const { context, fakes, app } = await createCachedScenario();

  await clearCache(context);

  expect(selectChart(context.database, BROWSED_CHART_ID)).toBeNull();
  expect(selectListing(context.database, app.id, "US")).toBeNull();
  expect(context.database.selectAll("SELECT * FROM scan_results")).toEqual([]);
  expect(fakes.systemUi.imageCacheClearCount).toBe(1);
});

test("keeps tracked apps, history, alerts and settings", async () => {
  const { context } = await createCachedScenario();
  const expectedData = dumpUserData(context);

  await clearCache(context);

  expect(dumpUserData(context)).toEqual(expectedData);
});

test("keeps the chart versions that Top Movers compares", async () => {
  const { context } = await createCachedScenario();

  await clearCache(context);

  expect(selectChartVersions(context.database, createChartId())).toHaveLength(2);
});

test("keeps the sales credentials and figures", async () => {
  const { context, fakes, connectAndSync, getDashboard } = await createSalesTestContext();
  await connectAndSync();
  const expectedState = [new Map(fakes.secureStorage.items), getDashboard()];

  await clearCache(context);

  expect([fakes.secureStorage.items, getDashboard()]).toEqual(expectedState);
});

test("the size counts only what clearing deletes", async () => {
  const { context } = await createCachedScenario();
  const byteCountBefore = getCacheByteCount(context);

  await clearCache(context);

  expect(byteCountBefore).toBeGreaterThan(10_000);
  expect(getCacheByteCount(context)).toBe(0);
});

test("leaves no free pages in the database file", async () => {
  const { context } = await createCachedScenario();

  await clearCache(context);

  expect(selectFirst(context.database, "PRAGMA freelist_count")).toEqual({ freelist_count: 0 });
});
