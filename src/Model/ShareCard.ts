import { getCategoryName, OVERALL_CATEGORY_ID } from "./Category";
import type { ChartId } from "./Chart";
import type { StoreApp } from "./StoreApp";

/** In pixels. */
export const CARD_IMAGE_SIZE = { width: 1080, height: 1350 };

export const CARD_ASPECT_RATIO = CARD_IMAGE_SIZE.width / CARD_IMAGE_SIZE.height;

/** The rank that a card shows, as it was at `rankedAt`. */
export type SharedRank = {
  app: Pick<StoreApp, "id" | "name" | "seller" | "iconUrl">;
  chartId: ChartId;
  rank: number;
  rankedAt: number;
};

/** The line under the rank: "in Weather", or "Overall". */
export const formatRankScope = (categoryId: number): string =>
  categoryId === OVERALL_CATEGORY_ID ? getCategoryName(categoryId) : `in ${getCategoryName(categoryId)}`;
