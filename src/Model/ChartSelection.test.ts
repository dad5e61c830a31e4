import { getInitialChartId, resolveCategoryId } from "./ChartSelection";
import { getDefaultSettings } from "./Settings";

test.each([null, "", "iphone|XX|6001|free", "iphone|US|1|free", "mac|US|36|paid"])(
  "starts from the default platform and country when the last chart key is %p",
  (lastChartKey) => {
    const settings = { ...getDefaultSettings("SE"), defaultPlatform: "ipad" } as const;

    expect(getInitialChartId(lastChartKey, settings)).toEqual({
      platform: "ipad",
      country: "SE",
      categoryId: 36,
      list: "free",
    });
  },
);

test.each([
  ["Weather", 6001, 6001],
  ["Books", 6018, 36],
  ["Puzzle Games", 7012, 6014],
])("resolves %s (%i) to category %i on Mac", (_name, categoryId, expectedCategoryId) => {
  expect(resolveCategoryId(categoryId, "mac")).toBe(expectedCategoryId);
});
