import { useState } from "react";
import { selectAppChanges } from "../Database/AppChanges";
import { selectSeriesStates } from "../Database/Series";
import type { AppChange } from "../Model/AppChange";
import { getChartKey, type ChartId } from "../Model/Chart";
import { getRangeStart, type RangeDayCount } from "../Model/History/HistoryRange";
import type { RankLine } from "../Model/History/RankLine";
import type { SeriesState } from "../Model/Snapshot";
import { MINUTE_MS } from "../Model/Time";
import { listRankLines } from "../Services/Tracking/listRankLines";
import { useNow } from "./useNow";
import { useStoredData } from "./useStoredData";

/** Each update of `now` redraws the chart, and a shorter interval would not move it by a visible amount. */
const CLOCK_INTERVAL_MS = 5 * MINUTE_MS;

export const useSeriesStates = (appId: string): SeriesState[] =>
  useStoredData(["tracking"], ["seriesStates", appId], ({ database }) => selectSeriesStates(database, appId));

export type RankHistory = {
  /** The tracked app's line, then those of its competitors. Empty without a chart. */
  lines: RankLine[];
  changes: AppChange[];
  rangeStart: number;
  now: number;
};

export const useRankHistory = (appId: string, chartId: ChartId | null, dayCount: RangeDayCount): RankHistory => {
  const now = useNow(CLOCK_INTERVAL_MS);
  const rangeStart = getRangeStart(dayCount, now);
  const { lines, changes } = useStoredData(["tracking"], ["rankHistory", appId, chartId, rangeStart], (context) => ({
    lines: chartId ? listRankLines(context, { appId, chartId }, rangeStart) : [],
    changes: selectAppChanges(context.database, appId, rangeStart),
  }));
  return { lines, changes, rangeStart, now };
};

/** The scrubbed time, which applies only to the chart and the range in which it was selected. */
export const useSelectedTime = (chartId: ChartId | null, dayCount: RangeDayCount) => {
  const scope = `${chartId && getChartKey(chartId)}|${dayCount}`;
  const [selectedAt, setSelectedAt] = useState<number | null>(null);
  const [selectionScope, setSelectionScope] = useState(scope);
  if (scope !== selectionScope) {
    setSelectionScope(scope);
    setSelectedAt(null);
  }
  return [selectedAt, setSelectedAt] as const;
};
