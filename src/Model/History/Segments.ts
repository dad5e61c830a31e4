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
