import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import { includesChart, getChartKey, type ChartId } from "../Chart";
import type { CountryCode } from "../Country";
import type { ChartPosition } from "../Rank";
import type { SeriesState } from "../Snapshot";
import { listTrackedChartIds, type TrackedApp } from "../TrackedApp";
import { findBestSeries, pickSeries } from "../TrackingSummary";

export const findSeries = (states: readonly SeriesState[], chartId: ChartId): SeriesState | null =>
  pickSeries(states, [chartId])[0] ?? null;

/** The tracked charts, then those that the app left when its price or category changed, which keep their history. */
export const listHistoryChartIds = (app: TrackedApp, states: readonly SeriesState[]): ChartId[] => {
  const storedChartIds = states
    .map(({ chartId }) => chartId)
    .filter(({ country, platform }) => app.countries.includes(country) && app.trackedPlatforms.includes(platform))
    .filter(({ list }) => list !== "grossing" || app.tracksGrossing);
  return uniqBy([...listTrackedChartIds(app), ...storedChartIds], getChartKey);
};

/**
 * `requestedChartId` when it has a history. Otherwise the tracked chart with the best rank, in the requested
 * country if that is tracked. Null when Apple publishes no chart for the app.
 */
export const resolveChartId = (
  app: TrackedApp,
  states: readonly SeriesState[],
  requestedChartId?: ChartId,
): ChartId | null => {
  const chartIds = listHistoryChartIds(app, states);
  if (requestedChartId && includesChart(chartIds, requestedChartId)) return requestedChartId;
  const trackedChartIds = listTrackedChartIds(app);
  const countryChartIds = trackedChartIds.filter(({ country }) => country === requestedChartId?.country);
  const candidates = countryChartIds.length > 0 ? countryChartIds : trackedChartIds;
  return findBestSeries(pickSeries(states, candidates))?.chartId ?? candidates[0] ?? chartIds[0] ?? null;
};

type CountryRank = { country: CountryCode; position: ChartPosition | null };

/** The latest rank in the feed of `chartId` for each of `countries`, best first. `position` is null until it loads. */
export const listCountryRanks = (
  countries: readonly CountryCode[],
  states: readonly SeriesState[],
  chartId: ChartId,
): CountryRank[] =>
  sortBy(
    countries.map((country) => ({ country, position: findSeries(states, { ...chartId, country })?.latest ?? null })),
    ({ position }) => position?.rank ?? Infinity,
  );
