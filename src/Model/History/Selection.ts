import { format } from "date-fns/format";
import minBy from "lodash/minBy";
import sortedLastIndexBy from "lodash/sortedLastIndexBy";
import { formatPosition, getRankChange, type RankChange } from "../Rank";
import type { Snapshot } from "../Snapshot";
import type { RankLine } from "./RankLine";
import { MAX_SNAPSHOT_INTERVAL_MS } from "./Segments";

type SelectedSnapshot = {
  snapshot: Snapshot;
  /** Since the snapshot before it, or null at the start of the line and after a gap. */
  change: RankChange | null;
};

export const findNearestTime = (times: readonly number[], time: number): number | null =>
  minBy(times, (candidate) => Math.abs(candidate - time)) ?? null;

/** The last of `snapshots`, oldest first, at or before `time`. Null when `time` is before the first or in a gap. */
export const findSnapshotAt = (snapshots: readonly Snapshot[], time: number): SelectedSnapshot | null => {
  const nextIndex = sortedLastIndexBy<Pick<Snapshot, "takenAt">>(snapshots, { takenAt: time }, "takenAt");
  const [previous, snapshot, next] = [snapshots[nextIndex - 2], snapshots[nextIndex - 1], snapshots[nextIndex]];
  if (!snapshot) return null;
  const isInGap = time > snapshot.takenAt && (next?.takenAt ?? time) - snapshot.takenAt > MAX_SNAPSHOT_INTERVAL_MS;
  if (isInGap) return null;
  const followsPrevious = previous !== undefined && snapshot.takenAt - previous.takenAt <= MAX_SNAPSHOT_INTERVAL_MS;
  return { snapshot, change: followsPrevious ? getRankChange(previous, snapshot) : null };
};

/** "Sun, Jan 3 · 16:00" */
export const formatSelectedTime = (time: number): string => format(time, "EEE, MMM d · HH:mm");

/** Every line's rank at `time`, for screen readers. */
export const describeSelection = (lines: readonly RankLine[], time: number): string => {
  const ranks = lines.map(({ app, snapshots }) => {
    const selected = findSnapshotAt(snapshots, time);
    return `${app.name} ${selected ? formatPosition(selected.snapshot) : "no data"}`;
  });
  return `${formatSelectedTime(time)}: ${ranks.join(", ")}`;
};
