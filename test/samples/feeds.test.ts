import { APP_STORE_URL, createAppStoreClient } from "../../src/Api/AppStoreClient";
import { createRequestQueue } from "../../src/Api/RequestQueue";
import { createFakeHttp } from "../fakes/FakeHttp";
import { createChartId } from "../fakes/ScriptedCatalog";
import { readSample } from "./readSample";

const OPTIONS = { priority: "interactive" };

/** The real client, with every request answered by the bytes of one captured response. */
const createClient = (fileName) => {
  const server = { latencyMs: 0, handleRequest: () => ({ status: 200, body: readSample("feeds", fileName) }) };
  return createAppStoreClient(
    createFakeHttp(APP_STORE_URL, server, () => true),
    createRequestQueue(Date.now),
  );
};

const loadEntries = (fileName) => createClient(fileName).fetchChart(createChartId(), (entries) => entries, OPTIONS);

const loadListings = (fileName) => createClient(fileName).lookUpByIds(["1"], "US", OPTIONS);

test.each([
  ["rss-us-iphone-grossing-games-10.json", 10],
  ["rss-us-iphone-grossing-games-100-trimmed.json", 100],
  ["rss-jp-iphone-paid-overall-5.json", 5],
  ["rss-empty-envelope-from-reviews-feed.json", 0],
  ["derived-rss-single-entry.json", 1],
])("%s has %i entries", async (fileName, expectedCount) => {
  expect(await loadEntries(fileName)).toHaveLength(expectedCount);
});

test("the first grossing game has rank 1, its id and an icon", async () => {
  const [entry] = await loadEntries("rss-us-iphone-grossing-games-10.json");

  expect(entry).toMatchObject({
    rank: 1,
    appId: "1621328561",
    iconUrl: expect.stringMatching(/100x100bb\.(png|jpg)$/),
  });
});

test.each([
  ["search-us-iphone-photo-editor.json", 8],
  ["search-jp-iphone-kakeibo.json", 5],
  ["search-kr-iphone-2020.json", 20],
  ["search-mac-things-2020.json", 12],
  ["lookup-jp-paid-game.json", 1],
  ["lookup-us-batch-30-trimmed.json", 30],
  ["lookup-empty.json", 0],
])("%s has %i apps, each with a platform", async (fileName, expectedCount) => {
  const listings = await loadListings(fileName);

  expect(listings.map((listing) => listing.platforms.length > 0)).toEqual(Array(expectedCount).fill(true));
});

test("two of the Korean results are games with subgenres", async () => {
  const listings = await loadListings("search-kr-iphone-2020.json");

  expect(listings.map((listing) => listing.subgenreIds).filter((ids) => ids.length > 0)).toEqual([
    [7004, 7012],
    [7004, 7012],
  ]);
});

test("ten of the Mac search results run on Mac only", async () => {
  const listings = await loadListings("search-mac-things-2020.json");

  expect(listings.filter((listing) => listing.platforms.join() === "mac")).toHaveLength(10);
});

test("the Japanese lookup is a paid game with one subgenre", async () => {
  expect(await loadListings("lookup-jp-paid-game.json")).toMatchObject([
    { price: 3500, categoryId: 6014, subgenreIds: [7017] },
  ]);
});
