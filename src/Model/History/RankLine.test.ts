import { getCompetitorColorIndex } from "./RankLine";

test.each([
  [0, [1, 2, 3, 4]],
  [2, [0, 1, 3, 4]],
  [3, [0, 1, 2, 4]],
])("the competitors of an app with colour %i take the other four", (ownerColorIndex, expectedIndexes) => {
  expect([1, 2, 3, 4].map((position) => getCompetitorColorIndex(ownerColorIndex, position))).toEqual(expectedIndexes);
});
