/** An app's position in a chart that loaded. `rank` is null when the app is absent from the top `depth`. */
export type ChartPosition = { rank: number | null; depth: number };

export type RankChange =
  /** `delta` is positive when rising and 0 when unchanged. */
  { kind: "moved"; delta: number } | { kind: "entered" } | { kind: "left" } | { kind: "unranked" };

export const DEFAULT_CHART_DEPTH = 100;
export const MAX_CHART_DEPTH = 200;

/** Apple sends at most 100 entries for `limit=200`, so a chart counts as 200 deep only when it has more. */
export const getChartDepth = (entryCount: number): number =>
  entryCount > DEFAULT_CHART_DEPTH ? MAX_CHART_DEPTH : DEFAULT_CHART_DEPTH;

export const findPosition = (appIds: readonly string[], appId: string): ChartPosition => {
  const index = appIds.indexOf(appId);
  return { rank: index === -1 ? null : index + 1, depth: getChartDepth(appIds.length) };
};

/** The rank for arithmetic and ordering: unranked counts as `depth + 1`. */
export const getEffectiveRank = ({ rank, depth }: ChartPosition): number => rank ?? depth + 1;

/** "#8", or "100+" when unranked. */
export const formatPosition = ({ rank, depth }: ChartPosition): string => (rank === null ? `${depth}+` : `#${rank}`);

export const getRankChange = (previous: ChartPosition, current: ChartPosition): RankChange => {
  if (previous.rank === null) return { kind: current.rank === null ? "unranked" : "entered" };
  if (current.rank === null) return { kind: "left" };
  return { kind: "moved", delta: previous.rank - current.rank };
};

/** The change in words, for screen readers. */
export const describeRankChange = (change: RankChange): string => {
  if (change.kind === "entered") return "new in the chart";
  if (change.kind === "left") return "out of the chart";
  if (change.kind === "unranked") return "not in the chart";
  if (change.delta === 0) return "unchanged";
  return `${change.delta > 0 ? "up" : "down"} ${Math.abs(change.delta)}`;
};
