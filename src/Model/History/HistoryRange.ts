import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import minBy from "lodash/minBy";
import { describeRankChange, formatPosition, getRankChange, type RankChange } from "../Rank";
import type { Snapshot } from "../Snapshot";
import { formatDay } from "../Time";

export const RANGE_DAY_COUNTS = [7, 30, 90] as const;
export type RangeDayCount = (typeof RANGE_DAY_COUNTS)[number];

export const DEFAULT_RANGE_DAY_COUNT: RangeDayCount = 30;

/** The first midnight of the `dayCount` calendar days that end with the day of `now`. */
export const getRangeStart = (dayCount: RangeDayCount, now: number): number => +subDays(startOfDay(now), dayCount - 1);

type HistoryStats = {
  first: Snapshot;
  latest: Snapshot;
  best: Snapshot;
  /** From `first` to `latest`, or null when they are the same snapshot. */
  change: RankChange | null;
};

/** Null when `snapshots`, oldest first, is empty. */
export const getHistoryStats = (snapshots: readonly Snapshot[]): HistoryStats | null => {
  const first = snapshots[0];
  const latest = snapshots.at(-1);
  if (!first || !latest) return null;
  const best = minBy(snapshots, ({ rank }) => rank ?? undefined) ?? latest;
  return { first, latest, best, change: first === latest ? null : getRankChange(first, latest) };
};

/** One sentence for screen readers: "Nimbus: #46 on Dec 12, #3 on Jan 10, up 43, best #2." */
export const describeHistory = (appName: string, snapshots: readonly Snapshot[]): string => {
  const stats = getHistoryStats(snapshots);
  if (!stats) return `${appName}: no data.`;
  const { first, latest, best, change } = stats;
  const describeSnapshot = (snapshot: Snapshot) => `${formatPosition(snapshot)} on ${formatDay(snapshot.takenAt)}`;
  if (!change) return `${appName}: ${describeSnapshot(latest)}.`;
  const parts = [describeSnapshot(first), describeSnapshot(latest), describeRankChange(change)];
  if (best.rank !== null) parts.push(`best ${formatPosition(best)}`);
  return `${appName}: ${parts.join(", ")}.`;
};
