import range from "lodash/range";
import { findPosition, formatPosition, getRankChange } from "./Rank";

test.each([
  [0, "100+"],
  [100, "100+"],
  [101, "200+"],
])("an app absent from a chart of %i entries reads %s", (entryCount, expectedText) => {
  expect(formatPosition(findPosition(range(entryCount).map(String), "absent"))).toBe(expectedText);
});

test.each([
  [14, 8, { kind: "moved", delta: 6 }],
  [8, 14, { kind: "moved", delta: -6 }],
  [null, 8, { kind: "entered" }],
  [8, null, { kind: "left" }],
  [null, null, { kind: "unranked" }],
])("the change from %s to %s is %j", (previousRank, currentRank, expectedChange) => {
  expect(getRankChange({ rank: previousRank, depth: 100 }, { rank: currentRank, depth: 100 })).toEqual(expectedChange);
});
