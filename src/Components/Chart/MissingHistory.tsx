import { StyleSheet, View } from "react-native";
import type { RangeDayCount } from "../../Model/History/HistoryRange";
import { GAP } from "../../Theme/Layout";
import { EmptyState } from "../EmptyState";
import { Skeleton } from "../Skeleton";
import { useChartSize } from "./useChartSize";

type MissingHistoryProps = {
  isLoading: boolean;
  /** True when the series has snapshots before the range. */
  hasOlderHistory: boolean;
  dayCount: RangeDayCount;
  onRefresh(): void;
};

/** Replaces the selection box and the chart while the range has no snapshot. */
export const MissingHistory = ({ isLoading, hasOlderHistory, dayCount, onRefresh }: MissingHistoryProps) => {
  const { height } = useChartSize();
  if (isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading ranks" style={styles.skeleton}>
        <Skeleton width="100%" height={36} radius={12} />
        <Skeleton width="100%" height={height} radius={12} />
      </View>
    );
  }
  return (
    <EmptyState
      icon="chart-timeline-variant"
      title={hasOlderHistory ? `No ranks in the last ${dayCount} days` : "No rank yet"}
      message={
        hasOlderHistory
          ? "This chart wasn't refreshed in that time. A longer range may show earlier ranks."
          : "This chart was skipped. Its history starts with the next refresh."
      }
      action={{ label: "Refresh", icon: "refresh", onPress: onRefresh }}
    />
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: GAP },
});
