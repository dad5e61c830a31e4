import { createDailySnapshots, TEST_START_TIME as NOW } from "../../../test/support/createDailySnapshots";
import { DAY_MS, HOUR_MS } from "../Time";
import { findSnapshotAt } from "./Selection";

// January 5 and 6, then January 9 and 10.
const snapshots = createDailySnapshots([20, 14, undefined, undefined, 9, 8]);

test("gives the change since the snapshot before", () => {
  expect(findSnapshotAt(snapshots, NOW - 4 * DAY_MS)?.change).toEqual({ kind: "moved", delta: 6 });
});

test("gives no change across a gap", () => {
  expect(findSnapshotAt(snapshots, NOW - DAY_MS)).toMatchObject({ snapshot: { rank: 9 }, change: null });
});

test("a time between two connected snapshots has the earlier rank", () => {
  expect(findSnapshotAt(snapshots, NOW - HOUR_MS)?.snapshot.rank).toBe(9);
});

test.each([
  ["before the first snapshot", NOW - 6 * DAY_MS],
  ["in a gap", NOW - 4 * DAY_MS + HOUR_MS],
  ["three days after the last snapshot", NOW + 3 * DAY_MS],
])("a time %s has no rank", (_name, time) => {
  expect(findSnapshotAt(snapshots, time)).toBeNull();
});
