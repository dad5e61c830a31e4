import { StyleSheet, View } from "react-native";
import { joinCaption } from "../../Model/Format";
import { getHistoryStats } from "../../Model/History/HistoryRange";
import type { RankLine } from "../../Model/History/RankLine";
import { findSnapshotAt } from "../../Model/History/Selection";
import { describeRankChange, formatPosition, getRankChange } from "../../Model/Rank";
import { AppRow } from "../AppRow";
import { AppText } from "../AppText";
import { RankChangeLabel } from "../RankChangeLabel";
import { LineSwatch } from "./LineSwatch";

type LegendRowProps = {
  line: RankLine;
  /** Null shows the latest rank. */
  selectedAt: number | null;
  isDimmed?: boolean;
  onPress(): void;
};

/** A line's colour, app and rank, with the change since the start of the line. Place it in a `ListSection`. */
export const LegendRow = ({ line, selectedAt, isDimmed, onPress }: LegendRowProps) => {
  const stats = getHistoryStats(line.snapshots);
  const snapshot = selectedAt === null ? stats?.latest : findSnapshotAt(line.snapshots, selectedAt)?.snapshot;
  const change = stats && snapshot && snapshot !== stats.first ? getRankChange(stats.first, snapshot) : null;
  const rankLabel = snapshot ? formatPosition(snapshot) : "No data";
  const caption = snapshot?.rank ? undefined : line.exclusionReason;
  return (
    <AppRow
      app={line.app}
      caption={caption}
      iconSize={32}
      accessibilityLabel={joinCaption(line.app.name, rankLabel, change && describeRankChange(change), caption)}
      leading={<LineSwatch colorIndex={line.colorIndex} isHollow={isDimmed} />}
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
  values: { flexDirection: "row", alignItems: "center", gap: 4 },
  change: { minWidth: 44, alignItems: "flex-end" },
});
