import type { AppChange } from "../../Model/AppChange";
import { describeHistory } from "../../Model/History/HistoryRange";
import { listMarkers } from "../../Model/History/Markers";
import type { RankLine } from "../../Model/History/RankLine";
import { buildRankPlot } from "../../Model/History/RankPlot";
import { PLOT_INSETS, PlotView, type SelectionProps } from "./PlotView";
import { useChartSize } from "./useChartSize";

type RankChartProps = SelectionProps & {
  /** The first is the user's own app. At least one has a snapshot. */
  lines: readonly RankLine[];
  /** Marked where they fall on the time axis. */
  changes: readonly AppChange[];
  /** The end of the time axis. */
  now: number;
};

/** The rank history of one app or several, for a `Card`. Scrubbing does not rebuild the plot. */
export const RankChart = ({ lines, changes, now, ...selectionProps }: RankChartProps) => {
  const size = useChartSize();
  const plot = buildRankPlot(lines, now, size.width - PLOT_INSETS.left - PLOT_INSETS.right);
  const markers = listMarkers(changes, plot.timeAxis);
  const summary = lines.map(({ app, snapshots }) => describeHistory(app.name, snapshots)).join(" ");
  return <PlotView {...selectionProps} plot={plot} markers={markers} label={`Rank history. ${summary}`} size={size} />;
};
