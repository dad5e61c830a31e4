import { selectAlertEvents } from "../../src/Database/AlertEvents";
import { selectAppChanges } from "../../src/Database/AppChanges";
import { selectChart } from "../../src/Database/Charts";
import { selectChartVersions } from "../../src/Database/ChartVersions";
import { selectSnapshots } from "../../src/Database/Snapshots";
import { findPosition } from "../../src/Model/Rank";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/Model/Time";
import { getChart } from "../../src/Services/Charts/getChart";
import { loadAppContext } from "../../src/Services/loadAppContext";
import { refreshTrackedApps } from "../../src/Services/Tracking/refreshTrackedApps";
import { createFakeDependencies } from "../../test/fakes/FakeDependencies";
import { createChartId } from "../../test/fakes/ScriptedCatalog";
import { runUntilSettled } from "../../test/support/TestContext";
import { createDemoCatalog, FEATURED_APP_IDS } from "../Catalog/DemoCatalog";
import type { HistorySpan } from "./RefreshTimes";
import { seedTrackedApps, type AppSeed } from "./seedTrackedApps";

const chartId = createChartId();

/** Nimbus Weather in the US unless `overrides` says otherwise. */
const seedApp = async (span: HistorySpan, overrides: Partial<AppSeed> = {}) => {
  const fakes = await createFakeDependencies(createDemoCatalog);
  const context = await loadAppContext(fakes);
  const appSeed = { appId: FEATURED_APP_IDS.nimbus, countries: ["US"], ...overrides };
  seedTrackedApps({ context, catalog: fakes.catalog }, [appSeed], span);
  const listSnapshots = (appId = appSeed.appId) => selectSnapshots(context.database, { appId, chartId });
  return { fakes, context, database: context.database, listSnapshots };
};

test("a span of zero days gives one snapshot, taken 12 minutes ago", async () => {
  const { listSnapshots } = await seedApp({ dayCount: 0 });

  expect(listSnapshots()).toEqual([{ rank: 8, depth: 100, takenAt: Date.now() - 12 * MINUTE_MS }]);
});

test("a gap has no snapshots", async () => {
  const { listSnapshots } = await seedApp({ dayCount: 20, gap: { fromDaysAgo: 17, toDaysAgo: 3 } });

  const times = listSnapshots().map((snapshot) => snapshot.takenAt);
  expect(Math.max(...times.slice(1).map((time, index) => time - times[index]))).toBe(14 * DAY_MS);
});

test("a competitor's snapshots agree with the stored chart versions", async () => {
  const { database, listSnapshots } = await seedApp({ dayCount: 5 }, { competitorIds: [FEATURED_APP_IDS.gust] });

  const expectedSnapshots = selectChartVersions(database, chartId).map(({ appIds, takenAt }) => ({
    ...findPosition(appIds, FEATURED_APP_IDS.gust),
    takenAt,
  }));
  expect(expectedSnapshots).toHaveLength(20);
  expect(listSnapshots(FEATURED_APP_IDS.gust)).toEqual(expect.arrayContaining(expectedSnapshots));
});

test("the stored chart is the one that the fake store serves now", async () => {
  const { context, database } = await seedApp({ dayCount: 1 });
  const storedChart = selectChart(database, chartId);

  const chart = await runUntilSettled(getChart(context, chartId, { priority: "interactive", maxAgeMs: 0 }));

  expect(chart.entries).toEqual(storedChart?.entries);
});

test("releases become version and price markers", async () => {
  const { database } = await seedApp({ dayCount: 60 }, { appId: FEATURED_APP_IDS.darkframe });

  const changes = selectAppChanges(database, FEATURED_APP_IDS.darkframe);
  expect(changes.map((change) => change.value)).toEqual(["2.0", "$4.99", "$9.99"]);
});

test("a move fires the alerts that are switched on", async () => {
  const { database } = await seedApp({ dayCount: 1 }, { appId: FEATURED_APP_IDS.streakline, alertsJump: false });

  expect(selectAlertEvents(database)).toMatchObject([
    { kind: "top50", fromRank: 69, toRank: 46, delivery: "posted", isRead: false },
  ]);
});

test("opening the app after seeding makes no request", async () => {
  const { fakes, context } = await seedApp({ dayCount: 1 });

  await runUntilSettled(refreshTrackedApps(context, { trigger: "automatic" }));

  expect(fakes.fakeAppStore.requests).toEqual([]);
});

test("a refresh three hours later continues the history", async () => {
  const { fakes, context, listSnapshots } = await seedApp({ dayCount: 0 });
  fakes.clock.advance(3 * HOUR_MS);

  await runUntilSettled(refreshTrackedApps(context, { trigger: "automatic" }));

  expect(listSnapshots().map((snapshot) => snapshot.rank)).toEqual([8, 8]);
});
