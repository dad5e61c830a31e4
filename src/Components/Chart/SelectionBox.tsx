import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../Theme/Layout";
import { useTheme } from "../../Theme/ThemeContext";
import { AppText } from "../AppText";

type SelectionBoxProps = {
  /** The selected time, or a hint while nothing is selected. */
  label: string;
  /** The selected values, at the trailing edge. A string is styled; an element is shown as is. */
  children?: ReactNode;
};

/** The box above a chart that shows the touched point. Its height does not depend on the selection. */
export const SelectionBox = ({ label, children }: SelectionBoxProps) => (
  <View accessible aria-live="polite" style={[styles.box, { backgroundColor: useTheme().surfaceVariant }]}>
    <AppText
      variant="caption"
      color={children ? "text" : "secondaryText"}
      isTabular
      numberOfLines={1}
      style={styles.label}
    >
      {label}
    </AppText>
    {typeof children === "string" ? (
      <AppText variant="label" weight="bold" isTabular numberOfLines={1}>
        {children}
      </AppText>
    ) : (
      children
    )}
  </View>
);

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: 36, paddingHorizontal: GAP, borderRadius: 12 },
  label: { flex: 1 },
});
