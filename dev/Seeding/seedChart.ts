import differenceBy from "lodash/differenceBy";
import { upsertChart } from "../../src/Database/Charts";
import { insertChartVersion } from "../../src/Database/ChartVersions";
import { OVERALL_CATEGORY_ID } from "../../src/Model/Category";
import type { ChartEntry, ChartId } from "../../src/Model/Chart";
import { DAY_MS } from "../../src/Model/Time";
import type { CatalogApp } from "../../test/fakes/StoreCatalog";
import { listRefreshTimes, type HistorySpan } from "./RefreshTimes";
import type { SeedContext } from "./SeedContext";

const VERSION_RETENTION_DAYS = 30;

/** Like the app: every version for two days, then one a day. An Overall chart is 25 times as costly, and gets three. */
const listVersionTimes = (now: number, chartId: ChartId, span: HistorySpan): number[] => {
  const refreshTimes = listRefreshTimes(now, { ...span, dayCount: Math.min(span.dayCount, VERSION_RETENTION_DAYS) });
  const lastRefreshAt = Math.max(...refreshTimes);
  return refreshTimes.filter((timestamp, index) => {
    const ageInDays = (lastRefreshAt - timestamp) / DAY_MS;
    if (chartId.categoryId === OVERALL_CATEGORY_ID) return index >= refreshTimes.length - 2 || ageInDays === 1;
    return ageInDays <= 2 || Number.isInteger(ageInDays);
  });
};

const createEntries = (apps: CatalogApp[]): ChartEntry[] =>
  apps.map(({ id, name, seller, iconUrl }, index) => ({ rank: index + 1, appId: id, name, seller, iconUrl }));

/** Stores `chartId` as of the last refresh, with its versions over `span`. */
export const seedChart = (
  { context: { database, clock }, catalog }: SeedContext,
  chartId: ChartId,
  span: HistorySpan = { dayCount: VERSION_RETENTION_DAYS },
  now = clock.getNow(),
): void => {
  const versions = listVersionTimes(now, chartId, span).map((takenAt) => ({
    takenAt,
    apps: catalog.getChartAt(chartId, takenAt),
  }));
  const entries = createEntries(versions.at(-1)?.apps ?? []);
  const previousEntries = createEntries(versions.at(-2)?.apps ?? []);
  const fetchedAt = Math.max(...versions.map(({ takenAt }) => takenAt));
  upsertChart(database, {
    id: chartId,
    entries,
    departedEntries: differenceBy(previousEntries, entries, "appId"),
    fetchedAt,
    changedAt: fetchedAt,
    keepsVersions: true,
  });
  for (const { takenAt, apps } of versions) {
    insertChartVersion(database, chartId, { takenAt, appIds: apps.map((app) => app.id) });
  }
};
