import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, PAGE_MARGIN } from "../Theme/Layout";
import type { Theme } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay, type OverlayProps } from "./Overlay";

type SheetProps = OverlayProps & {
  title: string;
  /** For a list that scrolls; otherwise the sheet is as tall as its content. */
  fillsHeight?: boolean;
};

/** A bottom sheet with the page's background and margins, so its content is built like a screen's. */
export const Sheet = ({ title, fillsHeight, children, ...overlayProps }: SheetProps) => {
  const styles = getStyles(useTheme());
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps} style={[styles.overlay, { paddingTop: insets.top + 8 }]}>
      <View
        style={[
          styles.sheet,
          fillsHeight && styles.fullHeight,
          { paddingBottom: Math.max(insets.bottom, PAGE_MARGIN) },
        ]}
      >
        <View style={styles.header}>
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={`Close ${title}`} fill="surfaceVariant" onPress={overlayProps.onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    overlay: { justifyContent: "flex-end", alignItems: "center" },
    sheet: {
      width: "100%",
      maxWidth: 560,
      flexShrink: 1,
      gap: GAP,
      padding: PAGE_MARGIN,
      borderTopLeftRadius: 24,
      borderTopRightRadius: 24,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: theme.divider,
      backgroundColor: theme.background,
    },
    fullHeight: { flex: 1 },
    header: { flexDirection: "row", alignItems: "center", gap: GAP },
    title: { flex: 1 },
  });
