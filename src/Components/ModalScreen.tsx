import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, PAGE_MARGIN } from "../Theme/Layout";
import type { Theme } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type ModalScreenProps = {
  title?: string;
  onClose(): void;
  /** `IconButton`s; give them `color="onHeader"` when there is a `hero`. */
  actions?: ReactNode;
  /** Content under the toolbar, such as an `AppHeader`. With it, the header wears the theme's header colour. */
  hero?: ReactNode;
  children: ReactNode;
};

/** The frame of a full-screen modal. */
export const ModalScreen = ({ title, onClose, actions, hero, children }: ModalScreenProps) => {
  const theme = useTheme();
  const styles = getStyles(theme);
  const insets = useSafeAreaInsets();
  const hasHero = hero !== undefined;
  const contentColor = hasHero ? "onHeader" : "text";
  return (
    <View style={styles.screen}>
      <StatusBar style={hasHero || theme.variant === "dark" ? "light" : "dark"} />
      <View style={[{ paddingTop: insets.top }, hasHero && styles.heroHeader]}>
        <View style={styles.toolbar}>
          <IconButton icon="close" label="Close" color={contentColor} onPress={onClose} />
          <View style={styles.title}>
            {title !== undefined && (
              <AppText variant="heading" role="heading" color={contentColor} numberOfLines={1}>
                {title}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        {hasHero && <View style={styles.hero}>{hero}</View>}
      </View>
      {children}
    </View>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: theme.background },
    // The dark header has the colour of the cards that scroll under it.
    heroHeader: {
      backgroundColor: theme.header,
      borderBottomWidth: theme.variant === "dark" ? 1 : 0,
      borderColor: theme.divider,
    },
    toolbar: {
      ...CONTENT_COLUMN,
      flexDirection: "row",
      alignItems: "center",
      paddingHorizontal: 6,
      paddingVertical: 4,
    },
    title: { flex: 1, paddingHorizontal: 8 },
    hero: { ...CONTENT_COLUMN, gap: 14, paddingHorizontal: PAGE_MARGIN, paddingBottom: 14 },
  });
