import { GAMES_CATEGORY_ID, hasCategoryChart, isGameSubgenre, OVERALL_CATEGORY_ID } from "./Category";
import { chartKeySchema, type ChartId } from "./Chart";
import type { StorePlatform } from "./Platform";
import { getHomeCountry, type Settings } from "./Settings";

/** The chart of `lastChartKey`. For null or an invalid key, the free Overall chart of the default platform and country. */
export const getInitialChartId = (lastChartKey: string | null, settings: Settings): ChartId =>
  chartKeySchema.safeParse(lastChartKey).data ?? {
    platform: settings.defaultPlatform,
    country: getHomeCountry(settings),
    categoryId: OVERALL_CATEGORY_ID,
    list: "free",
  };

/** `categoryId` when `platform` has a chart for it; otherwise Games for a subgenre, and Overall for a category. */
export const resolveCategoryId = (categoryId: number, platform: StorePlatform): number => {
  if (hasCategoryChart(categoryId, platform)) return categoryId;
  return isGameSubgenre(categoryId) ? GAMES_CATEGORY_ID : OVERALL_CATEGORY_ID;
};
