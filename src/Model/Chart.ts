import * as z from "zod";
import { hasCategoryChart } from "./Category";
import { countrySchema, type CountryCode } from "./Country";
import { PLATFORMS, type StorePlatform } from "./Platform";

export const CHART_LISTS = ["free", "paid", "grossing"] as const;
export type ChartList = (typeof CHART_LISTS)[number];

export const LIST_NAMES: Record<ChartList, string> = { free: "Free", paid: "Paid", grossing: "Grossing" };

export type ChartId = { platform: StorePlatform; country: CountryCode; categoryId: number; list: ChartList };

export type ChartEntry = { rank: number; appId: string; name: string; seller: string; iconUrl: string | null };

export type Chart = {
  id: ChartId;
  entries: ChartEntry[];
  fetchedAt: number;
  /** When this order of apps was first fetched. Equal to `fetchedAt` unless a later fetch repeated the order. */
  changedAt: number;
};

/** One distinct order of a chart, as first fetched at `takenAt`. */
export type ChartVersion = { takenAt: number; appIds: string[] };

export const MAC_FEED_NOTICE = "Apple publishes no paid or grossing charts for Mac.";

export const isListPublished = (platform: StorePlatform, list: ChartList): boolean =>
  platform !== "mac" || list === "free";

export const isChartPublished = ({ platform, categoryId, list }: ChartId): boolean =>
  isListPublished(platform, list) && hasCategoryChart(categoryId, platform);

/** "iphone|US|6001|free": the identity of a chart in the database, routes and backups. */
export const getChartKey = ({ platform, country, categoryId, list }: ChartId): string =>
  `${platform}|${country}|${categoryId}|${list}`;

export const includesChart = (chartIds: readonly ChartId[], chartId: ChartId): boolean =>
  chartIds.map(getChartKey).includes(getChartKey(chartId));

/** Validates an untrusted chart key and transforms it to a `ChartId`. */
export const chartKeySchema = z
  .string()
  .transform((chartKey) => chartKey.split("|"))
  .pipe(z.tuple([z.enum(PLATFORMS), countrySchema, z.string().transform(Number), z.enum(CHART_LISTS)]))
  .transform(([platform, country, categoryId, list]): ChartId => ({ platform, country, categoryId, list }))
  .refine(isChartPublished, "Not a chart that Apple publishes");

/** For keys that this app stored. Throws a `ZodError` on any other string. */
export const parseChartKey = (chartKey: string): ChartId => chartKeySchema.parse(chartKey);

export const getChartAppIds = (chart: Pick<Chart, "entries">): string[] => chart.entries.map((entry) => entry.appId);
