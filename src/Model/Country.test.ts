import { ALL_COUNTRIES, getCountryFlag, searchCountries, TOP_COUNTRIES } from "./Country";

test("has 175 storefronts, 40 of them in the default scan", () => {
  expect([ALL_COUNTRIES.length, new Set(TOP_COUNTRIES).size]).toEqual([175, 40]);
});

test("builds a flag from the country code", () => {
  expect(getCountryFlag("GB")).toBe("🇬🇧");
});

test.each([
  ["uk", "GB"],
  ["us", "US"],
  [" Turkey ", "TR"],
  ["turkiye", "TR"],
  ["south korea", "KR"],
  ["cote d’ivoire", "CI"],
  ["niger", "NE"],
  ["swe", "SE"],
])("the first match for %j is %s", (query, expectedCountry) => {
  expect(searchCountries(query)[0]).toBe(expectedCountry);
});
