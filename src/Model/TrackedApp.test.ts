import { getChartKey } from "./Chart";
import {
  DEFAULT_TRACKING_OPTIONS,
  getNextColorIndex,
  listCompetitorChartIds,
  listTrackedChartIds,
  type TrackedApp,
} from "./TrackedApp";

const createApp = (overrides: Partial<TrackedApp> = {}): TrackedApp => ({
  ...DEFAULT_TRACKING_OPTIONS,
  id: "1",
  name: "Nimbus Weather",
  seller: "Fieldnote Labs",
  iconUrl: null,
  platforms: ["iphone", "mac"],
  categoryId: 6001,
  subgenreIds: [],
  price: 0,
  formattedPrice: "Free",
  version: "1.0",
  country: "US",
  trackedPlatforms: ["iphone"],
  countries: ["US"],
  colorIndex: 0,
  createdAt: 0,
  ...overrides,
});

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
  expect(listTrackedChartIds(createApp(overrides)).map(getChartKey)).toEqual(expectedKeys);
});

test.each([
  ["the same category adds no chart", {}, []],
  ["another category adds that chart", { categoryId: 6003 }, ["iphone|US|6003|free"]],
  ["a price adds the paid chart", { price: 0.99 }, ["iphone|US|6001|paid"]],
  ["another platform adds no chart", { categoryId: 6003, platforms: ["mac"] }, []],
  ["countries of its own adds no chart", { countries: ["JP"] }, []],
])("a competitor with %s", (_, overrides, expectedKeys) => {
  const chartIds = listCompetitorChartIds(createApp(), createApp({ id: "2", ...overrides }));

  expect(chartIds.map(getChartKey)).toEqual(["iphone|US|6001|free", "iphone|US|36|free", ...expectedKeys]);
});

test("a new app takes the least used colour", () => {
  expect(getNextColorIndex([0, 1, 3, 0].map((colorIndex) => ({ colorIndex })))).toBe(2);
});
