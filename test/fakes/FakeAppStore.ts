import { getCategoryName, hasCategoryChart, OVERALL_CATEGORY_ID } from "../../src/Model/Category";
import type { ChartId } from "../../src/Model/Chart";
import { isStorefront } from "../../src/Model/Country";
import { serializeChartFeed, serializeResults } from "./AppStoreWireFormat";
import type { FakeOutcome, FakeResponse, FakeServer } from "./FakeHttp";
import type { CatalogApp, StoreCatalog } from "./StoreCatalog";

/** Every way in which Apple's feeds are known to fail. */
export const STORE_FAULTS = {
  forbidden: { status: 403, body: "" },
  rateLimited: { status: 429, headers: { "retry-after": "30" }, body: "Too many requests" },
  serverError: { status: 503, body: "Service Unavailable" },
  emptyBody: { status: 200, body: "" },
  truncatedBody: { status: 200, body: '{"feed":{"entry":[{"im:name":{"lab' },
  emptyChart: { status: 200, body: serializeChartFeed([]) },
  timeout: "timeout",
  disconnect: "disconnect",
} satisfies Record<string, FakeOutcome>;

export type StoreFault = keyof typeof STORE_FAULTS;

export type StoreRequest = { url: URL; chartId: ChartId | null };

const FEEDS: Partial<Record<string, Pick<ChartId, "platform" | "list">>> = {
  topfreeapplications: { platform: "iphone", list: "free" },
  toppaidapplications: { platform: "iphone", list: "paid" },
  topgrossingapplications: { platform: "iphone", list: "grossing" },
  topfreeipadapplications: { platform: "ipad", list: "free" },
  toppaidipadapplications: { platform: "ipad", list: "paid" },
  topgrossingipadapplications: { platform: "ipad", list: "grossing" },
  topfreemacapps: { platform: "mac", list: "free" },
};

const CHART_PATH_PATTERN = /^\/([a-z]{2})\/rss\/(\w+)\/limit=200(?:\/genre=(\d+))?\/json$/;
const MAX_LOOKUP_IDS = 200;
const BAD_REQUEST: FakeResponse = { status: 400, body: "" };

const parseChartPath = (path: string): ChartId | null => {
  const [, country = "", feedName = "", genre] = CHART_PATH_PATTERN.exec(path) ?? [];
  const feed = FEEDS[feedName];
  if (!feed || !isStorefront(country.toUpperCase())) return null;
  // Apple answers an unknown genre id with Overall.
  const categoryId = hasCategoryChart(Number(genre), feed.platform) ? Number(genre) : OVERALL_CATEGORY_ID;
  return { ...feed, country: country.toUpperCase(), categoryId };
};

const searchCatalog = (apps: CatalogApp[], parameters: URLSearchParams): CatalogApp[] => {
  const words = (parameters.get("term") ?? "").toLowerCase().split(/\s+/);
  const isMacSearch = parameters.get("entity") === "desktopSoftware";
  // As with Apple's filter, an iPad search returns iPhone-only apps too.
  const candidates = apps.filter((app) => app.platforms.some((platform) => (platform === "mac") === isMacSearch));
  const findMatches = (getText: (app: CatalogApp) => string) =>
    candidates.filter((app) => words.every((word) => getText(app).toLowerCase().includes(word)));
  const matches = new Set([
    ...findMatches((app) => `${app.name} ${app.seller} ${getCategoryName(app.categoryId)}`),
    ...findMatches((app) => app.description),
  ]);
  return [...matches].slice(0, Number(parameters.get("limit")));
};

const lookUpCatalog = (apps: CatalogApp[], parameters: URLSearchParams): CatalogApp[] => {
  const ids = new Set(parameters.get("id")?.split(",").slice(0, MAX_LOOKUP_IDS));
  return apps.filter((app) => ids.has(app.id) || app.bundleId === parameters.get("bundleId"));
};

type FakeAppStore = FakeServer & {
  /** Every request received, oldest first. */
  requests: StoreRequest[];
  /** The most entries that a chart response has. */
  maxEntryCount: number;
  /** Assign a function to make requests fail. */
  getFault(request: StoreRequest): StoreFault | null;
  countChartRequests(): number;
};

/** Serves `catalog` in the wire format of Apple's chart, search and lookup endpoints. */
export const createFakeAppStore = (catalog: StoreCatalog): FakeAppStore => {
  const createResponse = ({ url, chartId }: StoreRequest): FakeResponse => {
    const headers = { "content-type": "text/javascript; charset=utf-8" };
    if (chartId) {
      return {
        status: 200,
        headers,
        body: serializeChartFeed(catalog.getChart(chartId).slice(0, store.maxEntryCount)),
      };
    }
    const country = url.searchParams.get("country")?.toUpperCase() ?? "";
    if (!isStorefront(country) || !["/search", "/lookup"].includes(url.pathname)) return BAD_REQUEST;
    const findApps = url.pathname === "/search" ? searchCatalog : lookUpCatalog;
    return { status: 200, headers, body: serializeResults(findApps(catalog.listApps(country), url.searchParams)) };
  };

  const store: FakeAppStore = {
    latencyMs: 0,
    requests: [],
    maxEntryCount: 100,
    getFault: () => null,
    countChartRequests: () => store.requests.filter((request) => request.chartId !== null).length,
    handleRequest: ({ url }) => {
      const request = { url, chartId: parseChartPath(url.pathname) };
      store.requests.push(request);
      const fault = store.getFault(request);
      return fault ? STORE_FAULTS[fault] : createResponse(request);
    },
  };
  return store;
};
