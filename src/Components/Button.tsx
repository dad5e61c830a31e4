import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { PILL_RADIUS, TOUCH_TARGET } from "../Theme/Layout";
import { applyOpacity, type Theme, type ThemeColors } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

/** The two header variants are for the coloured header of a `ModalScreen`. */
type ButtonVariant = "primary" | "tonal" | "text" | "danger" | "headerPrimary" | "headerTonal";

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({ label, onPress, variant = "primary", icon, isDisabled, isBusy, style }: ButtonProps) => {
  const theme = useTheme();
  const [backgroundColor, color] = getVariantColors(theme)[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy ? (
        <ActivityIndicator size="small" color={theme[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText weight="semibold" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const getVariantColors = (theme: Theme): Record<ButtonVariant, [background: string, content: keyof ThemeColors]> => {
  const isLight = theme.variant === "light";
  return {
    primary: [theme.primary, "onPrimary"],
    tonal: [theme.surfaceVariant, "primary"],
    text: ["transparent", "primary"],
    danger: [theme.danger, "onPrimary"],
    headerPrimary: isLight ? [theme.onHeader, "primary"] : [theme.primary, "onPrimary"],
    headerTonal: [applyOpacity(theme.onHeader, isLight ? 0.16 : 0.1), "onHeader"],
  };
};

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: PILL_RADIUS,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
