import type { ReactElement } from "react";
import { StyleSheet, type RefreshControlProps } from "react-native";
import { AppText } from "../../Components/AppText";
import { ListCell } from "../../Components/List";
import { PageList } from "../../Components/PageList";
import { useNow } from "../../Hooks/useNow";
import { DAILY_ROW_LIMIT, describeBaseline, type DailyChart } from "../../Model/DailyChart";
import { formatCount } from "../../Model/Format";
import { formatTimestamp } from "../../Model/Time";
import { GAP } from "../../Theme/Layout";
import { DailyChartRow } from "./DailyChartRow";
import { DailyListHeader } from "./DailyListHeader";

type DailyListProps = {
  chart: DailyChart;
  isUpdating: boolean;
  refreshControl: ReactElement<RefreshControlProps>;
  onPressApp(appId: string): void;
};

export const DailyList = ({ chart, isUpdating, refreshControl, onPressApp }: DailyListProps) => {
  const now = useNow();
  const { rows, fetchedAt, baselineTakenAt } = chart;
  return (
    <PageList
      testID="daily-chart"
      data={rows}
      keyExtractor={(row) => String(row.rank)}
      refreshControl={refreshControl}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
          <DailyChartRow row={item} onPress={onPressApp} />
        </ListCell>
      )}
      ListHeaderComponent={
        <DailyListHeader
          status={isUpdating ? "Updating…" : `Updated ${formatTimestamp(fetchedAt, now)}`}
          baseline={describeBaseline(baselineTakenAt, now)}
        />
      }
      ListFooterComponent={
        rows.length < DAILY_ROW_LIMIT ? (
          <AppText variant="caption" color="secondaryText" style={styles.footer}>
            Apple lists only {formatCount(rows.length, "app")} in this chart.
          </AppText>
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  footer: { paddingTop: GAP, textAlign: "center" },
});
