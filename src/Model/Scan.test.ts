import { findCategoryCell, sortRankedScans } from "./Scan";

const createCell = (categoryId, rank, list = "free") => ({ categoryId, list, rank, depth: 100 });

const createScan = (country, cells) => ({ country, cells, scannedAt: 0, isSkipped: false, isExhaustive: false });

const SCANS = [
  createScan("US", [createCell(6001, 8), createCell(36, null)]),
  createScan("NZ", [createCell(6001, 2), createCell(36, 68)]),
  createScan("GB", [createCell(6001, 3), createCell(36, 41)]),
  createScan("JP", [createCell(6001, null), createCell(36, null)]),
];

test.each([
  [6001, "asc", ["NZ", "GB", "US"]],
  [6001, "desc", ["US", "GB", "NZ"]],
  [36, "asc", ["GB", "NZ", "US"]],
  [36, "desc", ["NZ", "GB", "US"]],
  ["country", "asc", ["NZ", "GB", "US"]],
])("sorts the ranked countries by column %s %s", (column, direction, expectedCountries) => {
  expect(sortRankedScans(SCANS, { column, direction }).map((scan) => scan.country)).toEqual(expectedCountries);
});

test("a category is unknown while one of two lists is missing and the other is unranked", () => {
  expect(findCategoryCell(createScan("US", [createCell(6001, null)]), 6001, 2)).toBeNull();
});
