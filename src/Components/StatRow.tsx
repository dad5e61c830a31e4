import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TEXT_VARIANTS } from "../Theme/Typography";
import { AppText } from "./AppText";

type Stat = { label: string; value: ReactNode };

/** Big coloured numbers over their captions. A string or number value is styled; an element is shown as is. */
export const StatRow = ({ stats }: { stats: Stat[] }) => (
  <View style={styles.row}>
    {stats.map(({ label, value }) => (
      <View key={label} accessible style={styles.stat}>
        <View style={styles.value}>
          {typeof value === "object" ? (
            value
          ) : (
            <AppText variant="number" color="primary" isTabular numberOfLines={1}>
              {value}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  stat: { flex: 1, alignItems: "center" },
  value: { minHeight: TEXT_VARIANTS.number.lineHeight, justifyContent: "center" },
  label: { textAlign: "center" },
});
