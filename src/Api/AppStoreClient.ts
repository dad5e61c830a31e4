import { isAxiosError, type AxiosInstance } from "axios";
import chunk from "lodash/chunk";
import { OVERALL_CATEGORY_ID } from "../Model/Category";
import { getChartKey, isChartPublished, type ChartEntry, type ChartId, type ChartList } from "../Model/Chart";
import type { CountryCode } from "../Model/Country";
import { AppStoreError } from "../Model/Errors";
import type { StorePlatform } from "../Model/Platform";
import { MAX_CHART_DEPTH } from "../Model/Rank";
import type { AppListing } from "../Model/StoreApp";
import { SECOND_MS } from "../Model/Time";
import { parseChartFeed, parseListings } from "./AppStoreResponses";
import type { RequestOptions, RequestQueue } from "./RequestQueue";
import { getRetryAfterMs } from "./RetryAfter";
import { isTimeoutError } from "./isTimeoutError";

export const APP_STORE_URL = "https://itunes.apple.com";

const TIMEOUT_MS = 15 * SECOND_MS;
const SEARCH_RESULT_LIMIT = 25;
/** Lookup silently drops the ids past about 200. */
const LOOKUP_BATCH_SIZE = 100;

const FEED_NAMES: Record<StorePlatform, Partial<Record<ChartList, string>>> = {
  iphone: { free: "topfreeapplications", paid: "toppaidapplications", grossing: "topgrossingapplications" },
  ipad: { free: "topfreeipadapplications", paid: "toppaidipadapplications", grossing: "topgrossingipadapplications" },
  mac: { free: "topfreemacapps" },
};

const SEARCH_ENTITIES: Record<StorePlatform, string> = {
  iphone: "software",
  ipad: "iPadSoftware",
  mac: "desktopSoftware",
};

const getChartPath = ({ platform, country, categoryId, list }: ChartId): string => {
  const genreSegment = categoryId === OVERALL_CATEGORY_ID ? "" : `/genre=${categoryId}`;
  return `/${country.toLowerCase()}/rss/${FEED_NAMES[platform][list]}/limit=${MAX_CHART_DEPTH}${genreSegment}/json`;
};

const convertHttpError = (error: unknown, path: string): unknown => {
  if (!isAxiosError(error)) return error;
  const { response } = error;
  if (response) {
    const kind = response.status === 403 || response.status === 429 ? "refused" : "http";
    return new AppStoreError(kind, `GET ${path} returned HTTP ${response.status}`, getRetryAfterMs(response));
  }
  return isTimeoutError(error)
    ? new AppStoreError("timeout", `GET ${path} timed out after ${TIMEOUT_MS} ms`)
    : new AppStoreError("offline", `GET ${path} failed: ${error.message}`);
};

export type AppStoreClient = ReturnType<typeof createAppStoreClient>;

/** Apple's public feeds. Every request goes through `queue`, and every failure is an `AppStoreError`. */
export const createAppStoreClient = (http: AxiosInstance, queue: RequestQueue) => {
  const fetchBody = async (path: string): Promise<unknown> => {
    try {
      return (await http.get<unknown>(path, { timeout: TIMEOUT_MS })).data;
    } catch (error) {
      throw convertHttpError(error, path);
    }
  };

  const fetchListings = (
    endpoint: "search" | "lookup",
    parameters: Record<string, string>,
    country: CountryCode,
    options: RequestOptions,
  ): Promise<AppListing[]> => {
    const path = `/${endpoint}?${new URLSearchParams({ ...parameters, country: country.toLowerCase() }).toString()}`;
    return queue.enqueue(path, async () => parseListings(await fetchBody(path), country), options);
  };

  return {
    /** `storeEntries` runs once per response, however many callers joined the request. */
    fetchChart: async <Result>(
      chartId: ChartId,
      storeEntries: (entries: ChartEntry[]) => Result,
      options: RequestOptions,
    ): Promise<Result> => {
      if (!isChartPublished(chartId)) throw new AppStoreError("unavailable", `No feed for ${getChartKey(chartId)}`);
      const path = getChartPath(chartId);
      return queue.enqueue(path, async () => storeEntries(parseChartFeed(await fetchBody(path))), options);
    },

    /** Apple's `entity` filter is loose: the result can include apps of other platforms. */
    searchByTerm: (term: string, platform: StorePlatform, country: CountryCode, options: RequestOptions) =>
      fetchListings(
        "search",
        { term, media: "software", entity: SEARCH_ENTITIES[platform], limit: String(SEARCH_RESULT_LIMIT) },
        country,
        options,
      ),

    /** Ids that are unknown or not sold in `country` are missing from the result. */
    lookUpByIds: async (appIds: readonly string[], country: CountryCode, options: RequestOptions) => {
      const batches = chunk(appIds, LOOKUP_BATCH_SIZE).map((batch) =>
        fetchListings("lookup", { id: batch.join(",") }, country, options),
      );
      return (await Promise.all(batches)).flat();
    },

    lookUpByBundleId: (bundleId: string, country: CountryCode, options: RequestOptions) =>
      fetchListings("lookup", { bundleId }, country, options),
  };
};
