import { StyleSheet, View } from "react-native";
import { Card } from "../../Components/Card";
import { FeedPicker } from "../../Components/Chart/FeedPicker";
import { MissingHistory } from "../../Components/Chart/MissingHistory";
import { RangeControl } from "../../Components/Chart/RangeControl";
import { RankChart } from "../../Components/Chart/RankChart";
import { RankSelectionBox } from "../../Components/Chart/RankSelectionBox";
import type { RankHistory } from "../../Hooks/useHistory";
import { useIsLoadingRanks } from "../../Hooks/useRefresh";
import type { ChartId } from "../../Model/Chart";
import type { RangeDayCount } from "../../Model/History/HistoryRange";
import type { SeriesState } from "../../Model/Snapshot";
import { HistoryStats } from "./HistoryStats";

type HistoryCardProps = {
  appId: string;
  chartIds: readonly ChartId[];
  chartId: ChartId;
  series: SeriesState | null;
  history: RankHistory;
  dayCount: RangeDayCount;
  selectedAt: number | null;
  onChangeChart(chartId: ChartId): void;
  onChangeRange(dayCount: RangeDayCount): void;
  onSelect(time: number | null): void;
  onRefresh(): void;
};

export const HistoryCard = (props: HistoryCardProps) => {
  const { appId, chartIds, chartId, series, history, dayCount, selectedAt } = props;
  const { onChangeChart, onChangeRange, onSelect, onRefresh } = props;
  const { changes, rangeStart, now } = history;
  const ownLines = history.lines.slice(0, 1);
  const [line] = ownLines;
  const onlySnapshotTime = line?.snapshots.length === 1 ? (line.snapshots[0]?.takenAt ?? null) : null;
  const isLoading = useIsLoadingRanks(appId);
  return (
    <Card>
      <View style={styles.controls}>
        <FeedPicker chartIds={chartIds} chartId={chartId} fill="surfaceVariant" onChange={onChangeChart} />
        <RangeControl value={dayCount} onChange={onChangeRange} style={styles.range} />
      </View>
      <HistoryStats snapshots={line?.snapshots ?? []} dayCount={dayCount} rangeStart={rangeStart} now={now} />
      {line && line.snapshots.length > 0 ? (
        <>
          <RankSelectionBox line={line} changes={changes} selectedAt={selectedAt ?? onlySnapshotTime} />
          <RankChart lines={ownLines} changes={changes} now={now} selectedAt={selectedAt} onSelect={onSelect} />
        </>
      ) : (
        <MissingHistory
          isLoading={isLoading}
          hasOlderHistory={series !== null}
          dayCount={dayCount}
          onRefresh={onRefresh}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  range: { flexGrow: 1 },
});
