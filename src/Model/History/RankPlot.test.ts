import fc from "fast-check";
import { createDailySnapshots, TEST_START_TIME as NOW } from "../../../test/support/createDailySnapshots";
import { getEffectiveRank } from "../Rank";
import type { Snapshot } from "../Snapshot";
import { DAY_MS, HOUR_MS } from "../Time";
import { BUCKET_WIDTH, buildRankPlot } from "./RankPlot";

const createLine = (snapshots: Snapshot[]) => ({
  app: { id: "1", name: "A", iconUrl: null },
  colorIndex: 0,
  snapshots,
});

describe("reduction of an hourly history to the width", () => {
  const hourlyHistory = fc
    .array(fc.option(fc.integer({ min: 1, max: 100 })), { minLength: 1, maxLength: 2160, size: "max" })
    .map((ranks) =>
      ranks.map((rank, index) => ({ rank, depth: 100, takenAt: NOW - (ranks.length - index) * HOUR_MS })),
    );

  const checkReduction = (check: (reduction: ReturnType<typeof reduceHistory>) => void) =>
    fc.assert(
      fc.property(hourlyHistory, fc.integer({ min: 200, max: 700 }), (snapshots, width) =>
        check(reduceHistory(snapshots, width)),
      ),
      { seed: 1, numRuns: 30 },
    );

  const reduceHistory = (snapshots: Snapshot[], width: number) => {
    const { lines, timeAxis } = buildRankPlot([createLine(snapshots)], NOW, width);
    const bucketMs = ((timeAxis.to - timeAxis.from) * BUCKET_WIDTH) / width;
    return { snapshots, width, bucketMs, drawn: lines.flatMap(({ segments }) => segments.flat()) };
  };

  test("every snapshot lies between the ranks drawn within one bucket of it, so no peak or dip is lost", () =>
    checkReduction(({ snapshots, drawn, bucketMs }) => {
      const lostSnapshots = snapshots.filter((snapshot) => {
        const ranks = drawn
          .filter(({ takenAt }) => Math.abs(takenAt - snapshot.takenAt) < bucketMs)
          .map(getEffectiveRank);
        return getEffectiveRank(snapshot) < Math.min(...ranks) || getEffectiveRank(snapshot) > Math.max(...ranks);
      });
      expect(lostSnapshots).toEqual([]);
    }));

  test("at most two snapshots a bucket and the two ends are drawn", () =>
    checkReduction(({ drawn, width }) => {
      expect(drawn.length).toBeLessThanOrEqual(2 * (Math.ceil(width / BUCKET_WIDTH) + 1) + 2);
    }));

  test("only stored snapshots are drawn, in their order", () =>
    checkReduction(({ snapshots, drawn }) => {
      expect(snapshots.filter((snapshot) => drawn.includes(snapshot))).toEqual(drawn);
    }));

  test("the first and the latest snapshot are drawn", () =>
    checkReduction(({ snapshots, drawn }) => {
      expect([drawn[0], drawn.at(-1)]).toEqual([snapshots[0], snapshots.at(-1)]);
    }));
});

describe("gaps", () => {
  const interruptedLine = createLine(createDailySnapshots([5, undefined, undefined, 6, 7]));

  test("a span without snapshots is a gap", () => {
    expect(buildRankPlot([interruptedLine], NOW, 300).gaps).toEqual([{ from: NOW - 4 * DAY_MS, to: NOW - DAY_MS }]);
  });

  test("a span in which another line has data is not a gap", () => {
    const completeLine = createLine(createDailySnapshots([1, 1, 1, 1, 1]));

    expect(buildRankPlot([interruptedLine, completeLine], NOW, 300).gaps).toEqual([]);
  });

  test("the time since an old last snapshot is a gap", () => {
    const plot = buildRankPlot([createLine(createDailySnapshots([5]))], NOW + 3 * DAY_MS, 300);

    expect(plot.gaps).toEqual([{ from: NOW, to: NOW + 3 * DAY_MS }]);
  });
});

test("the time axis reaches a snapshot that is newer than the displayed clock", () => {
  expect(buildRankPlot([createLine(createDailySnapshots([5, 6]))], NOW - HOUR_MS, 300).timeAxis.to).toBe(NOW);
});
