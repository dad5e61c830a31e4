import { isSameDay } from "date-fns/isSameDay";
import { StyleSheet, View } from "react-native";
import { AppRow } from "../../../Components/AppRow";
import { AppText } from "../../../Components/AppText";
import { RankChangeLabel } from "../../../Components/RankChangeLabel";
import { TrackedCaption } from "../../../Components/TrackedCaption";
import { describeChart, formatChartLabel } from "../../../Model/ChartLabel";
import { describeRankChange, formatPosition, getRankChange } from "../../../Model/Rank";
import { formatTimestamp } from "../../../Model/Time";
import type { Mover } from "../../../Model/TopMovers";

type MoverRowProps = { mover: Mover; now: number; onPress(mover: Mover): void };

export const MoverRow = ({ mover, now, onPress }: MoverRowProps) => {
  const change = getRankChange(mover.from, mover.to);
  const [fromRank, toRank] = [mover.from, mover.to].map(formatPosition);
  const [fromTime, toTime] = [mover.fromTakenAt, mover.toTakenAt].map((takenAt) => formatTimestamp(takenAt, now));
  // After a date, a bare time would read as a time on that date.
  const needsTodayLabel = isSameDay(mover.toTakenAt, now) && !isSameDay(mover.fromTakenAt, now);
  const accessibilityLabel = [
    mover.name,
    ...(mover.isTracked ? ["tracking"] : []),
    describeRankChange(change),
    `from ${fromRank} at ${fromTime} to ${toRank} at ${toTime}`,
    describeChart(mover.chartId),
  ].join(", ");

  return (
    <AppRow
      app={mover}
      trailing={<RankChangeLabel change={change} variant="title" />}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress(mover)}
    >
      <AppText variant="caption" color="secondaryText">
        <TrackedCaption text={formatChartLabel(mover.chartId)} isTracked={mover.isTracked} />
      </AppText>
      <View style={styles.comparison}>
        <AppText variant="caption" weight="semibold">
          {fromRank} → {toRank}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {fromTime} – {needsTodayLabel ? `today ${toTime}` : toTime}
        </AppText>
      </View>
    </AppRow>
  );
};

const styles = StyleSheet.create({
  comparison: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
