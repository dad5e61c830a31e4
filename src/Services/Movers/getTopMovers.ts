import max from "lodash/max";
import min from "lodash/min";
import uniqBy from "lodash/uniqBy";
import { selectChartEntry, selectLastVersions } from "../../Database/ChartComparisons";
import { selectTrackedApps } from "../../Database/TrackedApps";
import { getChartKey } from "../../Model/Chart";
import { isValidBaseline } from "../../Model/DailyChart";
import type { StorePlatform } from "../../Model/Platform";
import { findTopMoves, type ChartMove, type Mover, type TopMovers } from "../../Model/TopMovers";
import { listTrackedChartIds } from "../../Model/TrackedApp";
import type { AppContext } from "../AppContext";

const DEFAULT_MOVER_LIMIT = 25;

type TopMoversOptions = {
  /** Null selects all platforms. */
  platform?: StorePlatform | null;
  /** The maximum number of rows in each direction. */
  limit?: number;
};

/** Compares the last two different lists of every tracked chart. Reads the database only. */
export const getTopMovers = (
  { database }: AppContext,
  { platform = null, limit = DEFAULT_MOVER_LIMIT }: TopMoversOptions = {},
): TopMovers => {
  const trackedApps = selectTrackedApps(database);
  const chartIds = uniqBy(trackedApps.flatMap(listTrackedChartIds), getChartKey).filter(
    (chartId) => platform === null || chartId.platform === platform,
  );
  const lastVersions = selectLastVersions(database, chartIds);
  const comparisons = lastVersions.flatMap(({ chartId, previous, current }) =>
    isValidBaseline(previous) ? { chartId, previous, current } : [],
  );

  // Versions hold only ids, so the name and icon are read separately, and only for the returned moves.
  const createMovers = (moves: ChartMove[]): Mover[] =>
    moves.flatMap((move) => {
      const entry = selectChartEntry(database, move.chartId, move.appId, move.to.rank);
      const isTracked = trackedApps.some(({ id }) => id === move.appId);
      return entry ? { ...move, name: entry.name, iconUrl: entry.iconUrl, isTracked } : [];
    });

  const { rising, falling } = findTopMoves(comparisons, limit);
  return {
    rising: createMovers(rising),
    falling: createMovers(falling),
    chartCount: chartIds.length,
    comparedChartCount: comparisons.length,
    oldestListTakenAt: min(lastVersions.map(({ current }) => current.takenAt)) ?? null,
    lastFetchedAt: max(lastVersions.map(({ fetchedAt }) => fetchedAt)) ?? null,
  };
};
