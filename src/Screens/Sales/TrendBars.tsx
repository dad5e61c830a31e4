import { BarChart, type BarChartRenderBarProps } from "react-native-chart-kit/v2";
import { Line, Rect } from "react-native-svg";
import { formatAxisValue, type TrendPoint } from "../../Model/Sales/Trend";
import { useTheme } from "../../Theme/ThemeContext";
import { FONT_FAMILIES } from "../../Theme/Typography";

export const CHART_HEIGHT = 164;

const AXIS_FONT_SIZE = 11;
const AXIS_LABEL_LENGTH = 4;

/**
 * Where chart-kit puts the plot. It does not report this, and derives the left inset from the character count of the
 * longest axis label, so labels are padded to `AXIS_LABEL_LENGTH`.
 */
export const PLOT_INSETS = { top: 18, right: 14, bottom: 34, left: 43 };

/** The smallest axis range at which all ticks are whole numbers. */
const MIN_AXIS_MAX = 3;
const MIN_BAR_HEIGHT = 2;

export type TrendBarsProps = { points: TrendPoint[]; color: string; selectedIndex: number | null };

export const TrendBars = ({ points, color, selectedIndex, width }: TrendBarsProps & { width: number }) => {
  const theme = useTheme();
  // chart-kit skips a null value, but a gap needs a marker.
  const data = points.map(({ day, value }) => ({ day, value: value ?? 0 }));

  const renderBar = ({ bar, radius }: BarChartRenderBarProps<(typeof data)[number]>) => {
    const opacity = selectedIndex === null || selectedIndex === bar.dataIndex ? 1 : 0.35;
    if (points[bar.dataIndex]?.value === null) {
      const x = bar.x + bar.width / 2;
      return (
        <Line
          x1={x}
          x2={x}
          y1={PLOT_INSETS.top}
          y2={bar.baselineY}
          stroke={theme.warning}
          strokeWidth={1.5}
          strokeDasharray="3 3"
          opacity={opacity}
        />
      );
    }
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const y = bar.value < 0 ? bar.baselineY : bar.baselineY - height;
    return (
      <Rect
        x={bar.x}
        y={y}
        width={bar.width}
        height={height}
        rx={radius}
        fill={bar.value === 0 ? theme.divider : color}
        opacity={opacity}
      />
    );
  };

  return (
    <BarChart
      data={data}
      xKey="day"
      yKey="value"
      width={width}
      height={CHART_HEIGHT}
      yDomain={{ includeZero: true, max: Math.max(MIN_AXIS_MAX, ...data.map(({ value }) => value)), nice: true }}
      yTickCount={3}
      formatYLabel={(value) => formatAxisValue(value).padStart(AXIS_LABEL_LENGTH)}
      showXAxisLabels={false}
      barRadius={2.5}
      barWidthRatio={0.84}
      renderBar={renderBar}
      theme={{
        background: "transparent",
        plotBackground: theme.surface,
        grid: theme.divider,
        mutedText: theme.secondaryText,
        typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: AXIS_FONT_SIZE },
      }}
    />
  );
};
