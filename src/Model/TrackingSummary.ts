import sortBy from "lodash/sortBy";
import { getChartKey, type ChartId } from "./Chart";
import type { SeriesState, Snapshot } from "./Snapshot";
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
