import fc from "fast-check";
import { createTestContext, restartContext, runUntilSettled } from "../../../test/support/TestContext";
import { simulateFullDisk } from "../../../test/fakes/SqlJsDatabase";
import { ALL_COUNTRIES, TOP_COUNTRIES } from "../../Model/Country";
import { describeError } from "../../Model/Errors";
import { getScanKey, summarizeScans } from "../../Model/Scan";
import { HOUR_MS, MINUTE_MS } from "../../Model/Time";
import { getListing } from "../Search/Listings";
import { retrySkippedCountries, runInitialScan, scanRanks, stopScan } from "./scanRanks";
import { listCountryScans } from "./ScanResults";

/** Short charts keep the scans of 175 countries fast. */
const CHART_ENTRY_COUNT = 15;

const createScanFixture = async (appOverrides = {}, targetOverrides = {}) => {
  const { context, catalog, fakes } = await createTestContext();
  const app = catalog.addApp(appOverrides);
  const listing = await runUntilSettled(getListing(context, app.id, "US", { priority: "interactive" }));
  const target = { app: listing, platform: "iphone", metric: "downloads", ...targetOverrides };
  const store = fakes.fakeAppStore;
  store.maxEntryCount = CHART_ENTRY_COUNT;
  store.requests = [];
  return {
    ...{ context, catalog, fakes, store, app, target },
    scan: (countries, isExhaustive = false) => runUntilSettled(scanRanks(context, target, { countries, isExhaustive })),
    getSummary: () => summarizeScans(listCountryScans(context, target)),
    getRun: () => context.scanStore.getState()[getScanKey(target)],
    listRequestedCharts: () =>
      store.requests.map(({ chartId }) => `${chartId.country} ${chartId.list} ${chartId.categoryId}`),
  };
};

test("an extended scan of an app that charts in 30 countries makes 205 requests", async () => {
  const { catalog, app, store, scan, getSummary } = await createScanFixture();
  ALL_COUNTRIES.slice(20, 50).forEach((country) => catalog.setRank(app, 12, { country }));

  await scan(ALL_COUNTRIES);

  expect(store.countChartRequests()).toBe(205);
  expect([getSummary().bestRanks.length, getSummary().unrankedCountries.length]).toEqual([30, 145]);
});

test("a repeat within 30 minutes makes no request", async () => {
  const { fakes, store, scan } = await createScanFixture();
  await scan(ALL_COUNTRIES);
  store.requests = [];
  fakes.clock.advance(29 * MINUTE_MS);

  await scan(ALL_COUNTRIES);

  expect(store.requests).toEqual([]);
});

test("an extended scan reuses the charts of the default scan", async () => {
  const { store, scan } = await createScanFixture();
  await scan(TOP_COUNTRIES);

  await scan(ALL_COUNTRIES);

  expect(store.countChartRequests()).toBe(175);
});

test.each([
  ["a paid app in the paid list", { price: 4.99 }, {}, ["US paid 6001"]],
  ["an app without a price in both lists", { price: null }, {}, ["US free 6001", "US paid 6001"]],
  ["the grossing list on request", {}, { metric: "grossing" }, ["US grossing 6001"]],
  ["a game in its subgenres", { categoryId: 6014, subgenreIds: [7012] }, {}, ["US free 6014", "US free 7012"]],
  [
    "only Overall for a category without a chart",
    { categoryId: 6018, platforms: ["mac"] },
    { platform: "mac" },
    ["US free 36"],
  ],
])("checks %s", async (_name, appOverrides, targetOverrides, expectedCharts) => {
  const { scan, listRequestedCharts } = await createScanFixture(appOverrides, targetOverrides);

  await scan(["US"]);

  expect(listRequestedCharts()).toEqual(expectedCharts);
});

test("finds the same ranks as a check of every category", async () => {
  const rank = fc.option(fc.integer({ min: 1, max: CHART_ENTRY_COUNT }), { freq: 2 });
  const countryRanks = fc.record({ category: rank, subgenre: rank, overall: rank });
  const appShapes = fc.record({
    isGame: fc.boolean(),
    price: fc.constantFrom(0, 2.99, null),
    platform: fc.constantFrom("iphone", "ipad"),
  });

  await fc.assert(
    fc.asyncProperty(
      appShapes,
      fc.record({ US: countryRanks, JP: countryRanks }),
      async ({ isGame, price, platform }, ranks) => {
        const categoryId = isGame ? 6014 : 6007;
        const { context, catalog, app, target, scan } = await createScanFixture(
          { categoryId, subgenreIds: isGame ? [7012] : [], price, platforms: ["iphone", "ipad"] },
          { platform },
        );
        const list = price === 0 ? "free" : "paid";
        const canBeInOverall = !(isGame && platform === "iphone" && list === "free");
        for (const [country, { category, subgenre, overall }] of Object.entries(ranks)) {
          catalog.setRank(app, category, { platform, country, list, categoryId });
          if (isGame) catalog.setRank(app, subgenre, { platform, country, list, categoryId: 7012 });
          if (category !== null && canBeInOverall)
            catalog.setRank(app, overall, { platform, country, list, categoryId: 36 });
        }
        const listRankedCells = () =>
          listCountryScans(context, target).map(({ cells }) => cells.filter((cell) => cell.rank !== null));

        await scan(["US", "JP"]);
        const plannedRanks = listRankedCells();
        await scan(["US", "JP"], true);

        expect(plannedRanks).toEqual(listRankedCells());
      },
    ),
    { seed: 2, numRuns: 25 },
  );
});

