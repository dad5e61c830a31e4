import { StyleSheet, View } from "react-native";
import type { RankLine } from "../../Model/History/RankLine";
import type { RankPlot } from "../../Model/History/RankPlot";
import { findSnapshotAt } from "../../Model/History/Selection";
import { PILL_RADIUS } from "../../Theme/Layout";
import { applyOpacity, getSeriesColor } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";
import type { PlotScale } from "./PlotScale";
import { DIMMED_OPACITY } from "./RankLines";

type DotProps = { x: number; y: number; size: number; line: RankLine; highlightedAppId: string | null };

const Dot = ({ x, y, size, line, highlightedAppId }: DotProps) => {
  const theme = useTheme();
  const isDimmed = highlightedAppId !== null && highlightedAppId !== line.app.id;
  const backgroundColor = applyOpacity(getSeriesColor(theme, line.colorIndex), isDimmed ? DIMMED_OPACITY : 1);
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return <View style={[styles.dot, frame, { backgroundColor, borderColor: theme.surface }]} />;
};

type DotLayerProps = { plot: RankPlot; scale: PlotScale; highlightedAppId: string | null };

/** A dot at the end of each line, and on each snapshot that has no neighbour to connect to. */
export const EndDots = ({ plot, scale, highlightedAppId }: DotLayerProps) =>
  [...plot.lines].reverse().flatMap((line) =>
    line.segments.map((segment, index) => {
      const snapshot = segment.at(-1);
      const isLastSegment = index === line.segments.length - 1;
      if (!snapshot || (segment.length > 1 && !isLastSegment)) return null;
      return (
        <Dot
          key={`${line.app.id}|${index}`}
          x={scale.getX(snapshot.takenAt)}
          y={scale.getY(snapshot.rank)}
          size={isLastSegment && plot.lines.length === 1 ? 12 : 9}
          line={line}
          highlightedAppId={highlightedAppId}
        />
      );
    }),
  );

/** A vertical line at `selectedAt`, with a dot on each line that has data there. */
export const Crosshair = ({ plot, scale, highlightedAppId, selectedAt }: DotLayerProps & { selectedAt: number }) => {
  const x = scale.getX(selectedAt);
  return (
    <>
      <View style={[styles.crosshair, { left: x - 0.5, backgroundColor: useTheme().secondaryText }]} />
      {[...plot.lines].reverse().map((line) => {
        const selected = findSnapshotAt(line.snapshots, selectedAt);
        return (
          selected && (
            <Dot
              key={line.app.id}
              x={x}
              y={scale.getY(selected.snapshot.rank)}
              size={14}
              line={line}
              highlightedAppId={highlightedAppId}
            />
          )
        );
      })}
    </>
  );
};

const styles = StyleSheet.create({
  dot: { position: "absolute", borderWidth: 2, borderRadius: PILL_RADIUS },
  crosshair: { position: "absolute", top: 0, bottom: 0, width: 1 },
});
