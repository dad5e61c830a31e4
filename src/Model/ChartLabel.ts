import { getCategoryName } from "./Category";
import { LIST_NAMES, type ChartId } from "./Chart";
import { getCountryFlag, getCountryName } from "./Country";
import { joinCaption } from "./Format";
import { PLATFORM_NAMES } from "./Platform";

export const formatFeed = ({ categoryId, platform, list }: ChartId): string =>
  joinCaption(getCategoryName(categoryId), PLATFORM_NAMES[platform], list !== "free" && LIST_NAMES[list]);

/** "🇬🇧 Weather · iPhone", followed by the list unless it is Free. */
export const formatChartLabel = (chartId: ChartId): string =>
  `${getCountryFlag(chartId.country)} ${formatFeed(chartId)}`;

/** "United Kingdom · Weather · iPhone", for notifications and screen readers. */
export const describeChart = (chartId: ChartId): string =>
  joinCaption(getCountryName(chartId.country), formatFeed(chartId));
