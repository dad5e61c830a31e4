import max from "lodash/max";
import min from "lodash/min";
import range from "lodash/range";
import { DEFAULT_CHART_DEPTH, formatPosition, type ChartPosition } from "../Rank";

export const TOP_BAND_RANK = 10;

const TICK_STEPS = [5, 10, 25];
const MAX_TICK_STEP = 50;
const MAX_EDGE_STEP = 10;
const MAX_INTERVAL_COUNT = 5;
/** Ranks of headroom around the data, so that a flat line or a move of one rank does not fill the height. */
const RANK_PADDING = 2;
/** The least distance between two labels, as a fraction of the axis. */
const MIN_TICK_DISTANCE = 0.085;

export type RankAxis = {
  topRank: number;
  /** Unranked positions are drawn at this value. */
  bottomRank: number;
  hasUnranked: boolean;
  /** Top to bottom. Both edges always have one. */
  ticks: { rank: number; label: string }[];
};

/** The multiples of `step` between the edges and the edge of the Top 10 band, except those whose labels would collide. */
const listInnerTicks = (topRank: number, bottomRank: number, step: number): number[] => {
  const minDistance = MIN_TICK_DISTANCE * (bottomRank - topRank);
  const ranks = [topRank, bottomRank];
  for (const candidate of [TOP_BAND_RANK, ...range(step, bottomRank, step)]) {
    const isInside = candidate > topRank && candidate < bottomRank;
    if (isInside && ranks.every((rank) => Math.abs(rank - candidate) >= minDistance)) ranks.push(candidate);
  }
  return ranks.slice(2).sort((first, second) => first - second);
};

/** An axis from a round rank at or above the best of `positions` to one at or below the worst. */
export const fitRankAxis = (positions: readonly ChartPosition[]): RankAxis => {
  const ranks = positions.flatMap(({ rank }) => rank ?? []);
  // The shallowest depth is true of every unranked position: beyond 200 is also beyond 100.
  const unrankedDepth = min(positions.filter(({ rank }) => rank === null).map(({ depth }) => depth));
  const chartDepth = max(positions.map(({ depth }) => depth)) ?? DEFAULT_CHART_DEPTH;
  const paddedBest = Math.max((min(ranks) ?? 1) - RANK_PADDING, 0);
  const paddedWorst = Math.min(Math.max((max(ranks) ?? 1) + RANK_PADDING, unrankedDepth ?? 0), chartDepth);

  const step = TICK_STEPS.find((size) => paddedWorst - paddedBest <= size * MAX_INTERVAL_COUNT) ?? MAX_TICK_STEP;
  const edgeStep = Math.min(step, MAX_EDGE_STEP);
  const topRank = Math.max(Math.floor(paddedBest / edgeStep) * edgeStep, 1);
  const roundedWorst = Math.max(Math.ceil(paddedWorst / edgeStep) * edgeStep, TOP_BAND_RANK);
  const hasUnranked = unrankedDepth !== undefined;
  const bottomRank = hasUnranked ? roundedWorst + 1 : roundedWorst;

  const createTick = (rank: number) => ({ rank, label: formatPosition({ rank, depth: chartDepth }) });
  const bottomTick = hasUnranked
    ? { rank: bottomRank, label: formatPosition({ rank: null, depth: unrankedDepth }) }
    : createTick(bottomRank);
  const ticks = [...[topRank, ...listInnerTicks(topRank, bottomRank, step)].map(createTick), bottomTick];
  return { topRank, bottomRank, hasUnranked, ticks };
};
