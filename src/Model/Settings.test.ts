import { getDefaultSettings } from "./Settings";

test.each([
  ["SE", ["SE", "US", "GB", "DE", "JP"]],
  ["DE", ["DE", "US", "GB", "JP", "FR"]],
  ["IR", ["US", "GB", "DE", "JP", "FR"]],
  [null, ["US", "GB", "DE", "JP", "FR"]],
])("a phone in region %s starts with the countries %j", (regionCode, expectedCountries) => {
  expect(getDefaultSettings(regionCode).defaultCountries).toEqual(expectedCountries);
});
