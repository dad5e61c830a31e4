import clamp from "lodash/clamp";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppIcon } from "../../Components/AppIcon";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { Sparkline } from "../../Components/Chart/Sparkline";
import { RankChangeLabel } from "../../Components/RankChangeLabel";
import { Skeleton } from "../../Components/Skeleton";
import { formatPosition } from "../../Model/Rank";
import { getSeriesChange, type SeriesState, type Snapshot } from "../../Model/Snapshot";
import { formatAge } from "../../Model/Time";
import { getSummaryCaption, type TrackingSummary } from "../../Model/TrackingSummary";
import { GAP } from "../../Theme/Layout";
import { useTheme } from "../../Theme/ThemeContext";

const RANK_ROW_HEIGHT = 36;
/** The margins, the rank, its change and the refresh time, at the default text size. */
const RESERVED_WIDTH = 285;

const useSparklineWidth = (): number => {
  const { width, fontScale } = useWindowDimensions();
  return clamp(width - RESERVED_WIDTH * fontScale, 48, 220);
};

const RankRow = ({ series, trend, now }: { series: SeriesState; trend: Snapshot[]; now: number }) => {
  const theme = useTheme();
  const sparklineWidth = useSparklineWidth();
  const change = getSeriesChange(series);
  // A bare 0 beside the rank would read as one of its digits.
  const isUnchanged = change?.kind === "moved" && change.delta === 0;
  const hasTrend = trend.length > 1 && trend.some(({ rank }) => rank !== null);
  return (
    <View style={styles.rankRow}>
      <View style={styles.rank}>
        <AppText variant="largeNumber" color={series.latest.rank === null ? "secondaryText" : "primary"} isTabular>
          {formatPosition(series.latest)}
        </AppText>
        {change && !isUnchanged && <RankChangeLabel change={change} />}
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.age}>
        {formatAge(series.refreshedAt, now)}
      </AppText>
      {hasTrend && (
        <Sparkline snapshots={trend} color={theme.primary} width={sparklineWidth} height={RANK_ROW_HEIGHT} />
      )}
    </View>
  );
};

const LoadingRow = () => (
  <View style={[styles.rankRow, styles.loadingRow]}>
    <Skeleton width={72} height={26} radius={8} />
    <Skeleton width={useSparklineWidth()} height={14} />
  </View>
);

type TrackedAppCardProps = { summary: TrackingSummary; now: number; isLoading: boolean };

/** Uses the primary colour, so place it in the app's `AccentTheme`. */
export const TrackedAppCard = ({ summary, now, isLoading }: TrackedAppCardProps) => {
  const { app, bestSeries, trend } = summary;
  return (
    <Card accentColor={useTheme().primary}>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppIcon app={app} size={44} />
          <View style={styles.headerText}>
            <AppText variant="title" numberOfLines={1}>
              {app.name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {isLoading ? "Checking the charts…" : getSummaryCaption(summary)}
            </AppText>
          </View>
        </View>
        {isLoading ? <LoadingRow /> : bestSeries && <RankRow series={bestSeries} trend={trend} now={now} />}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { gap: 6, marginVertical: -2 },
  header: { flexDirection: "row", alignItems: "center", gap: GAP },
  headerText: { flex: 1 },
  rankRow: { minHeight: RANK_ROW_HEIGHT, flexDirection: "row", alignItems: "center", gap: GAP },
  loadingRow: { justifyContent: "space-between" },
  rank: { flexDirection: "row", alignItems: "center", gap: 8 },
  age: { flex: 1, textAlign: "right" },
});
