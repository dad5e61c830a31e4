import fc from "fast-check";
import range from "lodash/range";
import { createChartId } from "../../test/fakes/ScriptedCatalog";
import type { ChartId } from "./Chart";
import { HOUR_MS } from "./Time";
import { describeFirstComparison, findTopMoves, type ChartComparison, type ChartMove } from "./TopMovers";

const createComparison = (previous: string[], current: string[], chart: Partial<ChartId> = {}): ChartComparison => ({
  chartId: createChartId(chart),
  previous: { takenAt: 1000, appIds: previous },
  current: { takenAt: 2000, appIds: current },
});

const formatMoves = (moves: ChartMove[]) => moves.map(({ appId, from, to }) => `${appId} ${from.rank}>${to.rank}`);

describe("findTopMoves", () => {
  test("splits moves by direction, largest first, and omits unchanged apps", () => {
    const { rising, falling } = findTopMoves([createComparison([..."abcde"], [..."dcabe"])], 10);

    expect(formatMoves(rising)).toEqual(["d 4>1", "c 3>2"]);
    expect(formatMoves(falling)).toEqual(["a 1>3", "b 2>4"]);
  });

  test("counts an entry and an exit from depth + 1", () => {
    const { rising, falling } = findTopMoves([createComparison([..."abc"], [..."axc"])], 10);

    expect(rising).toMatchObject([{ appId: "x", from: { rank: null, depth: 100 }, delta: 99 }]);
    expect(falling).toMatchObject([{ appId: "b", to: { rank: null, depth: 100 }, delta: -99 }]);
  });

  test("keeps only an app's largest move over all charts", () => {
    const comparisons = [
      createComparison([..."ba"], [..."ab"], { country: "US" }),
      createComparison([..."axy"], [..."xya"], { country: "GB" }),
    ];

    const { rising, falling } = findTopMoves(comparisons, 10);

    expect([...rising, ...falling].filter((move) => move.appId === "a")).toMatchObject([
      { delta: -2, chartId: { country: "GB" } },
    ]);
  });

  test("orders equal moves by the rank nearest the top", () => {
    const comparisons = [createComparison([..."xyz"], [..."xzy"]), createComparison([..."ab"], [..."ba"])];

    expect(formatMoves(findTopMoves(comparisons, 10).rising)).toEqual(["b 2>1", "z 3>2"]);
  });

  test("limits each direction separately", () => {
    const { rising, falling } = findTopMoves([createComparison([..."abcd"], [..."dcba"])], 1);

    expect(formatMoves([...rising, ...falling])).toEqual(["d 4>1", "a 1>4"]);
  });

  test.each([
    [100, 200],
    [200, 100],
  ])("reports no move when only the depth changes from %i to %i", (previousDepth, currentDepth) => {
    const comparison = createComparison(range(previousDepth).map(String), range(currentDepth).map(String));

    expect(findTopMoves([comparison], 10)).toEqual({ rising: [], falling: [] });
  });

  test("does not report a repeated id as an entry", () => {
    expect(findTopMoves([createComparison([..."ab"], [..."aba"])], 10)).toEqual({ rising: [], falling: [] });
  });

  test("lists every app at most once, with the ranks that the lists give it", () => {
    const appIds = fc.shuffledSubarray(range(150).map(String));
    const findRank = (list: string[], appId: string) => list.indexOf(appId) + 1 || null;
    fc.assert(
      fc.property(appIds, appIds, (previous, current) => {
        const moves = Object.values(findTopMoves([createComparison(previous, current)], 25)).flat();

        expect(new Set(moves.map((move) => move.appId)).size).toBe(moves.length);
        expect(moves.map(({ from, to }) => [from.rank, to.rank])).toEqual(
          moves.map(({ appId }) => [findRank(previous, appId), findRank(current, appId)]),
        );
      }),
      { seed: 4, numRuns: 50 },
    );
  });
});

describe("describeFirstComparison", () => {
  const NOON = Date.parse("2027-01-10T12:00:00Z");

  test.each([
    [1, "around 15:00."],
    [6, "around 18:00."],
  ])("expects the later of Apple's update and a %i-hour refresh", (refreshHours, expectedText) => {
    expect(describeFirstComparison(NOON, refreshHours, NOON)).toContain(expectedText);
  });

  test("names no time that has passed", () => {
    expect(describeFirstComparison(NOON, 3, NOON + 4 * HOUR_MS)).toContain("the next refresh that finds a change");
  });

  test("names no time before a list has loaded", () => {
    expect(describeFirstComparison(null, 3, NOON)).toContain("once your charts have loaded");
  });
});
