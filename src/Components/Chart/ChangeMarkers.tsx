import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { Marker } from "../../Model/History/Markers";
import { PILL_RADIUS } from "../../Theme/Layout";
import { useTheme } from "../../Theme/ThemeContext";
import { PLOT_LABEL_HEIGHT, PlotLabel } from "./PlotLabel";
import type { PlotScale } from "./PlotScale";
import { RANK_LABEL_WIDTH } from "./RankAxes";

const PILL_OFFSET = 6;
const PILL_GAP = 2;
const PILL_HEIGHT = PLOT_LABEL_HEIGHT + 2;
const MAX_PILL_WIDTH = 120;
const CHARACTER_WIDTH = 6.5;

/** The height that the pills add between the plot and the time labels. */
export const MARKER_ROW_HEIGHT = PILL_HEIGHT + PILL_GAP;

type Pill = Marker & { left: number; width: number };

/** Where two pills would overlap, the older one moves left, and is dropped once it would leave its line. */
const layOutPills = (markers: readonly Marker[], scale: PlotScale): Pill[] => {
  const pills: Pill[] = [];
  for (const marker of [...markers].reverse()) {
    const width = Math.min(marker.label.length * CHARACTER_WIDTH + 14, MAX_PILL_WIDTH);
    const x = scale.getX(marker.time);
    const maxRight = (pills.at(-1)?.left ?? scale.width + PILL_OFFSET + PILL_GAP) - PILL_GAP;
    const left = Math.min(x - width / 2, maxRight - width);
    if (x <= left + width && left >= -RANK_LABEL_WIDTH) pills.push({ ...marker, left, width });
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
