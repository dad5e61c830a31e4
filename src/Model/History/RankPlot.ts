import sortBy from "lodash/sortBy";
import sortedUniq from "lodash/sortedUniq";
import type { Snapshot } from "../Snapshot";
import { fitRankAxis, type RankAxis } from "./RankAxis";
import type { RankLine } from "./RankLine";
import { MAX_SNAPSHOT_INTERVAL_MS, reduceSegment, splitAtGaps } from "./Segments";
import { fitTimeAxis, type TimeAxis, type TimeSpan } from "./TimeAxis";

/** In points. A bucket keeps two snapshots, which a narrower one could not show apart. */
export const BUCKET_WIDTH = 6;
const MIN_TIME_TICK_DISTANCE = 66;

/** What a rank chart draws, in ranks and timestamps. */
export type RankPlot = {
  rankAxis: RankAxis;
  timeAxis: TimeAxis;
  /** Each line with its connected runs of snapshots, reduced to the width. */
  lines: (RankLine & { segments: Snapshot[][] })[];
  /** The spans in which no line has data. */
  gaps: TimeSpan[];
  /** The times of the drawn snapshots, ascending. */
  selectableTimes: number[];
};

/** The span from the first of `snapshots` to the last, as a list that is empty when `snapshots` is. */
const listSpans = (snapshots: readonly Snapshot[]): TimeSpan[] => {
  const [first, last] = [snapshots[0], snapshots.at(-1)];
  return first && last ? [{ from: first.takenAt, to: last.takenAt }] : [];
};

const listGaps = (segments: readonly Snapshot[][], { to: endTime }: TimeSpan): TimeSpan[] => {
  const gaps: TimeSpan[] = [];
  let coveredUntil: number | undefined;
  for (const { from, to } of [...sortBy(segments.flatMap(listSpans), "from"), { from: endTime, to: endTime }]) {
    coveredUntil ??= from;
    if (from - coveredUntil > MAX_SNAPSHOT_INTERVAL_MS) gaps.push({ from: coveredUntil, to: from });
    coveredUntil = Math.max(coveredUntil, to);
  }
  return gaps;
};

/** Fits `lines` into `width` points, from their first snapshot to `now`. */
export const buildRankPlot = (lines: readonly RankLine[], now: number, width: number): RankPlot => {
  const spans = lines.flatMap(({ snapshots }) => listSpans(snapshots));
  const timeAxis = fitTimeAxis(
    { from: Math.min(now, ...spans.map(({ from }) => from)), to: Math.max(now, ...spans.map(({ to }) => to)) },
    width / MIN_TIME_TICK_DISTANCE,
  );
  const bucketMs = ((timeAxis.to - timeAxis.from) * BUCKET_WIDTH) / width;
  const reducedLines = lines.map((line) => ({
    ...line,
    segments: splitAtGaps(line.snapshots).map((segment) => reduceSegment(segment, bucketMs)),
  }));
  const segments = reducedLines.flatMap((line) => line.segments);
  const drawnSnapshots = segments.flat();
  return {
    rankAxis: fitRankAxis(drawnSnapshots),
    timeAxis,
    lines: reducedLines,
    gaps: listGaps(segments, timeAxis),
    selectableTimes: sortedUniq(sortBy(drawnSnapshots.map(({ takenAt }) => takenAt))),
  };
};
