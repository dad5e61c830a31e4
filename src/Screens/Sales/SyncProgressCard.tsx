import { StyleSheet, View } from "react-native";
import { Button } from "../../Components/Button";
import { Card } from "../../Components/Card";
import { ProgressBar } from "../../Components/ProgressBar";
import { useNow } from "../../Hooks/useNow";
import type { SalesSyncProgress } from "../../Hooks/useSales";
import { estimateRemainingMs } from "../../Model/Refresh";
import { formatDuration, SECOND_MS } from "../../Model/Time";

type SyncProgressCardProps = { progress: SalesSyncProgress; onStop(): void };

export const SyncProgressCard = ({ progress, onStop }: SyncProgressCardProps) => {
  const { startedAt, completedCount, totalCount } = progress;
  const now = useNow(SECOND_MS);
  const remainingMs = estimateRemainingMs({ startedAt, chartCount: totalCount, settledCount: completedCount }, now);
  return (
    <Card style={styles.card}>
      <View style={styles.progress}>
        <ProgressBar
          label={`Loaded ${completedCount} of ${totalCount} days`}
          detail={remainingMs === null ? undefined : `${formatDuration(remainingMs)} left`}
          completedCount={completedCount}
          totalCount={totalCount}
        />
      </View>
      <Button label="Stop" variant="tonal" onPress={onStop} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 10 },
  progress: { flex: 1 },
});
