import memoize from "lodash/memoize";
import min from "lodash/min";
import uniqBy from "lodash/uniqBy";
import { selectChart } from "../../Database/Charts";
import { selectChartVersions } from "../../Database/ChartVersions";
import type { Database } from "../../Database/Database";
import { selectTrackedApps } from "../../Database/TrackedApps";
import { getChartKey, type ChartEntry, type ChartId } from "../../Model/Chart";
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

const selectLastVersions = (database: Database, chartId: ChartId, now: number) => {
  // A version after `now` was stored while the system clock was ahead, and is not the current list.
  const [current, previous] = selectChartVersions(database, chartId, { before: now + 1, limit: 2 });
  return { chartId, previous, current };
};

const selectKnownEntries = (database: Database, chartId: ChartId): ChartEntry[] => {
  const chart = selectChart(database, chartId);
  return chart ? [...chart.entries, ...chart.departedEntries] : [];
};

/** Compares the last two different lists of every tracked chart. Reads the database only. */
export const getTopMovers = (
  { database, clock }: AppContext,
  { platform = null, limit = DEFAULT_MOVER_LIMIT }: TopMoversOptions = {},
): TopMovers => {
  const trackedApps = selectTrackedApps(database);
  const chartIds = uniqBy(trackedApps.flatMap(listTrackedChartIds), getChartKey).filter(
    (chartId) => platform === null || chartId.platform === platform,
  );
  const lastVersions = chartIds.map((chartId) => selectLastVersions(database, chartId, clock.getNow()));
  const comparisons = lastVersions.flatMap(({ chartId, previous, current }) =>
    current && isValidBaseline(previous) ? { chartId, previous, current } : [],
  );

  // Versions hold only ids. The much larger entries are read once per chart, and only for the returned moves.
  const getEntries = memoize((chartId: ChartId) => selectKnownEntries(database, chartId), getChartKey);
  const createMovers = (moves: ChartMove[]): Mover[] =>
    moves.flatMap((move) => {
      const entry = getEntries(move.chartId).find(({ appId }) => appId === move.appId);
      const isTracked = trackedApps.some(({ id }) => id === move.appId);
      return entry ? { ...move, name: entry.name, iconUrl: entry.iconUrl, isTracked } : [];
    });

  const { rising, falling } = findTopMoves(comparisons, limit);
  return {
    rising: createMovers(rising),
    falling: createMovers(falling),
    chartCount: chartIds.length,
    comparedChartCount: comparisons.length,
    oldestListTakenAt: min(lastVersions.flatMap(({ current }) => current?.takenAt ?? [])) ?? null,
  };
};
