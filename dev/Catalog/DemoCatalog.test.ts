import fc from "fast-check";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { listBrowsableSubgenreIds, listCategoryIds, OVERALL_CATEGORY_ID } from "../../src/Model/Category";
import { CHART_LISTS, isChartPublished, type ChartId } from "../../src/Model/Chart";
import { ALL_COUNTRIES, TOP_COUNTRIES } from "../../src/Model/Country";
import { PLATFORMS } from "../../src/Model/Platform";
import { getDefaultSettings } from "../../src/Model/Settings";
import { getAppCategoryIds, getPriceLists } from "../../src/Model/StoreApp";
import { DAY_MS, HOUR_MS } from "../../src/Model/Time";
import { createChartId } from "../../test/fakes/ScriptedCatalog";
import { createDemoCatalog, FEATURED_APP_IDS } from "./DemoCatalog";

const NOW = Date.parse("2027-01-10T12:00:00Z");
const catalog = createDemoCatalog({ getNow: () => NOW });

const listIds = (chartId: ChartId, timestamp: number) => catalog.getChartAt(chartId, timestamp).map((app) => app.id);

const assertForCharts = (categoryIds: number[], assertChart: (chartId: ChartId, timestamp: number) => void) => {
  const chartIds = fc
    .record({
      platform: fc.constantFrom(...PLATFORMS),
      country: fc.constantFrom("US", "GB", "NZ", "JP", "CL", "BT"),
      categoryId: fc.constantFrom(...categoryIds),
      list: fc.constantFrom(...CHART_LISTS),
    })
    .filter(isChartPublished);
  const timestamps = fc.integer({ min: NOW - 90 * DAY_MS, max: NOW + 30 * DAY_MS });
  fc.assert(fc.property(chartIds, timestamps, assertChart), { seed: 1, numRuns: 60 });
};

const ALL_CATEGORY_IDS = [...listCategoryIds("iphone"), ...listBrowsableSubgenreIds("iphone")];

describe("listings", () => {
  test.each(["id", "name", "bundleId"] as const)("every app has a unique %s", (field) => {
    const values = catalog.listApps("US").map((app) => app[field]);

    expect(new Set(values).size).toBe(values.length);
  });

  test("every app but one has an icon", () => {
    const apps = catalog.listApps("US").filter((app) => !app.iconUrl?.startsWith("data:image/svg+xml;base64,"));

    expect(apps.map((app) => app.name)).toEqual(["Barograph"]);
  });

  test("the long Japanese name has 60 characters", () => {
    expect(catalog.getAppAt(FEATURED_APP_IDS.withLongName, "US", NOW).name).toHaveLength(60);
  });

  test("a featured app has localised text in Japan", () => {
    expect(catalog.getAppAt(FEATURED_APP_IDS.nimbus, "JP", NOW).name).toBe("Nimbus 天気予報・雨雲レーダー");
  });

  test("a sale changes the price and keeps the version", () => {
    const app = catalog.getAppAt(FEATURED_APP_IDS.darkframe, "US", NOW - 15 * DAY_MS);

    expect(app).toMatchObject({ price: 4.99, version: "2.0" });
  });
});

