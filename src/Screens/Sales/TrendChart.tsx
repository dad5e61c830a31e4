import clamp from "lodash/clamp";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { ScrubArea } from "../../Components/Chart/ScrubArea";
import { useChartSize } from "../../Components/Chart/useChartSize";
import { formatReportDay, formatReportWeekday } from "../../Model/Sales/ReportDay";
import { summarizeTrend } from "../../Model/Sales/Trend";
import { CARD_PADDING } from "../../Theme/Layout";
import { CHART_HEIGHT, PLOT_INSETS, TrendBars, type TrendBarsProps } from "./TrendBars";

type TrendChartProps = TrendBarsProps & { name: string; onSelect(index: number | null): void };

export const TrendChart = ({ name, onSelect, ...barProps }: TrendChartProps) => {
  const { points, selectedIndex } = barProps;
  // chart-kit has insets of its own, so the chart spans the card's padding.
  const width = useChartSize().width + 2 * CARD_PADDING;
  const lastIndex = points.length - 1;
  const shownIndex = selectedIndex ?? lastIndex;
  const shownPoint = points[shownIndex];

  const getIndexAt = (x: number): number => {
    const plotWidth = width - PLOT_INSETS.left - PLOT_INSETS.right;
    return clamp(Math.floor(((x - PLOT_INSETS.left) / plotWidth) * points.length), 0, lastIndex);
  };

  const toggleSelection = (index: number) => onSelect(index === selectedIndex ? null : index);

  return (
    <ScrubArea
      label={summarizeTrend(name, points)}
      valueText={shownPoint && `${formatReportWeekday(shownPoint.day)}: ${shownPoint.label}`}
      onScrub={(x) => onSelect(getIndexAt(x))}
      onTap={(x) => toggleSelection(getIndexAt(x))}
      onStep={(direction) => onSelect(clamp(shownIndex + direction, 0, lastIndex))}
      style={styles.chart}
    >
      <View aria-hidden style={styles.bars}>
        <TrendBars {...barProps} width={width} />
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
    </ScrubArea>
  );
};

const styles = StyleSheet.create({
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
