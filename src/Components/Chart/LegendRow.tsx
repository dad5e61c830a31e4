import { StyleSheet, View } from "react-native";
import { joinCaption } from "../../Model/Format";
import { getHistoryStats } from "../../Model/History/HistoryRange";
import type { RankLine } from "../../Model/History/RankLine";
import { findSnapshotAt } from "../../Model/History/Selection";
import { describeRankChange, formatPosition, getRankChange } from "../../Model/Rank";
import { PILL_RADIUS } from "../../Theme/Layout";
import { getSeriesColor } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";
import { AppRow } from "../AppRow";
import { AppText } from "../AppText";
import { RankChangeLabel } from "../RankChangeLabel";

type LegendRowProps = {
  line: RankLine;
  /** Null shows the latest rank. */
  selectedAt: number | null;
  isDimmed?: boolean;
  onPress(): void;
};

/** A line's colour, app and rank, with the change since the start of the line. Place it in a `ListSection`. */
export const LegendRow = ({ line, selectedAt, isDimmed, onPress }: LegendRowProps) => {
  const color = getSeriesColor(useTheme(), line.colorIndex);
  const stats = getHistoryStats(line.snapshots);
  const snapshot = selectedAt === null ? stats?.latest : findSnapshotAt(line.snapshots, selectedAt)?.snapshot;
  const change = stats && snapshot && snapshot !== stats.first ? getRankChange(stats.first, snapshot) : null;
  const rankLabel = snapshot ? formatPosition(snapshot) : "No data";
  return (
    <AppRow
      app={line.app}
      iconSize={32}
      accessibilityLabel={joinCaption(line.app.name, rankLabel, change && describeRankChange(change))}
      leading={<View style={[styles.swatch, { borderColor: color }, !isDimmed && { backgroundColor: color }]} />}
      trailing={
        <View style={styles.values}>
          <AppText
            variant={snapshot ? "title" : "caption"}
            color={snapshot?.rank && !isDimmed ? "text" : "secondaryText"}
            isTabular
          >
            {rankLabel}
          </AppText>
          {snapshot && <View style={styles.change}>{change && <RankChangeLabel change={change} />}</View>}
        </View>
      }
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderWidth: 1.5, borderRadius: PILL_RADIUS },
  values: { flexDirection: "row", alignItems: "center", gap: 4 },
  change: { minWidth: 44, alignItems: "flex-end" },
});
