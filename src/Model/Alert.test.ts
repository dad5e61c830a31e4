import fc from "fast-check";
import { describeAlert, detectAlertKinds, formatAlertRanks, sortByStrength } from "./Alert";
import { DEFAULT_TRACKING_OPTIONS } from "./TrackedApp";

const createPosition = (rank: number | null, depth = 100) => ({ rank, depth });
const detectMove = (fromRank: number | null, toRank: number | null, rules = {}) =>
  detectAlertKinds({ ...DEFAULT_TRACKING_OPTIONS, ...rules }, createPosition(fromRank), createPosition(toRank));

describe("detectAlertKinds", () => {
  test.each([
    [14, 8, ["top10"]],
    [11, 10, ["top10"]],
    [10, 9, []],
    [8, 14, []],
    [51, 50, ["top50"]],
    [50, 49, []],
    [40, 20, ["jump"]],
    [40, 21, []],
    [20, 40, ["jump"]],
    [null, 8, ["top10", "top50", "jump"]],
    [null, 90, []],
    [99, null, []],
    [81, null, ["jump"]],
  ])("a move from %s to %s triggers %j", (fromRank, toRank, expectedKinds) => {
    expect(detectMove(fromRank, toRank)).toEqual(expectedKinds);
  });

  test("a disabled kind is not triggered", () => {
    expect(detectMove(null, 8, { alertsTop10: false, alertsJump: false })).toEqual(["top50"]);
  });

  test("a jump uses the app's threshold", () => {
    expect(detectMove(30, 25, { jumpThreshold: 5 })).toEqual(["jump"]);
  });

  test("a change of chart depth alone is no move", () => {
    const deepRank = fc.option(fc.integer({ min: 101, max: 200 }));
    const rules = { ...DEFAULT_TRACKING_OPTIONS, jumpThreshold: 1 };

    fc.assert(
      fc.property(deepRank, (rank) => {
        expect(detectAlertKinds(rules, createPosition(null), createPosition(rank, 200))).toEqual([]);
        expect(detectAlertKinds(rules, createPosition(rank, 200), createPosition(null))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

test("sortByStrength puts tiers first by rank, then jumps by size", () => {
  const events = [
    { kind: "jump", fromRank: 60, toRank: 40, depth: 100 },
    { kind: "top10", fromRank: 14, toRank: 8, depth: 100 },
    { kind: "jump", fromRank: 30, toRank: 90, depth: 100 },
    { kind: "top50", fromRank: 55, toRank: 45, depth: 100 },
    { kind: "top10", fromRank: 11, toRank: 2, depth: 100 },
  ] as const;

  expect(sortByStrength(events).map((event) => event.toRank)).toEqual([2, 8, 45, 90, 40]);
});

test.each([
  [60, 37, "rose 23 places", "#60 → #37"],
  [8, 9, "fell 1 place", "#8 → #9"],
  [null, 70, "entered the chart", "100+ → #70"],
  [70, null, "left the chart", "#70 → 100+"],
])("a jump from %s to %s reads %j", (fromRank, toRank, expectedText, expectedRanks) => {
  const event = { kind: "jump", fromRank, toRank, depth: 100 } as const;

  expect([describeAlert(event), formatAlertRanks(event)]).toEqual([expectedText, expectedRanks]);
});
