import { StyleSheet, View } from "react-native";
import { useRefreshProgress, useStopRefresh } from "../../Hooks/useRefresh";
import { CONTENT_COLUMN, PAGE_MARGIN } from "../../Theme/Layout";
import { useTheme } from "../../Theme/ThemeContext";
import { StoppableProgress } from "../Shared/StoppableProgress";

/** Rendered below the list, so that an automatic refresh does not shift the cards during a touch. */
export const RefreshProgressPanel = () => {
  const theme = useTheme();
  const progress = useRefreshProgress();
  const stopRefresh = useStopRefresh();
  if (progress === null) return null;
  return (
    <View style={[styles.panel, { backgroundColor: theme.surface, borderColor: theme.divider }]}>
      <View style={styles.content}>
        <StoppableProgress
          label={`Refreshing ${progress.completedCount} of ${progress.totalCount}`}
          progress={progress}
          onStop={stopRefresh}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { ...CONTENT_COLUMN, paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
});
