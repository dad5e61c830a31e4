import type { Database } from "../../Database/Database";
import { selectSeriesStates } from "../../Database/Series";
import { selectSampledSnapshots } from "../../Database/Snapshots";
import { selectTrackedApps } from "../../Database/TrackedApps";
import type { StorePlatform } from "../../Model/Platform";
import type { SeriesState, Snapshot } from "../../Model/Snapshot";
import { DAY_MS } from "../../Model/Time";
import { listTrackedChartIds, type TrackedApp } from "../../Model/TrackedApp";
import { findBestSeries, pickSeries, type TrackingSummary } from "../../Model/TrackingSummary";
import type { AppContext } from "../AppContext";

const TREND_DURATION_MS = 30 * DAY_MS;
const TREND_SAMPLE_COUNT = 30;

const selectTrend = (database: Database, appId: string, { chartId, latest }: SeriesState): Snapshot[] =>
  selectSampledSnapshots(
    database,
    { appId, chartId },
    { from: latest.takenAt - TREND_DURATION_MS, to: latest.takenAt, sampleCount: TREND_SAMPLE_COUNT },
  );

const summarizeApp = (database: Database, app: TrackedApp, platform: StorePlatform | null): TrackingSummary => {
  const chartIds = listTrackedChartIds(app).filter((chartId) => platform === null || chartId.platform === platform);
  const states = pickSeries(selectSeriesStates(database, app.id), chartIds);
  const bestSeries = findBestSeries(states);
  return {
    app,
    chartCount: chartIds.length,
    loadedCountryCount: new Set(states.map(({ chartId }) => chartId.country)).size,
    bestSeries,
    trend: bestSeries ? selectTrend(database, app.id, bestSeries) : [],
  };
};

/** The apps tracked on `platform` with their best rank there, or all apps and platforms for null. */
export const listTrackingSummaries = ({ database }: AppContext, platform: StorePlatform | null): TrackingSummary[] =>
  selectTrackedApps(database)
    .filter((app) => platform === null || app.trackedPlatforms.includes(platform))
    .map((app) => summarizeApp(database, app, platform));
