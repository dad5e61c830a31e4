import * as z from "zod";
import { CHART_LISTS, chartKeySchema, getChartKey, type ChartId, type ChartList } from "./Chart";
import { countrySchema, type CountryCode } from "./Country";
import { PLATFORMS, type StorePlatform } from "./Platform";
import { appIdSchema } from "./StoreApp";

const LINK_PREFIX = "chartcrest://";

export const TRACKING_LINK = `${LINK_PREFIX}tracked`;
export const TOP_MOVERS_LINK = `${LINK_PREFIX}movers`;
export const WIDGET_SETTINGS_LINK = `${LINK_PREFIX}widgets`;

/** Opens the history of a tracked app, on `chartId` when given. */
export const getTrackedAppLink = (appId: string, chartId?: ChartId): string =>
  `${TRACKING_LINK}/${appId}${chartId ? `?chart=${encodeURIComponent(getChartKey(chartId))}` : ""}`;

/** Opens any app, on the country, platform and list of a chart. */
export const getAppLink = (appId: string, { country, platform, list }: ChartId): string =>
  `${LINK_PREFIX}app/${appId}?country=${country}&platform=${platform}&list=${list}`;

export type DeepLink =
  | { kind: "search" | "tracking" | "movers" | "widgets" }
  | { kind: "trackedApp"; appId: string; chartId?: ChartId }
  | { kind: "app"; appId: string; country?: CountryCode; platform?: StorePlatform; list?: ChartList };

/** Captures the destination, the app id without the "id" prefix of App Store URLs, and the query. */
const LINK_PATTERN = /^chartcrest:\/*([a-z]+)\/?(?:id)?([^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/i;

/**
 * Null for a URL that names no screen. An invalid app id leads to the matching tab, and an invalid query parameter
 * is dropped.
 */
export const parseDeepLink = (url: string): DeepLink | null => {
  const [, destination, idText, query] = LINK_PATTERN.exec(url) ?? [];
  const parameters = new URLSearchParams(query);
  const appId = appIdSchema.safeParse(idText).data;

  switch (destination?.toLowerCase()) {
    case "tracked":
      if (appId === undefined) return { kind: "tracking" };
      return { kind: "trackedApp", appId, chartId: chartKeySchema.safeParse(parameters.get("chart")).data };
    case "app":
      if (appId === undefined) return { kind: "search" };
      return {
        kind: "app",
        appId,
        country: countrySchema.safeParse(parameters.get("country")?.toUpperCase()).data,
        platform: z.enum(PLATFORMS).safeParse(parameters.get("platform")?.toLowerCase()).data,
        list: z.enum(CHART_LISTS).safeParse(parameters.get("list")?.toLowerCase()).data,
      };
    case "movers":
      return { kind: "movers" };
    case "widgets":
      return { kind: "widgets" };
    default:
      return null;
  }
};
