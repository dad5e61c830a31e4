import { getChartKey, type ChartId } from "./Chart";

export const LINK_PREFIX = "chartcrest://";

export const TOP_MOVERS_LINK = `${LINK_PREFIX}movers`;
export const WIDGET_SETTINGS_LINK = `${LINK_PREFIX}widgets`;

/** Opens the history of a tracked app, on `chartId` when given. */
export const getTrackedAppLink = (appId: string, chartId?: ChartId): string =>
  `${LINK_PREFIX}tracked/${appId}${chartId ? `?chart=${encodeURIComponent(getChartKey(chartId))}` : ""}`;
