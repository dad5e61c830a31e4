import groupBy from "lodash/groupBy";
import type { Snapshot } from "../Snapshot";

/** Stands for a null rank, whose JSON is three bytes longer. Most snapshots of a small app are unranked. */
export const UNRANKED = 0;

/**
 * The snapshots of one series that share a depth, oldest first, at about 12 bytes of JSON each. `timeDeltas` holds the
 * time of the first one, and then the milliseconds since the previous one.
 */
type SnapshotGroup = { depth: number; timeDeltas: number[]; ranks: number[] };

/** `snapshots` must be oldest first. */
export const encodeSnapshots = (snapshots: Snapshot[]): SnapshotGroup[] =>
  Object.entries(groupBy(snapshots, "depth")).map(([depth, group]) => ({
    depth: Number(depth),
    timeDeltas: group.map(({ takenAt }, index) => takenAt - (group[index - 1]?.takenAt ?? 0)),
    ranks: group.map(({ rank }) => rank ?? UNRANKED),
  }));

/** Ordered by group, and by time within a group. */
export const decodeSnapshots = (groups: SnapshotGroup[]): Snapshot[] =>
  groups.flatMap(({ depth, timeDeltas, ranks }) => {
    let takenAt = 0;
    return ranks.map((rank, index) => {
      takenAt += timeDeltas[index] ?? 0;
      return { takenAt, rank: rank === UNRANKED ? null : rank, depth };
    });
  });
