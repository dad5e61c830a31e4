import range from "lodash/range";
import { getChartKey, type ChartId } from "../../src/Model/Chart";
import type { CountryCode } from "../../src/Model/Country";
import type { CatalogApp, StoreCatalog } from "./StoreCatalog";

const WEATHER_CATEGORY_ID = 6001;
const FIRST_FILLER_ID = 9_000_000_000;

/** A free iPhone weather app unless `overrides` says otherwise. */
const createCatalogApp = (id: string, overrides: Partial<CatalogApp>): CatalogApp => ({
  id,
  name: `App ${id}`,
  seller: "Fieldnote Labs",
  bundleId: `com.example.app${id}`,
  iconUrl: `https://icons.example/${id}/100x100bb.jpg`,
  description: "",
  platforms: ["iphone"],
  categoryId: WEATHER_CATEGORY_ID,
  subgenreIds: [],
  price: 0,
  version: "1.0",
  ...overrides,
});

const FILLER_APPS = range(200).map((index) =>
  createCatalogApp(String(FIRST_FILLER_ID + index), { name: `Filler ${index + 1}`, seller: "Filler Inc." }),
);

/** The US iPhone free Weather chart unless `overrides` says otherwise. */
export const createChartId = (overrides: Partial<ChartId> = {}): ChartId => ({
  platform: "iphone",
  country: "US",
  categoryId: WEATHER_CATEGORY_ID,
  list: "free",
  ...overrides,
});

/** A catalogue that a test fills. Every chart is full of filler apps until the test places its own. */
export const createScriptedCatalog = () => {
  const listings: { app: CatalogApp; countries?: CountryCode[] }[] = [];
  const ranksByChart = new Map<string, Map<CatalogApp, number>>();
  const explicitCharts = new Map<string, CatalogApp[]>();

  const catalog: StoreCatalog = {
    listApps: (country) =>
      listings.filter(({ countries }) => countries?.includes(country) ?? true).map(({ app }) => app),
    getChart: (chartId) => {
      const apps = [...(explicitCharts.get(getChartKey(chartId)) ?? FILLER_APPS)];
      ranksByChart.get(getChartKey(chartId))?.forEach((rank, app) => (apps[rank - 1] = app));
      return apps;
    },
  };

  return {
    ...catalog,
    /** Adds an app, sold everywhere or only in `countries`. Mutate the result to change its listing. */
    addApp: (overrides: Partial<CatalogApp> = {}, countries?: CountryCode[]): CatalogApp => {
      const app = createCatalogApp(overrides.id ?? String(1_000_000_001 + listings.length), overrides);
      listings.push({ app, countries });
      return app;
    },
    /** Puts `app` at `rank` in the chart, or removes it for null. */
    setRank: (app: CatalogApp, rank: number | null, chart: Partial<ChartId> = {}): void => {
      const chartKey = getChartKey(createChartId(chart));
      const ranks = ranksByChart.get(chartKey) ?? new Map<CatalogApp, number>();
      if (rank === null) ranks.delete(app);
      else ranks.set(app, rank);
      ranksByChart.set(chartKey, ranks);
    },
    /** Replaces the filler of the chart with exactly `apps`. */
    setChart: (apps: CatalogApp[], chart: Partial<ChartId> = {}): void => {
      explicitCharts.set(getChartKey(createChartId(chart)), apps);
    },
  };
};
