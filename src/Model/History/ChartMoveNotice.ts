import { getCategoryName, OVERALL_CATEGORY_ID } from "../Category";
import { includesChart, type ChartId } from "../Chart";
import type { SeriesState } from "../Snapshot";
import { formatDay } from "../Time";
import { listTrackedChartIds, type TrackedApp } from "../TrackedApp";

type ChartMoveNotice = { message: string; chartId: ChartId };

/** True when a change of price or category can move an app between the two charts. */
const canMoveBetween = (first: ChartId, second: ChartId): boolean =>
  first.country === second.country &&
  first.platform === second.platform &&
  (first.list === "grossing") === (second.list === "grossing") &&
  (first.categoryId === OVERALL_CATEGORY_ID) === (second.categoryId === OVERALL_CATEGORY_ID);

const formatCategoryAndList = ({ categoryId, list }: ChartId): string =>
  `the ${list} ${getCategoryName(categoryId)} chart`;

/**
 * For a chart that `app` has left, the tracked chart that replaced it. For a tracked chart, the one that it replaced
 * after `rangeStart`. Null when there is neither.
 */
export const findChartMoveNotice = (
  app: TrackedApp,
  states: readonly SeriesState[],
  chartId: ChartId,
  rangeStart: number,
): ChartMoveNotice | null => {
  const trackedChartIds = listTrackedChartIds(app);
  const isTracked = (candidate: ChartId) => includesChart(trackedChartIds, candidate);

  if (!isTracked(chartId)) {
    const currentChartId = trackedChartIds.find((candidate) => canMoveBetween(chartId, candidate));
    if (!currentChartId) return null;
    return { message: `The app moved to ${formatCategoryAndList(currentChartId)}.`, chartId: currentChartId };
  }
  const former = states.find(
    (state) => !isTracked(state.chartId) && canMoveBetween(chartId, state.chartId) && state.refreshedAt >= rangeStart,
  );
  if (!former) return null;
  const message = `Ranks until ${formatDay(former.refreshedAt)} are in ${formatCategoryAndList(former.chartId)}.`;
  return { message, chartId: former.chartId };
};
