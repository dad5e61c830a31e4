import { addRecentSearch, normalizeQuery, parseSearchQuery } from "./SearchQuery";

const parseTypedText = (text) => parseSearchQuery(normalizeQuery(text));

test.each([
  ["281940292", null],
  ["id281940292", null],
  ["  ID 281940292\n", null],
  ["２８１９４０２９２", null],
  ["\u200E281940292", null],
  ["https://apps.apple.com/gb/app/nimbus-weather/id281940292", "GB"],
  ["https://apps.apple.com/jp/app/%E5%A4%A9%E6%B0%97/id281940292?l=en&mt=8", "JP"],
  ["https://apps.apple.com/us/app/2048/id281940292", "US"],
  ["https://apps.apple.com/us/app/id123-scanner/id281940292", "US"],
  ["apps.apple.com/app/id281940292", null],
  ["itms-apps://itunes.apple.com/DE/app/id281940292/", "DE"],
  ["Nimbus Weather https://apps.apple.com/fr/app/nimbus/id281940292.", "FR"],
  ["https://apps.apple.com/zz/app/nimbus/id281940292", null],
])("reads %j as an app id in country %s", (text, expectedCountry) => {
  expect(parseTypedText(text)).toEqual({ kind: "id", appId: "281940292", country: expectedCountry });
});

test("reads a reverse domain name as a bundle id", () => {
  expect(parseTypedText("com.fieldnote.Nimbus-Weather")).toEqual({
    kind: "bundleId",
    bundleId: "com.fieldnote.Nimbus-Weather",
  });
});

test.each(["weather radar", "1Password", "Dr. Sleep", "家計簿", "007", "2048"])("reads %j as a name", (text) => {
  expect(parseTypedText(text)).toEqual({ kind: "term", term: text });
});

test("names the cause for a link to a developer page", () => {
  expect(() => parseTypedText("https://apps.apple.com/us/developer/fieldnote/id305003647")).toThrow(
    "This App Store link doesn't point to an app.",
  );
});

test("refuses a query over 500 characters", () => {
  expect(() => parseTypedText("a".repeat(501))).toThrow("A search can have up to 500 characters.");
});

test("a repeated search moves to the front, whatever its case", () => {
  expect(addRecentSearch(["notes", "Weather"], "weather")).toEqual(["weather", "notes"]);
});

test("keeps the eight newest searches", () => {
  expect(addRecentSearch([..."abcdefgh"], "z")).toEqual([..."zabcdefg"]);
});
