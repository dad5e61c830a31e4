import clamp from "lodash/clamp";
import { useState } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { AppText } from "../../Components/AppText";
import { formatReportDay, formatReportWeekday } from "../../Model/Sales/ReportDay";
import { summarizeTrend } from "../../Model/Sales/Trend";
import { CARD_PADDING } from "../../Theme/Layout";
import { CHART_HEIGHT, PLOT_INSETS, TrendBars, type TrendBarsProps } from "./TrendBars";

/** The horizontal distance at which a touch becomes a scrub, and the vertical one at which it scrolls the page. */
const PAN_THRESHOLD = 8;

const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type TrendChartProps = TrendBarsProps & { name: string; onSelect(index: number | null): void };

/** chart-kit's bar chart reacts only to a tap on a bar, so this adds scrubbing and screen reader stepping. */
export const TrendChart = ({ name, onSelect, ...barProps }: TrendChartProps) => {
  const { points, selectedIndex } = barProps;
  const [width, setWidth] = useState(0);
  const lastIndex = points.length - 1;
  const shownIndex = selectedIndex ?? lastIndex;
  const shownPoint = points[shownIndex];

  const getIndexAt = (x: number): number => {
    const plotWidth = width - PLOT_INSETS.left - PLOT_INSETS.right;
    return clamp(Math.floor(((x - PLOT_INSETS.left) / plotWidth) * points.length), 0, lastIndex);
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(({ x }) => onSelect(getIndexAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(PAN_THRESHOLD)
    .onStart(({ x }) => onSelect(getIndexAt(x) === selectedIndex ? null : getIndexAt(x)));

  const stepSelection = ({ nativeEvent }: AccessibilityActionEvent) =>
    onSelect(clamp(shownIndex + (nativeEvent.actionName === "increment" ? 1 : -1), 0, lastIndex));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summarizeTrend(name, points)}
        aria-valuetext={shownPoint && `${formatReportWeekday(shownPoint.day)}: ${shownPoint.label}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        <View aria-hidden style={styles.bars}>
          {width > 0 && <TrendBars {...barProps} width={width} />}
        </View>
        <View style={styles.dayLabels}>
          {[points[0], points[lastIndex]].map(
            (point) =>
              point && (
                <AppText key={point.day} variant="badge" weight="regular" color="secondaryText">
                  {formatReportDay(point.day)}
                </AppText>
              ),
          )}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  // chart-kit has insets of its own, so the chart spans the card's padding.
  chart: { height: CHART_HEIGHT - 8, marginHorizontal: -CARD_PADDING, marginTop: -4 },
  bars: { position: "absolute", pointerEvents: "none" },
  dayLabels: {
    position: "absolute",
    top: CHART_HEIGHT - PLOT_INSETS.bottom + 4,
    left: PLOT_INSETS.left,
    right: PLOT_INSETS.right,
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
