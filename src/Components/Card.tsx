import { StyleSheet, View, type ViewProps } from "react-native";
import { CARD_PADDING, CARD_RADIUS, GAP } from "../Theme/Layout";
import type { Theme } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";

type CardProps = ViewProps & {
  title?: string;
  /** Draws the card's top edge in this colour. */
  accentColor?: string;
};

export const Card = ({ title, accentColor, style, children, ...props }: CardProps) => {
  const styles = getStyles(useTheme());
  const card = (
    <View style={[styles.card, accentColor === undefined ? style : styles.accentedCard]} {...props}>
      {title !== undefined && (
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
  if (accentColor === undefined) return card;
  return (
    <View style={[styles.accentFrame, style]}>
      <View style={[styles.accent, { backgroundColor: accentColor }]} />
      {card}
    </View>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    card: { gap: GAP, padding: CARD_PADDING, borderRadius: CARD_RADIUS, backgroundColor: theme.surface },
    accentedCard: { flexGrow: 1 },
    // A rounded plate behind the card: iOS and Android draw a one-sided border on rounded corners differently.
    accentFrame: { paddingTop: 4 },
    accent: { position: "absolute", top: 0, left: 0, right: 0, height: 2 * CARD_RADIUS, borderRadius: CARD_RADIUS },
  });
