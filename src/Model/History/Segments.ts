import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { getEffectiveRank } from "../Rank";
import type { Snapshot } from "../Snapshot";
import { DAY_MS } from "../Time";

/** An unchanged chart adds one snapshot a calendar day, so an uninterrupted series has no longer interval. */
export const MAX_SNAPSHOT_INTERVAL_MS = 2 * DAY_MS;

/** Splits `snapshots`, oldest first, wherever the interval between two exceeds `MAX_SNAPSHOT_INTERVAL_MS`. */
export const splitAtGaps = (snapshots: readonly Snapshot[]): Snapshot[][] => {
  const segments: Snapshot[][] = [];
  let previousTakenAt = -Infinity;
  for (const snapshot of snapshots) {
    if (snapshot.takenAt - previousTakenAt > MAX_SNAPSHOT_INTERVAL_MS) segments.push([]);
    segments.at(-1)?.push(snapshot);
    previousTakenAt = snapshot.takenAt;
  }
  return segments;
};

/**
 * Keeps the ends of `segment`, and the best and the worst snapshot of every `bucketMs`. Buckets are aligned to the
 * epoch, so a new snapshot does not change which older ones are kept.
 */
export const reduceSegment = (segment: readonly Snapshot[], bucketMs: number): Snapshot[] => {
  const extremesByBucket = new Map<number, { best: Snapshot; worst: Snapshot }>();
  for (const snapshot of segment) {
    const bucketIndex = Math.floor(snapshot.takenAt / bucketMs);
    const extremes = extremesByBucket.get(bucketIndex);
    if (!extremes) extremesByBucket.set(bucketIndex, { best: snapshot, worst: snapshot });
    else if (getEffectiveRank(snapshot) < getEffectiveRank(extremes.best)) extremes.best = snapshot;
    else if (getEffectiveRank(snapshot) > getEffectiveRank(extremes.worst)) extremes.worst = snapshot;
  }
  const extremes = [...extremesByBucket.values()].flatMap(({ best, worst }) => [best, worst]);
  return sortBy(uniq([...segment.slice(0, 1), ...extremes, ...segment.slice(-1)]), "takenAt");
};
