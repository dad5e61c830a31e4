import { StyleSheet } from "react-native";
import { Card } from "../../Components/Card";
import type { TaskProgress } from "../../Model/TaskProgress";
import { StoppableProgress } from "../Shared/StoppableProgress";

type SyncProgressCardProps = { progress: TaskProgress; onStop(): void };

export const SyncProgressCard = ({ progress, onStop }: SyncProgressCardProps) => (
  <Card style={styles.card}>
    <StoppableProgress
      label={`Loaded ${progress.completedCount} of ${progress.totalCount} days`}
      progress={progress}
      onStop={onStop}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
});
