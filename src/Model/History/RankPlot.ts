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

const listGaps = (times: readonly number[], endTime: number): TimeSpan[] =>
  times
    .map((from, index) => ({ from, to: times[index + 1] ?? endTime }))
    .filter(({ from, to }) => to - from > MAX_SNAPSHOT_INTERVAL_MS);

const listTimes = (snapshots: readonly Snapshot[]): number[] =>
  sortedUniq(sortBy(snapshots.map(({ takenAt }) => takenAt)));

/** Fits `lines` into `width` points, from their first snapshot to `now`. */
export const buildRankPlot = (lines: readonly RankLine[], now: number, width: number): RankPlot => {
  const snapshots = lines.flatMap((line) => line.snapshots);
  const times = listTimes(snapshots);
  const span = { from: times[0] ?? now, to: Math.max(times.at(-1) ?? now, now) };
  const timeAxis = fitTimeAxis(span, width / MIN_TIME_TICK_DISTANCE);
  const bucketMs = ((timeAxis.to - timeAxis.from) * BUCKET_WIDTH) / width;
  const reducedLines = lines.map((line) => ({
    ...line,
    segments: splitAtGaps(line.snapshots).map((segment) => reduceSegment(segment, bucketMs)),
  }));
  return {
    rankAxis: fitRankAxis(snapshots),
    timeAxis,
    lines: reducedLines,
    gaps: listGaps(times, timeAxis.to),
    selectableTimes: listTimes(reducedLines.flatMap(({ segments }) => segments.flat())),
  };
};
