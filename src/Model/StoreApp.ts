import * as z from "zod";
import { GAMES_CATEGORY_ID, hasCategoryChart, OVERALL_CATEGORY_ID } from "./Category";
import { isListPublished, type ChartList } from "./Chart";
import type { CountryCode } from "./Country";
import { PLATFORMS, type StorePlatform } from "./Platform";

export const appIdSchema = z.string().regex(/^[1-9]\d{0,14}$/, "Not an App Store id");

export type StoreApp = {
  id: string;
  name: string;
  seller: string;
  iconUrl: string | null;
  platforms: StorePlatform[];
  categoryId: number;
  /** Empty unless `categoryId` is Games. */
  subgenreIds: number[];
  /** In the currency of `country`; 0 is free, and null means that Apple sent no price. */
  price: number | null;
  formattedPrice: string | null;
  version: string | null;
  /** The storefront that the name and price came from. */
  country: CountryCode;
};

/** An app as one storefront presents it. */
export type AppListing = StoreApp & { description: string };

/** The download lists that an app can appear in: by its price, or both when the price is unknown. */
export const getPriceLists = ({ price }: Pick<StoreApp, "price">): ChartList[] => {
  if (price === null) return ["free", "paid"];
  return price === 0 ? ["free"] : ["paid"];
};

/**
 * The categories in which an app can chart: its primary category, its game subgenres, then Overall.
 * Empty when Apple has no feed for `platform` and `list`.
 */
export const getAppCategoryIds = (
  app: Pick<StoreApp, "categoryId" | "subgenreIds">,
  platform: StorePlatform,
  list: ChartList,
): number[] => {
  if (!isListPublished(platform, list)) return [];
  const categoryIds = [app.categoryId, ...app.subgenreIds].filter((id) => hasCategoryChart(id, platform));
  const isExcludedFromOverall = app.categoryId === GAMES_CATEGORY_ID && platform === "iphone" && list === "free";
  return isExcludedFromOverall ? categoryIds : [...categoryIds, OVERALL_CATEGORY_ID];
};

export const addPlatform = (app: StoreApp, addedPlatform: StorePlatform): StoreApp => ({
  ...app,
  platforms: PLATFORMS.filter((platform) => platform === addedPlatform || app.platforms.includes(platform)),
});

/** `preferredPlatform` when the app runs on it, otherwise the app's first platform. */
export const resolvePlatform = (app: Pick<StoreApp, "platforms">, preferredPlatform: StorePlatform): StorePlatform =>
  app.platforms.includes(preferredPlatform) ? preferredPlatform : (app.platforms[0] ?? preferredPlatform);

/** Whether Apple publishes a download list for the app's price on `platform`. */
export const hasDownloadChart = (app: Pick<StoreApp, "price">, platform: StorePlatform): boolean =>
  getPriceLists(app).some((list) => isListPublished(platform, list));

/** As `resolvePlatform`, but a platform without a download chart is the result only when the app has no other. */
export const resolveTrackedPlatform = (
  app: Pick<StoreApp, "platforms" | "price">,
  preferredPlatform: StorePlatform,
): StorePlatform => {
  const platforms = app.platforms.filter((platform) => hasDownloadChart(app, platform));
  return resolvePlatform(platforms.length > 0 ? { platforms } : app, preferredPlatform);
};

/** Apple serves any size of an icon from the same path. */
export const resizeIconUrl = (iconUrl: string, pixelSize: number): string =>
  iconUrl.replace(/\/\d+x\d+bb\.(jpg|png)$/, `/${pixelSize}x${pixelSize}bb.$1`);

export const getAppStoreUrl = ({ id, country }: Pick<StoreApp, "id" | "country">): string =>
  `https://apps.apple.com/${country.toLowerCase()}/app/id${id}`;
