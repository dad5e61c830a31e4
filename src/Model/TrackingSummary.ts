import sortBy from "lodash/sortBy";
import { getChartKey, MAC_FEED_NOTICE, type ChartId } from "./Chart";
import { describeChart, formatChartLabel } from "./ChartLabel";
import { formatCountryCount } from "./Country";
import { describeRankChange, formatPosition } from "./Rank";
import { getSeriesChange, type SeriesState, type Snapshot } from "./Snapshot";
import { formatAge } from "./Time";
import type { TrackedApp } from "./TrackedApp";

/** One card of the Tracking list. */
export type TrackingSummary = {
  app: TrackedApp;
  /** The number of tracked charts that pass the platform filter; 0 when Apple publishes none. */
  chartCount: number;
  /** The number of countries in which one of those charts has loaded. */
  loadedCountryCount: number;
  /** Null until a chart has loaded. */
  bestSeries: SeriesState | null;
  /** The recent history of `bestSeries`, oldest first, reduced for a sparkline. */
  trend: Snapshot[];
};

/** The elements of `states` for `chartIds`, in the order of `chartIds`. Drops series that are no longer tracked. */
export const pickSeries = (states: readonly SeriesState[], chartIds: readonly ChartId[]): SeriesState[] => {
  const statesByKey = new Map(states.map((state) => [getChartKey(state.chartId), state]));
  return chartIds.flatMap((chartId) => statesByKey.get(getChartKey(chartId)) ?? []);
};

/** The series with the best current rank. When none is ranked, the one that ranked best before, or else the first. */
export const findBestSeries = (states: readonly SeriesState[]): SeriesState | null =>
  sortBy(states, [(state) => state.latest.rank ?? Infinity, (state) => state.previous?.rank ?? Infinity])[0] ?? null;

const hasRecentRank = ({ latest, previous }: SeriesState): boolean => (latest.rank ?? previous?.rank ?? null) !== null;

/** The chart that the card's rank is from, or why it has no rank. */
export const getSummaryCaption = ({ chartCount, loadedCountryCount, bestSeries }: TrackingSummary): string => {
  if (chartCount === 0) return MAC_FEED_NOTICE;
  if (bestSeries === null) return "No rank yet. Its charts haven't loaded.";
  if (hasRecentRank(bestSeries)) return formatChartLabel(bestSeries.chartId);
  return `Not in the top ${bestSeries.latest.depth} in ${formatCountryCount(loadedCountryCount)}`;
};

/** The card in words, for screen readers: "#3 in Japan · Weather · iPhone, up 5, updated 12 min ago". */
export const describeSummary = (summary: TrackingSummary, now: number): string => {
  const { bestSeries } = summary;
  if (bestSeries === null) return getSummaryCaption(summary);
  const age = `updated ${formatAge(bestSeries.refreshedAt, now)}`;
  if (!hasRecentRank(bestSeries)) return `${getSummaryCaption(summary)}, ${age}`;
  const change = getSeriesChange(bestSeries);
  const position = `${formatPosition(bestSeries.latest)} in ${describeChart(bestSeries.chartId)}`;
  return [position, change && describeRankChange(change), age].filter(Boolean).join(", ");
};
