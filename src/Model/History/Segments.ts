import groupBy from "lodash/groupBy";
import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";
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
  const buckets = Object.values(groupBy(segment, ({ takenAt }) => Math.floor(takenAt / bucketMs)));
  const extremes = buckets.flatMap((bucket) => [minBy(bucket, getEffectiveRank), maxBy(bucket, getEffectiveRank)]);
  const retained = new Set([segment[0], ...extremes, segment.at(-1)]);
  return segment.filter((snapshot) => retained.has(snapshot));
};
