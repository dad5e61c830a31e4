import { selectSnapshots } from "../../Database/Snapshots";
import { reduceSegment } from "../../Model/History/Segments";
import { getChartDepth } from "../../Model/Rank";
import type { SharedRank } from "../../Model/ShareCard";
import type { Snapshot } from "../../Model/Snapshot";
import { DAY_MS } from "../../Model/Time";
import type { AppContext } from "../AppContext";

const TREND_DURATION_MS = 30 * DAY_MS;

/**
 * The stored history of the 30 days before `rankedAt`, ending with the shared rank, which a scan does not store.
 * Empty when there is no earlier snapshot.
 */
export const getCardTrend = ({ database }: AppContext, { app, chartId, rank, rankedAt }: SharedRank): Snapshot[] => {
  const range = { from: rankedAt - TREND_DURATION_MS, to: rankedAt - 1 };
  const history = selectSnapshots(database, { appId: app.id, chartId }, range);
  if (history.length === 0) return [];
  return reduceSegment([...history, { takenAt: rankedAt, rank, depth: getChartDepth(rank) }], DAY_MS);
};
