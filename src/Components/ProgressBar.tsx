import clamp from "lodash/clamp";
import { StyleSheet, View } from "react-native";
import { PILL_RADIUS } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";

/** A bar filled to `fraction`, from 0 to 1. Decorative: show the value beside it. */
export const MeterBar = ({ fraction, color }: { fraction: number; color?: string }) => {
  const theme = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View style={[styles.bar, { backgroundColor: theme.surfaceVariant }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? theme.primary }]} />
    </View>
  );
};

type ProgressBarProps = {
  /** The counts in words, such as "Scanned 28 of 40 countries". */
  label: string;
  /** At the trailing edge, such as the time left. */
  detail?: string;
  completedCount: number;
  totalCount: number;
};

export const ProgressBar = ({ label, detail, completedCount, totalCount }: ProgressBarProps) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={totalCount}
    aria-valuenow={completedCount}
    style={styles.progress}
  >
    <View style={styles.captions}>
      <AppText variant="caption" isTabular>
        {label}
      </AppText>
      <AppText variant="caption" color="secondaryText" isTabular>
        {detail}
      </AppText>
    </View>
    <MeterBar fraction={totalCount === 0 ? 0 : completedCount / totalCount} />
  </View>
);

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: PILL_RADIUS },
  progress: { gap: 6 },
  captions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
});
