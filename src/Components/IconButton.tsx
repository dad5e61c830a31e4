import { StyleSheet } from "react-native";
import { PILL_RADIUS, TOUCH_TARGET } from "../Theme/Layout";
import type { ThemeColors } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: keyof ThemeColors;
  /** Draws a smaller, filled circle; the touch target keeps its size. */
  fill?: keyof ThemeColors;
  isDisabled?: boolean;
};

const FILLED_SIZE = 36;

export const IconButton = ({ icon, label, onPress, color, fill, isDisabled }: IconButtonProps) => {
  const theme = useTheme();
  const size = fill ? FILLED_SIZE : TOUCH_TARGET;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={(TOUCH_TARGET - size) / 2}
      onPress={onPress}
      style={[styles.button, { width: size, height: size }, fill && { backgroundColor: theme[fill] }]}
    >
      <Icon name={icon} size={fill ? 20 : 24} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
});
