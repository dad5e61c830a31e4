import fc from "fast-check";
import { fitRankAxis } from "./RankAxis";

const listLabels = (ranks: (number | null)[], depth = 100) =>
  fitRankAxis(ranks.map((rank) => ({ rank, depth }))).ticks.map(({ label }) => label);

test.each([
  ["a climb into the Top 10", [46, 3], ["#1", "#10", "#20", "#30", "#40", "#50"]],
  ["a flat line at #1", [1, 1], ["#1", "#5", "#10"]],
  ["a flat line far from the top", [37, 37], ["#35", "#40"]],
  ["the last rank of the chart", [88, 100], ["#85", "#90", "#95", "#100"]],
  ["an app that never ranked", [null, null], ["#1", "#10", "#25", "#50", "#75", "100+"]],
  ["an app that left the chart", [84, null], ["#80", "#85", "#90", "#95", "100+"]],
])("labels %s", (_name, ranks, expectedLabels) => {
  expect(listLabels(ranks)).toEqual(expectedLabels);
});

test("unranked in a chart of 200 is labelled 200+", () => {
  expect(listLabels([150, null], 200).at(-1)).toBe("200+");
});

test("unranked at two depths is labelled with the one that is true of both", () => {
  const { ticks } = fitRankAxis([
    { rank: null, depth: 200 },
    { rank: null, depth: 100 },
  ]);

  expect(ticks.at(-1)?.label).toBe("100+");
});

const positions = fc.array(
  fc
    .constantFrom(100, 200)
    .chain((depth) => fc.record({ rank: fc.option(fc.integer({ min: 1, max: depth })), depth: fc.constant(depth) })),
  { minLength: 1, maxLength: 4 },
);

test("every rank is on the axis, and above the edge on which unranked is drawn", () => {
  fc.assert(
    fc.property(positions, (input) => {
      const { topRank, bottomRank, hasUnranked } = fitRankAxis(input);
      const lowestRank = hasUnranked ? bottomRank - 1 : bottomRank;
      expect(input.filter(({ rank }) => rank !== null && (rank < topRank || rank > lowestRank))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("labels are at least 8% of the axis apart", () => {
  fc.assert(
    fc.property(positions, (input) => {
      const { topRank, bottomRank, ticks } = fitRankAxis(input);
      const distances = ticks.slice(1).map(({ rank }, index) => rank - (ticks[index]?.rank ?? NaN));
      expect(Math.min(...distances) / (bottomRank - topRank)).toBeGreaterThan(0.08);
    }),
    { seed: 1, numRuns: 500 },
  );
});
