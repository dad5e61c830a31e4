import { createTrackedApp } from "../../test/fakes/TrackedAppFixture";
import { getChartKey } from "./Chart";
import { getNextColorIndex, listCompetitorChartIds, listTrackedChartIds } from "./TrackedApp";

test.each([
  ["a free app", {}, ["iphone|US|6001|free", "iphone|US|36|free"]],
  ["a free game", { categoryId: 6014, subgenreIds: [7012] }, ["iphone|US|6014|free", "iphone|US|7012|free"]],
  [
    "a paid app with grossing",
    { price: 2.99, tracksGrossing: true },
    ["iphone|US|6001|paid", "iphone|US|36|paid", "iphone|US|6001|grossing", "iphone|US|36|grossing"],
  ],
  [
    "an app without a price",
    { price: null },
    ["iphone|US|6001|free", "iphone|US|36|free", "iphone|US|6001|paid", "iphone|US|36|paid"],
  ],
  ["a paid Mac app", { price: 2.99, trackedPlatforms: ["mac"] }, []],
])("lists the charts of %s", (_, overrides, expectedKeys) => {
  expect(listTrackedChartIds(createTrackedApp(overrides)).map(getChartKey)).toEqual(expectedKeys);
});

test.each([
  ["the same category adds no chart", {}, []],
  ["another category adds that chart", { categoryId: 6003 }, ["iphone|US|6003|free"]],
  ["a price adds the paid chart", { price: 0.99 }, ["iphone|US|6001|paid"]],
  ["another platform adds no chart", { categoryId: 6003, platforms: ["mac"] }, []],
  ["countries of its own adds no chart", { countries: ["JP"] }, []],
])("a competitor with %s", (_, overrides, expectedKeys) => {
  const chartIds = listCompetitorChartIds(createTrackedApp(), createTrackedApp({ id: "2", ...overrides }));

  expect(chartIds.map(getChartKey)).toEqual(["iphone|US|6001|free", "iphone|US|36|free", ...expectedKeys]);
});

test("a new app takes the least used colour", () => {
  expect(getNextColorIndex([0, 1, 3, 0].map((colorIndex) => ({ colorIndex })))).toBe(2);
});
