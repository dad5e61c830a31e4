import clamp from "lodash/clamp";
import sortedIndex from "lodash/sortedIndex";
import { StyleSheet, View } from "react-native";
import type { Marker } from "../../Model/History/Markers";
import type { RankPlot } from "../../Model/History/RankPlot";
import { describeSelection, findNearestTime } from "../../Model/History/Selection";
import { ChangeMarkers, MARKER_ROW_HEIGHT } from "./ChangeMarkers";
import { PLOT_LABEL_HEIGHT } from "./PlotLabel";
import { PlotNote } from "./PlotNote";
import { createPlotScale, type PlotSize } from "./PlotScale";
import { RANK_LABEL_WIDTH, RankAxes } from "./RankAxes";
import { Crosshair, EndDots } from "./RankDots";
import { RankLines } from "./RankLines";
import { ScrubArea } from "./ScrubArea";

export const PLOT_INSETS = {
  top: PLOT_LABEL_HEIGHT / 2,
  right: 10,
  bottom: PLOT_LABEL_HEIGHT + 8,
  left: RANK_LABEL_WIDTH + 2,
};

export type SelectionProps = {
  selectedAt: number | null;
  onSelect(time: number | null): void;
  /** Dims the other lines. */
  highlightedAppId?: string | null;
};

type PlotViewProps = SelectionProps & { plot: RankPlot; markers: Marker[]; label: string; size: PlotSize };

/** The layers of a rank chart. A tap on the selected point clears the selection. */
export const PlotView = ({
  plot,
  markers,
  label,
  size,
  selectedAt,
  onSelect,
  highlightedAppId = null,
}: PlotViewProps) => {
  const markerRowHeight = markers.length > 0 ? MARKER_ROW_HEIGHT : 0;
  const plotSize = {
    width: size.width - PLOT_INSETS.left - PLOT_INSETS.right,
    height: size.height - PLOT_INSETS.top - PLOT_INSETS.bottom - markerRowHeight,
  };
  const scale = createPlotScale(plot, plotSize);
  const dottedLines = plot.lines.filter(({ app }) => highlightedAppId === null || app.id === highlightedAppId);
  const times = plot.selectableTimes;

  const findTimeAt = (x: number) => findNearestTime(times, scale.getTime(x - PLOT_INSETS.left));
  const stepSelection = (direction: number) => {
    const index = selectedAt === null ? times.length - 1 : sortedIndex(times, selectedAt) + direction;
    onSelect(times[clamp(index, 0, times.length - 1)] ?? null);
  };

  return (
    <ScrubArea
      label={label}
      valueText={selectedAt === null ? undefined : describeSelection(plot.lines, selectedAt)}
      onScrub={(x) => onSelect(findTimeAt(x))}
      onTap={(x) => onSelect(findTimeAt(x) === selectedAt ? null : findTimeAt(x))}
      onStep={stepSelection}
      style={size}
    >
      <View style={[styles.plot, plotSize]}>
        <RankAxes plot={plot} scale={scale} timeLabelTop={size.height - PLOT_INSETS.top - PLOT_LABEL_HEIGHT} />
        <ChangeMarkers markers={markers} scale={scale} />
        <RankLines plot={plot} size={plotSize} highlightedAppId={highlightedAppId} />
        <EndDots lines={dottedLines} scale={scale} />
        {selectedAt !== null && <Crosshair lines={dottedLines} scale={scale} selectedAt={selectedAt} />}
        <PlotNote plot={plot} scale={scale} />
      </View>
    </ScrubArea>
  );
};

const styles = StyleSheet.create({
  plot: { position: "absolute", top: PLOT_INSETS.top, left: PLOT_INSETS.left, pointerEvents: "none" },
});
