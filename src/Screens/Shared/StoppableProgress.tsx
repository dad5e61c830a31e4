import { StyleSheet, View } from "react-native";
import { Button } from "../../Components/Button";
import { ProgressBar } from "../../Components/ProgressBar";
import { useNow } from "../../Hooks/useNow";
import { estimateRemainingMs, type TaskProgress } from "../../Model/TaskProgress";
import { formatDuration, SECOND_MS } from "../../Model/Time";
import { GAP } from "../../Theme/Layout";

type StoppableProgressProps = { label: string; progress: TaskProgress; onStop(): void };

/** A progress bar with the time left, beside a Stop button. */
export const StoppableProgress = ({ label, progress, onStop }: StoppableProgressProps) => {
  const remainingMs = estimateRemainingMs(progress, useNow(SECOND_MS));
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          label={label}
          detail={remainingMs === null ? undefined : `${formatDuration(remainingMs)} left`}
          completedCount={progress.completedCount}
          totalCount={progress.totalCount}
        />
      </View>
      <Button label="Stop" variant="tonal" onPress={onStop} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  bar: { flex: 1 },
});
