import type { Snapshot } from "../Snapshot";
import type { StoreApp } from "../StoreApp";

/** One app's history in one chart. */
export type RankLine = {
  app: Pick<StoreApp, "id" | "name" | "iconUrl">;
  /** 0 to 4: the index of the series colour. */
  colorIndex: number;
  /** Oldest first. */
  snapshots: readonly Snapshot[];
};

/** Positions 1 to 4 take, in order, the four series colours that the owner does not wear. */
export const getCompetitorColorIndex = (ownerColorIndex: number, position: number): number =>
  position <= ownerColorIndex ? position - 1 : position;
