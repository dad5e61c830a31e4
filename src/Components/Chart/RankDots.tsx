import { StyleSheet, View } from "react-native";
import type { RankPlot } from "../../Model/History/RankPlot";
import { findSnapshotAt } from "../../Model/History/Selection";
import { PILL_RADIUS } from "../../Theme/Layout";
import { getSeriesColor } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";
import type { PlotScale } from "./PlotScale";

type DotProps = { x: number; y: number; size: number; colorIndex: number };

const Dot = ({ x, y, size, colorIndex }: DotProps) => {
  const theme = useTheme();
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  const colors = { backgroundColor: getSeriesColor(theme, colorIndex), borderColor: theme.surface };
  return <View testID="rank-dot" style={[styles.dot, frame, colors]} />;
};

type DotLayerProps = { lines: RankPlot["lines"]; scale: PlotScale };

/** A dot at the end of each line, and on each snapshot that has no neighbour to connect to. */
export const EndDots = ({ lines, scale }: DotLayerProps) =>
  [...lines].reverse().flatMap(({ app, colorIndex, segments }) =>
    segments.map((segment, index) => {
      const snapshot = segment.at(-1);
      const isLastSegment = index === segments.length - 1;
      if (!snapshot || (segment.length > 1 && !isLastSegment)) return null;
      return (
        <Dot
          key={`${app.id}|${index}`}
          x={scale.getX(snapshot.takenAt)}
          y={scale.getY(snapshot.rank)}
          size={isLastSegment && lines.length === 1 ? 12 : 10}
          colorIndex={colorIndex}
        />
      );
    }),
  );

/** A vertical line at `selectedAt`, with a dot on each line that has data there. */
export const Crosshair = ({ lines, scale, selectedAt }: DotLayerProps & { selectedAt: number }) => {
  const x = scale.getX(selectedAt);
  return (
    <>
      <View style={[styles.crosshair, { left: x - 0.5, backgroundColor: useTheme().secondaryText }]} />
      {[...lines].reverse().map(({ app, colorIndex, snapshots }) => {
        const snapshot = findSnapshotAt(snapshots, selectedAt)?.snapshot;
        return snapshot && <Dot key={app.id} x={x} y={scale.getY(snapshot.rank)} size={14} colorIndex={colorIndex} />;
      })}
    </>
  );
};

const styles = StyleSheet.create({
  dot: { position: "absolute", borderWidth: 2, borderRadius: PILL_RADIUS },
  crosshair: { position: "absolute", top: 0, bottom: 0, width: 1 },
});
