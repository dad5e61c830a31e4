import fc from "fast-check";
import { createDailySnapshots } from "../../../test/support/createDailySnapshots";
import type { Snapshot } from "../Snapshot";
import { DAY_MS } from "../Time";
import { reduceSegment, splitAtGaps } from "./Segments";

const listRanks = (snapshots: Snapshot[]) => snapshots.map(({ rank }) => rank);

test("snapshots two days apart stay connected", () => {
  expect(splitAtGaps(createDailySnapshots([5, undefined, 7])).map(listRanks)).toEqual([[5, 7]]);
});

test("snapshots three days apart are split", () => {
  expect(splitAtGaps(createDailySnapshots([4, 5, undefined, undefined, 7])).map(listRanks)).toEqual([[4, 5], [7]]);
});

test("an unranked snapshot is data and not a gap", () => {
  expect(splitAtGaps(createDailySnapshots([5, null, null, null, 7]))).toHaveLength(1);
});

test("a bucket keeps its best and its worst snapshot in time order", () => {
  const segment = createDailySnapshots([30, 31, null, 29, 2, 28, 27]);

  expect(listRanks(reduceSegment(segment, 100_000 * DAY_MS))).toEqual([30, null, 2, 27]);
});

test("a segment with at most one snapshot a bucket is unchanged", () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.integer({ min: 1, max: 100 }))), (ranks) => {
      const segment = createDailySnapshots(ranks);
      expect(reduceSegment(segment, DAY_MS)).toEqual(segment);
    }),
    { seed: 1 },
  );
});
