import { selectSampledSnapshots } from "../../Database/Snapshots";
import { getChartDepth } from "../../Model/Rank";
import type { SharedRank } from "../../Model/ShareCard";
import type { Snapshot } from "../../Model/Snapshot";
import { DAY_MS } from "../../Model/Time";
import type { AppContext } from "../AppContext";

const TREND_DURATION_MS = 30 * DAY_MS;
const TREND_SAMPLE_COUNT = 45;

/**
 * The stored history of the 30 days before `rankedAt`, ending with the shared rank, which a scan does not store.
 * Empty when there is no earlier snapshot.
 */
export const getCardTrend = ({ database }: AppContext, { app, chartId, rank, rankedAt }: SharedRank): Snapshot[] => {
  const history = selectSampledSnapshots(
    database,
    { appId: app.id, chartId },
    { from: rankedAt - TREND_DURATION_MS, to: rankedAt - 1, sampleCount: TREND_SAMPLE_COUNT },
  );
  return history.length === 0 ? [] : [...history, { takenAt: rankedAt, rank, depth: getChartDepth(rank) }];
};
