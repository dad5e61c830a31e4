import { getCategoryName } from "../Category";
import type { ChartId } from "../Chart";
import { PLATFORM_NAMES } from "../Platform";
import type { Snapshot } from "../Snapshot";
import { getAppCategoryIds, getPriceLists, type StoreApp } from "../StoreApp";

/** One app's history in one chart. */
export type RankLine = {
  app: Pick<StoreApp, "id" | "name" | "iconUrl">;
  /** 0 to 4: the index of the series colour. */
  colorIndex: number;
  /** Oldest first. */
  snapshots: readonly Snapshot[];
  /** Set when the app's current listing keeps it out of the chart. */
  exclusionReason?: string;
};

/** Why `app` cannot rank in the chart, so that its "100+" there does not read as a poor rank. */
export const getExclusionReason = (app: StoreApp, { platform, list, categoryId }: ChartId): string | undefined => {
  if (!app.platforms.includes(platform)) return `Not on ${PLATFORM_NAMES[platform]}`;
  if (list !== "grossing" && !getPriceLists(app).includes(list)) return list === "free" ? "Paid app" : "Free app";
  if (!getAppCategoryIds(app, platform, list).includes(categoryId)) return `In ${getCategoryName(app.categoryId)}`;
  return undefined;
};

/** Positions 1 to 4 take, in order, the four series colours other than the owner's. */
export const getCompetitorColorIndex = (ownerColorIndex: number, position: number): number =>
  position <= ownerColorIndex ? position - 1 : position;
