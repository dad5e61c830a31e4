import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PILL_RADIUS, TOUCH_TARGET } from "../Theme/Layout";
import { applyOpacity } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { Touchable } from "./Touchable";

type SwitchProps = { label: string; isOn: boolean; isDisabled?: boolean; onChange(isOn: boolean): void };

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const TRACK_PADDING = 3;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;

export const Switch = ({ label, isOn, isDisabled, onChange }: SwitchProps) => {
  const theme = useTheme();
  // withTiming jumps to its target when Reduce Motion is on.
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      hitSlop={(TOUCH_TARGET - TRACK_HEIGHT) / 2}
      onPress={() => onChange(!isOn)}
      style={[styles.track, { backgroundColor: isOn ? theme.primary : applyOpacity(theme.secondaryText, 0.35) }]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? theme.onPrimary : theme.onHeader }, thumbPosition]}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, height: TRACK_HEIGHT, padding: TRACK_PADDING, borderRadius: PILL_RADIUS },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: PILL_RADIUS },
});
