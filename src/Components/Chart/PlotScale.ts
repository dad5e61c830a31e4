import type { RankPlot } from "../../Model/History/RankPlot";

export type PlotSize = { width: number; height: number };

/** Converts between ranks and times, and points from the top left corner of the plot area. */
export type PlotScale = PlotSize & {
  getX(time: number): number;
  /** A null `rank` is on the bottom edge. */
  getY(rank: number | null): number;
  getTime(x: number): number;
};

export const createPlotScale = ({ rankAxis, timeAxis }: RankPlot, { width, height }: PlotSize): PlotScale => {
  const { topRank, bottomRank } = rankAxis;
  const durationMs = timeAxis.to - timeAxis.from;
  return {
    width,
    height,
    getX: (time) => ((time - timeAxis.from) / durationMs) * width,
    getY: (rank) => (((rank ?? bottomRank) - topRank) / (bottomRank - topRank)) * height,
    getTime: (x) => timeAxis.from + (x / width) * durationMs,
  };
};
