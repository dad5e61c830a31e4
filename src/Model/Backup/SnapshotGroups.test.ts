import { decodeSnapshots, encodeSnapshots } from "./SnapshotGroups";

const SNAPSHOTS = [
  { takenAt: 1000, rank: null, depth: 100 },
  { takenAt: 1500, rank: 150, depth: 200 },
  { takenAt: 1700, rank: 8, depth: 100 },
];

test("encodes one group for each depth, with time deltas and 0 when unranked", () => {
  expect(encodeSnapshots(SNAPSHOTS)).toEqual([
    { depth: 100, timeDeltas: [1000, 700], ranks: [0, 8] },
    { depth: 200, timeDeltas: [1500], ranks: [150] },
  ]);
});

test("decodes the snapshots that were encoded", () => {
  expect(new Set(decodeSnapshots(encodeSnapshots(SNAPSHOTS)))).toEqual(new Set(SNAPSHOTS));
});