describe("consistency of charts", () => {
  test("an app appears once in a chart", () => {
    assertForCharts(ALL_CATEGORY_IDS, (chartId, timestamp) => {
      const ids = listIds(chartId, timestamp);
      expect(ids).toEqual(uniq(ids));
    });
  });

  test("an app charts only where its platforms, category, subgenres and price allow", () => {
    assertForCharts([...ALL_CATEGORY_IDS, ...Array(10).fill(OVERALL_CATEGORY_ID)], (chartId, timestamp) => {
      const { platform, categoryId, list } = chartId;
      const ineligibleApps = catalog
        .getChartAt(chartId, timestamp)
        .filter(
          (app) =>
            !app.platforms.includes(platform) ||
            !getAppCategoryIds(app, platform, list).includes(categoryId) ||
            ![...getPriceLists(app), "grossing"].includes(list),
        );
      expect(ineligibleApps).toEqual([]);
    });
  });

  test("the apps of one category in Overall are the top of that category's chart", () => {
    assertForCharts([OVERALL_CATEGORY_ID], (chartId, timestamp) => {
      const overallApps = catalog.getChartAt(chartId, timestamp);
      for (const categoryId of uniq(overallApps.map((app) => app.categoryId))) {
        const ids = overallApps.filter((app) => app.categoryId === categoryId).map((app) => app.id);
        expect(ids).toEqual(listIds({ ...chartId, categoryId }, timestamp).slice(0, ids.length));
      }
    });
  });

  test("getRankAt is the position in getChartAt", () => {
    assertForCharts([OVERALL_CATEGORY_ID, 6001, 7012], (chartId, timestamp) => {
      const ids = listIds(chartId, timestamp);
      expect(ids.map((id) => catalog.getRankAt(id, chartId, timestamp))).toEqual(range(1, ids.length + 1));
    });
  });

  test("the free iPhone charts of a big market have 86 to 100 entries", () => {
    const sizes = listCategoryIds("iphone").map((categoryId) => listIds(createChartId({ categoryId }), NOW).length);

    expect(sizes.filter((size) => size < 86 || size > 100)).toEqual([]);
  });

  test("small storefronts include a chart with no entry and one with a single entry", () => {
    const sizes = ALL_COUNTRIES.map((country) => listIds(createChartId({ country }), NOW).length);

    expect(sizes).toEqual(expect.arrayContaining([0, 1]));
  });
});

describe("movement", () => {
  test("a chart is unchanged until the next publication", () => {
    expect(listIds(createChartId(), NOW + 2 * HOUR_MS)).toEqual(listIds(createChartId(), NOW));
  });

  test("a chart changes within three hours", () => {
    expect(listIds(createChartId(), NOW + 3 * HOUR_MS)).not.toEqual(listIds(createChartId(), NOW));
  });

  test("a catalogue created on another date starts with the same charts", () => {
    const laterCatalog = createDemoCatalog({ getNow: () => NOW + 123.4 * DAY_MS });

    expect(laterCatalog.getChart(createChartId()).map((app) => app.id)).toEqual(listIds(createChartId(), NOW));
  });

  /** For each app in the index range on each of 60 days, its move by the next day, or null when it left. */
  const listDailyMoves = (startIndex: number, endIndex: number) =>
    range(60).flatMap((day) => {
      const nextIds = listIds(createChartId({ categoryId: 6015 }), NOW + (day + 1) * DAY_MS);
      return listIds(createChartId({ categoryId: 6015 }), NOW + day * DAY_MS)
        .map((id, index) => (nextIds.includes(id) ? Math.abs(nextIds.indexOf(id) - index) : null))
        .slice(startIndex, endIndex);
    });

  test("ranks 11 to 50 move by a median of 3 a day", () => {
    const moves = sortBy(listDailyMoves(10, 50));

    expect(moves[moves.length / 2]).toBe(3);
  });

  test("about 15% of ranks 51 to 100 leave the chart each day", () => {
    const moves = listDailyMoves(50, 100);

    expect(moves.filter((move) => move === null).length / moves.length).toBeCloseTo(0.15, 1);
  });
});

describe("featured apps", () => {
  const countRankedCountries = (appId: string, countries: readonly string[], timestamp = NOW) =>
    countries.filter((country) => catalog.getRankAt(appId, createChartId({ country }), timestamp) !== null).length;

  test("Nimbus Weather climbs from the 40s to #3 in the UK in 30 days", () => {
    const ranks = [NOW - 30 * DAY_MS, NOW].map((timestamp) =>
      catalog.getRankAt(FEATURED_APP_IDS.nimbus, createChartId({ country: "GB" }), timestamp),
    );

    expect(ranks).toEqual([43, 3]);
  });

  test("Nimbus Weather charts in 17 top countries and 30 in all", () => {
    const counts = [TOP_COUNTRIES, ALL_COUNTRIES].map((countries) =>
      countRankedCountries(FEATURED_APP_IDS.nimbus, countries),
    );

    expect(counts).toEqual([17, 30]);
  });

  test("Tidewise never ranked in the default countries", () => {
    const counts = range(90).map((day) =>
      countRankedCountries(FEATURED_APP_IDS.tidewise, getDefaultSettings("US").defaultCountries, NOW - day * DAY_MS),
    );

    expect(uniq(counts)).toEqual([0]);
  });
});
