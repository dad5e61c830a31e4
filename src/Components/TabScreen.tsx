import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, PAGE_MARGIN, TOUCH_TARGET } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";

type TabScreenProps = { title: string; subtitle?: string; actions?: ReactNode; children: ReactNode };

/** The frame of a tab: its large title, with `IconButton`s as `actions`. */
export const TabScreen = ({ title, subtitle, actions, children }: TabScreenProps) => (
  <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top, backgroundColor: useTheme().background }]}>
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <AppText variant="screenTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
      {subtitle !== undefined && (
        <AppText variant="caption" color="secondaryText" style={styles.subtitle}>
          {subtitle}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { ...CONTENT_COLUMN, paddingLeft: PAGE_MARGIN, paddingRight: 6, paddingTop: 10, paddingBottom: 6 },
  titleLine: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center" },
  title: { flex: 1, letterSpacing: -0.5 },
  subtitle: { paddingBottom: 4 },
});
