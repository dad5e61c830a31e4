import { buildTrend, formatAxisValue } from "./Trend";

const createDay = (proceeds) => ({
  day: "2027-01-09",
  status: "published",
  totals: { downloads: 1200, updates: 0, proceeds },
});

test("labels a day with the exact proceeds of one currency", () => {
  const day = createDay([
    { currency: "USD", amount: "9" },
    { currency: "EUR", amount: "1204.6" },
  ]);

  expect(buildTrend([day], "proceeds", "EUR")).toEqual([{ day: "2027-01-09", value: 1204.6, label: "€1,204.60" }]);
});

test("shows zero for a published day without the currency", () => {
  expect(buildTrend([createDay([])], "proceeds", "USD")).toMatchObject([{ value: 0, label: "$0.00" }]);
});

test.each([
  ["pending", "Not published yet"],
  ["missing", "Not loaded"],
])("gives a %s day no value", (status, label) => {
  expect(buildTrend([{ day: "2027-01-09", status }], "downloads", "USD")).toMatchObject([{ value: null, label }]);
});

test.each([
  [600, "600"],
  [1500, "1.5K"],
  [-2000, "-2K"],
  [20_000_000, "20M"],
])("abbreviates the axis value %d as %s", (value, expectedText) => {
  expect(formatAxisValue(value)).toBe(expectedText);
});
