import { selectSeriesStatesByApp } from "../../Database/Series";
import { selectSampledSnapshots } from "../../Database/Snapshots";
import { selectTrackedApps } from "../../Database/TrackedApps";
import type { StorePlatform } from "../../Model/Platform";
import type { SeriesState } from "../../Model/Snapshot";
import { DAY_MS } from "../../Model/Time";
import { listTrackedChartIds, type TrackedApp } from "../../Model/TrackedApp";
import { findBestSeries, pickSeries, type TrackingSummary } from "../../Model/TrackingSummary";
import type { AppContext } from "../AppContext";

const TREND_SAMPLING = { durationMs: 30 * DAY_MS, stepCount: 30 };

const summarizeRanks = (app: TrackedApp, allStates: SeriesState[], platform: StorePlatform | null) => {
  const chartIds = listTrackedChartIds(app).filter((chartId) => platform === null || chartId.platform === platform);
  const states = pickSeries(allStates, chartIds);
  return {
    app,
    chartCount: chartIds.length,
    loadedCountryCount: new Set(states.map(({ chartId }) => chartId.country)).size,
    bestSeries: findBestSeries(states),
  };
};

/**
 * The apps tracked on `platform` with their best rank there, or all apps and platforms for null.
 * Runs three statements whatever the number of apps, since it repeats every second of a refresh.
 */
export const listTrackingSummaries = ({ database }: AppContext, platform: StorePlatform | null): TrackingSummary[] => {
  const apps = selectTrackedApps(database).filter(
    (app) => platform === null || app.trackedPlatforms.includes(platform),
  );
  const statesByApp = selectSeriesStatesByApp(
    database,
    apps.map(({ id }) => id),
  );
  const summaries = apps.map((app) => summarizeRanks(app, statesByApp.get(app.id) ?? [], platform));
  const seriesIds = summaries.flatMap(({ app, bestSeries }) =>
    bestSeries ? { appId: app.id, chartId: bestSeries.chartId } : [],
  );
  const trends = selectSampledSnapshots(database, seriesIds, TREND_SAMPLING);
  const trendsByApp = new Map(seriesIds.map(({ appId }, index) => [appId, trends[index]]));
  return summaries.map((summary) => ({ ...summary, trend: trendsByApp.get(summary.app.id) ?? [] }));
};
