import fc from "fast-check";
import attempt from "lodash/attempt";
import set from "lodash/set";
import { AppStoreError } from "../Model/Errors";
import { parseChartFeed, parseListings } from "./AppStoreResponses";

const SOFTWARE = {
  wrapperType: "software",
  kind: "software",
  trackId: 281940292,
  trackName: "Nimbus",
  primaryGenreId: 6001,
};
const FEED_ENTRY = { id: { attributes: { "im:id": "281940292" } } };

const parseResult = (overrides) => parseListings({ results: [{ ...SOFTWARE, ...overrides }] }, "US")[0];

test("a feed entry needs only its id", () => {
  expect(parseChartFeed({ feed: { entry: [FEED_ENTRY] } })).toEqual([
    { rank: 1, appId: "281940292", name: "Unnamed app", seller: "", iconUrl: null },
  ]);
});

test("rejects a feed with an entry that has no id, since later ranks would shift", () => {
  expect(() => parseChartFeed({ feed: { entry: [{}, FEED_ENTRY] } })).toThrow(AppStoreError);
});

test.each([
  [{ supportedDevices: ["iPhone15-iPhone15", "iPadAir-iPadAir"] }, ["iphone"]],
  [{ supportedDevices: ["iPhone15-iPhone15", "iPadAir-iPadAir"], features: ["iosUniversal"] }, ["iphone", "ipad"]],
  [{ supportedDevices: ["iPadAir-iPadAir"] }, ["ipad"]],
  [{ supportedDevices: ["iPhone15-iPhone15", "MacDesktop-MacDesktop"] }, ["iphone", "mac"]],
  [{ kind: "mac-software" }, ["mac"]],
  [{ features: ["iosUniversal"] }, ["iphone", "ipad"]],
  [{ supportedDevices: ["Watch6-Watch6"] }, ["iphone", "ipad"]],
  [{}, ["iphone", "ipad"]],
])("classifies %j as %j", (overrides, expectedPlatforms) => {
  expect(parseResult(overrides).platforms).toEqual(expectedPlatforms);
});

test.each([
  [6014, [7012]],
  [6012, []],
])("an app in category %i has subgenres %j", (primaryGenreId, expectedSubgenreIds) => {
  expect(parseResult({ primaryGenreId, genreIds: ["6014", "7012", "6012"] }).subgenreIds).toEqual(expectedSubgenreIds);
});

test("a missing price is null, not free", () => {
  expect(parseResult({}).price).toBeNull();
});

test("skips results that are not software", () => {
  expect(parseListings({ results: [{ wrapperType: "artist", artistId: 1 }] }, "US")).toEqual([]);
});

const createCorruptBodies = (createBody, paths) =>
  fc.oneof(
    fc.anything(),
    fc.tuple(fc.constantFrom(...paths), fc.jsonValue()).map(([path, value]) => set(createBody(), path, value)),
  );

test.each([
  [
    "chart",
    parseChartFeed,
    createCorruptBodies(
      () => ({ feed: { entry: [structuredClone(FEED_ENTRY)] } }),
      [
        "feed",
        "feed.entry",
        "feed.entry.0",
        "feed.entry.0.id.attributes.im:id",
        "feed.entry.0.im:image",
        "feed.entry.0.im:name",
      ],
    ),
  ],
  [
    "search",
    (body) => parseListings(body, "US"),
    createCorruptBodies(
      () => ({ results: [{ ...SOFTWARE }] }),
      [
        "results",
        "results.0",
        ...["trackId", "genreIds", "price", "supportedDevices", "features"].map((key) => `results.0.${key}`),
      ],
    ),
  ],
])("the %s parser returns a list or a malformed error for any body", (_name, parseBody, bodies) => {
  fc.assert(
    fc.property(bodies, (body) => {
      const result = attempt(parseBody, body);
      expect(Array.isArray(result) || result.kind === "malformed").toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
