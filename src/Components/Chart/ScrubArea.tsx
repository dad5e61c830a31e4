import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;
const HOLD_DURATION_MS = 200;

type ScrubAreaProps = {
  /** For screen readers: a summary of the chart, and the current selection. */
  label: string;
  valueText?: string;
  /** `x` is relative to the left edge of the area. */
  onScrub(x: number): void;
  onTap(x: number): void;
  /** A screen reader's swipe up (1) or down (-1). */
  onStep(direction: 1 | -1): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * Scrubs on a horizontal drag or after a short hold, and leaves a vertical drag to the scroll view around it.
 * The chart library's own scrub mode captures every touch, whatever its direction.
 */
export const ScrubArea = ({ label, valueText, onScrub, onTap, onStep, style, children }: ScrubAreaProps) => {
  const createPan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(({ x }) => onScrub(x))
      .onUpdate(({ x }) => onScrub(x));
  const gesture = Gesture.Race(
    createPan()
      .withTestId("chart-drag")
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]),
    createPan().activateAfterLongPress(HOLD_DURATION_MS),
    Gesture.Tap()
      .withTestId("chart-tap")
      .runOnJS(true)
      .maxDistance(SCROLL_DISTANCE)
      .onStart(({ x }) => onTap(x)),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === "increment" ? 1 : -1)}
        collapsable={false}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
};
