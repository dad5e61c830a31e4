import { isSameDay } from "date-fns/isSameDay";
import type { ChartId } from "./Chart";
import { getRankChange, type ChartPosition, type RankChange } from "./Rank";
import { DAY_MS } from "./Time";

export const HISTORY_RETENTION_MS = 365 * DAY_MS;

export type Snapshot = ChartPosition & { takenAt: number };

/** One app in one chart. Ranks are compared only within a series. */
export type SeriesId = { appId: string; chartId: ChartId };

export type SeriesState = {
  chartId: ChartId;
  /** When the chart last loaded. Later than `latest.takenAt` when the order was unchanged. */
  refreshedAt: number;
  latest: Snapshot;
  previous: Snapshot | null;
};

/** The change between the last two snapshots, or null while there is only one. */
export const getSeriesChange = ({ latest, previous }: SeriesState): RankChange | null =>
  previous && getRankChange(previous, latest);

/**
 * An unchanged chart adds one snapshot a calendar day, so frequent refreshes keep the last change visible.
 * `chartChangedAt` is when the order behind `candidate` was first fetched.
 */
export const isSnapshotDue = (latest: Snapshot, candidate: Snapshot, chartChangedAt: number): boolean =>
  chartChangedAt > latest.takenAt || candidate.rank !== latest.rank || !isSameDay(candidate.takenAt, latest.takenAt);
