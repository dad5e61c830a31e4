import partition from "lodash/partition";
import type { ChartEntry, ChartId, ChartVersion } from "./Chart";
import { getChartDepth, getEffectiveRank, type ChartPosition } from "./Rank";
import { formatTimestamp, HOUR_MS } from "./Time";

const PUBLICATION_INTERVAL_HOURS = 3;

export const MOVE_DIRECTIONS = ["rising", "falling"] as const;
export type MoveDirection = (typeof MOVE_DIRECTIONS)[number];

/** The last two different lists of a chart. */
export type ChartComparison = { chartId: ChartId; previous: ChartVersion; current: ChartVersion };

export type ChartMove = {
  appId: string;
  chartId: ChartId;
  from: ChartPosition;
  to: ChartPosition;
  /** Positive when rising. An entry or an exit counts from `depth + 1`, so its `delta` is for ordering, not display. */
  delta: number;
  fromTakenAt: number;
  toTakenAt: number;
};

export type Mover = ChartMove & Pick<ChartEntry, "name" | "iconUrl"> & { isTracked: boolean };

export type TopMovers = Record<MoveDirection, Mover[]> & {
  /** The number of tracked charts. */
  chartCount: number;
  /** The number of tracked charts that have two lists to compare. */
  comparedChartCount: number;
  /** When the oldest current list of a tracked chart was first fetched, or null when none is stored. */
  oldestListTakenAt: number | null;
  /** The newest fetch of a tracked chart, or null when none is stored. */
  lastFetchedAt: number | null;
};

const createMove = (
  { chartId, previous, current }: ChartComparison,
  appId: string,
  fromRank: number | null,
  toRank: number | null,
): ChartMove => {
  const from = { rank: fromRank, depth: getChartDepth(previous.appIds.length) };
  const to = { rank: toRank, depth: getChartDepth(current.appIds.length) };
  const delta = getEffectiveRank(from) - getEffectiveRank(to);
  return { appId, chartId, from, to, delta, fromTakenAt: previous.takenAt, toTakenAt: current.takenAt };
};

/** When the depth changes between two lists, an entry or an exit below the smaller depth has no known direction. */
const hasKnownDirection = ({ from, to, delta }: ChartMove): boolean => {
  if (from.rank === null) return delta > 0;
  if (to.rank === null) return delta < 0;
  return delta !== 0;
};

/** An id that a feed repeats keeps its first rank, as in `findPosition`. */
const getRanksByAppId = ({ appIds }: ChartVersion): Map<string, number> => {
  const ranks = new Map<string, number>();
  appIds.forEach((appId, index) => {
    if (!ranks.has(appId)) ranks.set(appId, index + 1);
  });
  return ranks;
};

const listMoves = (comparison: ChartComparison): ChartMove[] => {
  const previousRanks = getRanksByAppId(comparison.previous);
  const currentRanks = getRanksByAppId(comparison.current);
  const moves: ChartMove[] = [];
  currentRanks.forEach((rank, appId) => {
    moves.push(createMove(comparison, appId, previousRanks.get(appId) ?? null, rank));
  });
  previousRanks.forEach((rank, appId) => {
    if (!currentRanks.has(appId)) moves.push(createMove(comparison, appId, rank, null));
  });
  return moves.filter(hasKnownDirection);
};

const getDistance = (move: ChartMove): number => Math.abs(move.delta);

const getBestRank = ({ from, to }: ChartMove): number => Math.min(getEffectiveRank(from), getEffectiveRank(to));

/** Negative when `first` is listed before `second`: the longer move, then the one nearer the top of its chart. */
const compareMoves = (first: ChartMove, second: ChartMove): number =>
  getDistance(second) - getDistance(first) || getBestRank(first) - getBestRank(second);

/** Sorts only the moves that are long enough to be listed, which are a few of thousands. */
const takeLargestMoves = (moves: ChartMove[], limit: number): ChartMove[] => {
  const minDistance = Uint16Array.from(moves.map(getDistance)).sort().at(-limit) ?? 0;
  return moves
    .filter((move) => getDistance(move) >= minDistance)
    .sort(compareMoves)
    .slice(0, limit);
};

/** The largest move of each app over all `comparisons`, largest first, with at most `limit` in each direction. */
export const findTopMoves = (
  comparisons: readonly ChartComparison[],
  limit: number,
): Record<MoveDirection, ChartMove[]> => {
  const largestMoves = new Map<string, ChartMove>();
  for (const comparison of comparisons) {
    for (const move of listMoves(comparison)) {
      const largestMove = largestMoves.get(move.appId);
      if (!largestMove || compareMoves(move, largestMove) < 0) largestMoves.set(move.appId, move);
    }
  }
  const [risingMoves, fallingMoves] = partition([...largestMoves.values()], (move) => move.delta > 0);
  return { rising: takeLargestMoves(risingMoves, limit), falling: takeLargestMoves(fallingMoves, limit) };
};

/** Tells the user when a second list is expected: after Apple's next publication and the refresh that fetches it. */
export const describeFirstComparison = (listTakenAt: number | null, refreshHours: number, now: number): string => {
  const publicationNotice = `Apple updates its charts about every ${PUBLICATION_INTERVAL_HOURS} hours.`;
  if (listTakenAt === null) return `${publicationNotice} Movers appear once your charts have loaded and then changed.`;
  const expectedAt = listTakenAt + Math.max(PUBLICATION_INTERVAL_HOURS, refreshHours) * HOUR_MS;
  return expectedAt > now
    ? `${publicationNotice} Expect the first movers around ${formatTimestamp(expectedAt, now)}.`
    : `${publicationNotice} Movers appear with the next refresh that finds a change.`;
};
