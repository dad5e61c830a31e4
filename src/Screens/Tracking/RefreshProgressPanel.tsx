import { StyleSheet, View } from "react-native";
import { Button } from "../../Components/Button";
import { ProgressBar } from "../../Components/ProgressBar";
import { useNow } from "../../Hooks/useNow";
import { useRefreshProgress, useStopRefresh } from "../../Hooks/useRefresh";
import { estimateRemainingMs, type RefreshProgress } from "../../Model/Refresh";
import { formatDuration, SECOND_MS } from "../../Model/Time";
import { CONTENT_COLUMN, GAP, PAGE_MARGIN } from "../../Theme/Layout";
import { useTheme } from "../../Theme/ThemeContext";

const ActivePanel = ({ progress }: { progress: RefreshProgress }) => {
  const theme = useTheme();
  const stopRefresh = useStopRefresh();
  const remainingMs = estimateRemainingMs(progress, useNow(SECOND_MS));
  return (
    <View style={[styles.panel, { backgroundColor: theme.surface, borderColor: theme.divider }]}>
      <View style={styles.content}>
        <View style={styles.progress}>
          <ProgressBar
            label={`Refreshing ${progress.settledCount} of ${progress.chartCount}`}
            detail={remainingMs === null ? undefined : `${formatDuration(remainingMs)} left`}
            completedCount={progress.settledCount}
            totalCount={progress.chartCount}
          />
        </View>
        <Button label="Stop" variant="tonal" onPress={stopRefresh} />
      </View>
    </View>
  );
};

/** Rendered below the list, so that an automatic refresh does not shift the cards during a touch. */
export const RefreshProgressPanel = () => {
  const progress = useRefreshProgress();
  return progress && <ActivePanel progress={progress} />;
};

const styles = StyleSheet.create({
  panel: { borderTopWidth: StyleSheet.hairlineWidth },
  content: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 8,
  },
  progress: { flex: 1 },
});
