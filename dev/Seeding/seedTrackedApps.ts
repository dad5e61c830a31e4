import { insertAppChange } from "../../src/Database/AppChanges";
import { insertApp } from "../../src/Database/Apps";
import { insertCompetitorLink } from "../../src/Database/CompetitorLinks";
import { runInTransaction } from "../../src/Database/Database";
import { insertSnapshots } from "../../src/Database/Snapshots";
import { selectTrackedApps, upsertTrackedApp } from "../../src/Database/TrackedApps";
import { detectAppChanges } from "../../src/Model/AppChange";
import { DEFAULT_CHART_DEPTH } from "../../src/Model/Rank";
import type { Snapshot } from "../../src/Model/Snapshot";
import { resolvePlatform } from "../../src/Model/StoreApp";
import {
  DEFAULT_TRACKING_OPTIONS,
  getNextColorIndex,
  type TrackedApp,
  type TrackingOptions,
} from "../../src/Model/TrackedApp";
import { saveListings } from "../../src/Services/Search/Listings";
import { getAddedTargets, getChartTargets, type ChartTarget } from "../../src/Services/Tracking/ChartTargets";
import { LAST_REFRESH_AGE_MS, listRefreshTimes, type HistorySpan } from "./RefreshTimes";
import { seedAlerts } from "./seedAlerts";
import { seedChart } from "./seedChart";
import { getListingAt, type SeedContext } from "./SeedContext";

/** An app of the demo catalogue. Omitted options are those that a tap on Track gives. */
export type AppSeed = Partial<TrackingOptions & Pick<TrackedApp, "colorIndex">> & {
  appId: string;
  competitorIds?: string[];
};

const insertTrackedApp = (
  { context, catalog }: SeedContext,
  { appId, competitorIds = [], ...options }: AppSeed,
  { createdAt, now }: { createdAt: number; now: number },
): TrackedApp => {
  const { database, settings } = context;
  const listing = getListingAt(catalog, appId, now);
  const listings = [listing, ...competitorIds.map((competitorId) => getListingAt(catalog, competitorId, now))];
  const app: TrackedApp = {
    ...listing,
    ...DEFAULT_TRACKING_OPTIONS,
    trackedPlatforms: [resolvePlatform(listing, settings.getState().defaultPlatform)],
    countries: settings.getState().defaultCountries,
    colorIndex: getNextColorIndex(selectTrackedApps(database)),
    createdAt,
    ...options,
  };
  saveListings(context, listings);
  listings.forEach((storeApp) => insertApp(database, storeApp, now - LAST_REFRESH_AGE_MS));
  upsertTrackedApp(database, app);
  competitorIds.forEach((competitorId, index) => insertCompetitorLink(database, appId, competitorId, index + 1));
  return app;
};

const seedSnapshots = ({ context, catalog }: SeedContext, { chartId, appIds }: ChartTarget, refreshTimes: number[]) => {
  const histories = [...appIds].map((appId) => ({ appId, snapshots: [] as Snapshot[] }));
  // Time is the outer loop, because the catalogue caches one publication of each chart.
  for (const takenAt of refreshTimes) {
    for (const { appId, snapshots } of histories) {
      snapshots.push({ takenAt, rank: catalog.getRankAt(appId, chartId, takenAt), depth: DEFAULT_CHART_DEPTH });
    }
  }
  histories.forEach(({ appId, snapshots }) => insertSnapshots(context.database, { appId, chartId }, snapshots));
};

const seedAppChanges = ({ context, catalog }: SeedContext, appId: string, refreshTimes: number[]) =>
  refreshTimes
    .map((timestamp) => ({ timestamp, listing: getListingAt(catalog, appId, timestamp) }))
    .flatMap(({ timestamp, listing }, index, lookups) =>
      detectAppChanges(lookups[index - 1]?.listing ?? listing, listing, timestamp),
    )
    .forEach((change) => insertAppChange(context.database, appId, change));

/**
 * Tracks apps as if they had been refreshed throughout `span`: snapshots, version and price markers, alerts and stored
 * charts, all read from the catalogue. The last refresh is `LAST_REFRESH_AGE_MS` ago. Call it again for another span.
 */
export const seedTrackedApps = (seedContext: SeedContext, appSeeds: AppSeed[], span: HistorySpan): void => {
  const { database, clock } = seedContext.context;
  const now = clock.getNow();
  const refreshTimes = listRefreshTimes(now, span);
  runInTransaction(database, () => {
    const previousTargets = getChartTargets(database);
    const apps = appSeeds.map((appSeed) =>
      insertTrackedApp(seedContext, appSeed, { createdAt: Math.min(...refreshTimes), now }),
    );
    for (const target of getAddedTargets(previousTargets, getChartTargets(database))) {
      seedSnapshots(seedContext, target, refreshTimes);
      seedChart(seedContext, target.chartId, span, now);
    }
    for (const app of apps) {
      seedAppChanges(seedContext, app.id, refreshTimes);
      seedAlerts(database, app, now);
    }
  });
};
