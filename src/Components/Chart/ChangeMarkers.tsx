import clamp from "lodash/clamp";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { Marker } from "../../Model/History/Markers";
import { PILL_RADIUS } from "../../Theme/Layout";
import { useTheme } from "../../Theme/ThemeContext";
import { PLOT_LABEL_HEIGHT, PlotLabel } from "./PlotLabel";
import type { PlotScale } from "./PlotScale";

const PILL_OFFSET = 6;
const PILL_HEIGHT = PLOT_LABEL_HEIGHT + 2;
const MAX_PILL_WIDTH = 120;
const CHARACTER_WIDTH = 6.5;

export const MARKER_LANE_HEIGHT = PILL_OFFSET + PILL_HEIGHT;

type Pill = Marker & { left: number; width: number };

/** Where two pills would overlap, the newer one stays. The selection box still names the other. */
const layOutPills = (markers: readonly Marker[], scale: PlotScale): Pill[] => {
  const pills: Pill[] = [];
  for (const marker of [...markers].reverse()) {
    const width = Math.min(marker.label.length * CHARACTER_WIDTH + 14, MAX_PILL_WIDTH);
    const left = clamp(scale.getX(marker.time) - width / 2, -PILL_OFFSET, scale.width + PILL_OFFSET - width);
    if (left + width < (pills.at(-1)?.left ?? Infinity)) pills.push({ ...marker, left, width });
  }
  return pills;
};

/** A dotted line at each version or price change, with its label under the plot. `markers` are oldest first. */
export const ChangeMarkers = ({ markers, scale }: { markers: readonly Marker[]; scale: PlotScale }) => {
  const theme = useTheme();
  const pillTop = scale.height + PILL_OFFSET;
  return (
    <>
      <Svg width={scale.width} height={pillTop} style={styles.lines}>
        {markers.map(({ time }) => (
          <Line
            key={time}
            x1={scale.getX(time)}
            x2={scale.getX(time)}
            y1={0}
            y2={pillTop}
            stroke={theme.secondaryText}
            strokeDasharray={[2, 4]}
          />
        ))}
      </Svg>
      {layOutPills(markers, scale).map(({ time, label, left, width }) => (
        <View key={time} style={[styles.pill, { top: pillTop, left, width, backgroundColor: theme.surfaceVariant }]}>
          <PlotLabel weight="semibold" style={styles.label}>
            {label}
          </PlotLabel>
        </View>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  lines: { position: "absolute" },
  pill: { position: "absolute", height: PILL_HEIGHT, borderRadius: PILL_RADIUS },
  label: { top: 1, left: 0, right: 0 },
});
