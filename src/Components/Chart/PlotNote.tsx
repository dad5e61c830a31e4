import { StyleSheet, View } from "react-native";
import type { RankPlot } from "../../Model/History/RankPlot";
import { useTheme } from "../../Theme/ThemeContext";
import { AppText } from "../AppText";
import type { PlotScale } from "./PlotScale";

/** Explains a plot that is almost empty: one snapshot, or none that is ranked. */
export const PlotNote = ({ plot, scale }: { plot: RankPlot; scale: PlotScale }) => {
  const theme = useTheme();
  const snapshots = plot.lines.flatMap(({ segments }) => segments.flat());
  const [first] = snapshots;
  const isNeverRanked = snapshots.every(({ rank }) => rank === null);
  if (!first || (!isNeverRanked && plot.selectableTimes.length > 1)) return null;

  const [title, message] = isNeverRanked
    ? [`Not in the top ${first.depth}`, "Apple publishes no rank below that."]
    : ["One rank in this range", "The line grows as the chart changes."];
  const alignment = scale.getY(first.rank) < scale.height / 2 ? "flex-end" : "flex-start";
  return (
    <View style={[styles.frame, { justifyContent: isNeverRanked ? "center" : alignment }]}>
      <View style={[styles.note, { backgroundColor: theme.surface, borderColor: theme.divider }]}>
        <AppText variant="label" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3} style={styles.text}>
          {message}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", padding: 14 },
  note: { paddingHorizontal: 12, paddingVertical: 8, borderWidth: 1, borderRadius: 12 },
  text: { textAlign: "center" },
});