test("a check of every category requests 26 charts a country", async () => {
  const { store, scan } = await createScanFixture();

  await scan(["US"], true);

  expect(store.countChartRequests()).toBe(26);
});

test.each([
  ["another category", 6002],
  ["Overall without its category", 36],
])("a normal scan checks a rank again that an exhaustive scan found in %s", async (_name, categoryId) => {
  const { catalog, app, fakes, scan, getSummary } = await createScanFixture();
  catalog.setRank(app, 14, { categoryId });
  await scan(["US"], true);
  fakes.clock.advance(HOUR_MS);
  catalog.setRank(app, 9, { categoryId });

  await scan(["US"]);

  expect(getSummary().bestRanks).toMatchObject([{ categoryId, rank: 9 }]);
});

test("the results of the free list are not shown once the app is paid", async () => {
  const { context, target, scan } = await createScanFixture();
  await scan(["US"]);

  expect(listCountryScans(context, { ...target, app: { ...target.app, price: 4.99 } })).toEqual([]);
});

describe("when the store refuses everything after 100 requests", () => {
  const scanUntilRefused = async () => {
    const fixture = await createScanFixture();
    fixture.store.getFault = () => (fixture.store.requests.length > 100 ? "forbidden" : null);
    await fixture.scan(ALL_COUNTRIES);
    return fixture;
  };

  test("only the checked countries are unranked, and the rest are skipped", async () => {
    const { getSummary } = await scanUntilRefused();

    expect(getSummary()).toMatchObject({
      unrankedCountries: ALL_COUNTRIES.slice(0, 100),
      skippedCountries: ALL_COUNTRIES.slice(100),
    });
  });

  test("the scan stops at the fifth pause", async () => {
    const { store, getRun } = await scanUntilRefused();

    expect(store.countChartRequests()).toBe(105);
    expect(getRun()).toMatchObject({ status: "failed", error: { kind: "refused" } });
  });

  test("a retry fetches only the skipped countries", async () => {
    const { context, target, store, getSummary } = await scanUntilRefused();
    store.requests = [];
    store.getFault = () => null;

    await runUntilSettled(retrySkippedCountries(context, target));

    expect(store.countChartRequests()).toBe(75);
    expect(getSummary().skippedCountries).toEqual([]);
  });
});

test("a failed Overall chart keeps the category rank and counts the country as skipped", async () => {
  const { catalog, app, store, scan, getSummary } = await createScanFixture();
  catalog.setRank(app, 8);
  store.getFault = ({ chartId }) => (chartId.categoryId === 36 ? "timeout" : null);

  await scan(["US"]);

  expect(getSummary()).toMatchObject({ bestRanks: [{ rank: 8 }], skippedCountries: ["US"] });
});

test("a failed rescan keeps the earlier rank with its time", async () => {
  const { catalog, app, fakes, store, scan, getSummary } = await createScanFixture();
  catalog.setRank(app, 8);
  await scan(["US"]);
  const earlierSummary = getSummary();
  fakes.clock.advance(HOUR_MS);
  store.getFault = () => "serverError";

  await scan(["US"]);

  expect(getSummary()).toEqual({ ...earlierSummary, skippedCountries: ["US"] });
});

test("going offline skips the remaining countries at once", async () => {
  const { fakes, scan, getRun, getSummary } = await createScanFixture();
  fakes.networkMonitor.setOnline(false);

  await scan(TOP_COUNTRIES);

  expect(getRun().error.kind).toBe("offline");
  expect(getSummary().skippedCountries).toHaveLength(40);
});

test("stopping cancels the queued requests and skips no country", async () => {
  const { context, target, store, getSummary } = await createScanFixture();
  void scanRanks(context, target, { countries: TOP_COUNTRIES });
  await jest.advanceTimersByTimeAsync(700);

  stopScan(context, target);
  await jest.runAllTimersAsync();

  expect(store.countChartRequests()).toBe(3);
  expect(getSummary()).toMatchObject({ unrankedCountries: ["US", "CN", "JP"], skippedCountries: [] });
});

test("an hour after a stopped scan, the initial scan checks only its own country", async () => {
  const { context, fakes, target, store, listRequestedCharts } = await createScanFixture();
  void scanRanks(context, target, { countries: TOP_COUNTRIES });
  stopScan(context, target);
  await jest.advanceTimersByTimeAsync(1000);
  fakes.clock.advance(HOUR_MS);
  store.requests = [];

  await runUntilSettled(runInitialScan(context, target, { country: "SE", includesTopCountries: true }));

  expect(listRequestedCharts()).toEqual(["SE free 6001"]);
});

test("a full disk stops the scan and names the cause", async () => {
  const { context, scan, getRun } = await createScanFixture();
  simulateFullDisk(context.database);

  await scan(TOP_COUNTRIES);

  expect(describeError(getRun().error)).toBe("Your phone's storage is full. Free some space and try again.");
});

test.each([
  [23, 1],
  [25, 0],
])("%i hours and a restart later, %i results remain", async (hourCount, expectedResultCount) => {
  const { fakes, target, scan } = await createScanFixture();
  await scan(["US"]);

  fakes.clock.advance(hourCount * HOUR_MS);

  expect(listCountryScans(await restartContext(fakes), target)).toHaveLength(expectedResultCount);
});
