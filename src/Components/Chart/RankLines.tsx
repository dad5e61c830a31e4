import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { TOP_BAND_RANK } from "../../Model/History/RankAxis";
import type { RankPlot } from "../../Model/History/RankPlot";
import { getSeriesColor } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";
import type { PlotSize } from "./PlotScale";

/** The space that `LineChart` leaves around its plot area when it draws no labels. It has no prop for this. */
export const LINE_CHART_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };

const DIMMED_OPACITY = 0.2;

type Row = Record<string, Date | number | null>;

/**
 * The lines have different snapshot times, so each gets rows of its own, in which the other lines are null. A row of
 * nulls ends each segment, and one at each end of the time axis fixes its domain.
 */
const listRows = ({ lines, rankAxis, timeAxis }: RankPlot): Row[] => {
  const nullRanks = Object.fromEntries(lines.map(({ app }) => [app.id, null]));
  const createNullRow = (time: number): Row => ({ ...nullRanks, time: new Date(time) });
  const segmentRows = lines.flatMap(({ app, segments }) =>
    segments.flatMap((segment) => [
      ...segment.map(({ takenAt, rank }) => ({ ...createNullRow(takenAt), [app.id]: rank ?? rankAxis.bottomRank })),
      createNullRow(timeAxis.to),
    ]),
  );
  return [createNullRow(timeAxis.from), ...segmentRows];
};

const formatEmptyLabel = () => "";

type RankLinesProps = { plot: RankPlot; size: PlotSize; highlightedAppId: string | null };

/** The grid, the Top 10 band and the lines. The first line is the thickest and lies on top. */
export const RankLines = ({ plot, size, highlightedAppId }: RankLinesProps) => {
  const theme = useTheme();
  const { topRank, bottomRank, hasUnranked, ticks } = plot.rankAxis;
  const hasBandEdge = topRank < TOP_BAND_RANK && TOP_BAND_RANK < bottomRank;
  const series = plot.lines.map(({ app, colorIndex }, index) => ({
    yKey: app.id,
    color: getSeriesColor(theme, colorIndex),
    strokeWidth: (highlightedAppId === null ? index === 0 : app.id === highlightedAppId) ? 2.5 : 1.5,
    strokeOpacity: highlightedAppId === null || app.id === highlightedAppId ? 1 : DIMMED_OPACITY,
  }));
  const gridLines = ticks.map(({ rank }) =>
    hasUnranked && rank === bottomRank
      ? { y: rank, color: theme.secondaryText, opacity: 0.6, strokeDasharray: [2, 4] }
      : { y: rank, color: theme.divider },
  );

  return (
    <View aria-hidden style={styles.frame}>
      <LineChart
        data={listRows(plot)}
        xKey="time"
        series={[...series].reverse()}
        width={size.width + LINE_CHART_INSETS.left + LINE_CHART_INSETS.right}
        height={size.height + LINE_CHART_INSETS.top + LINE_CHART_INSETS.bottom}
        theme={{ background: "transparent", plotBackground: "transparent" }}
        yDomain={[bottomRank, topRank]}
        referenceLines={gridLines}
        referenceBands={hasBandEdge ? [{ y1: topRank, y2: TOP_BAND_RANK, color: theme.primary, opacity: 0.09 }] : []}
        area={series.length === 1}
        areaFill={{ fromOpacity: 0.16, toOpacity: 0 }}
        showDots={false}
        legend={false}
        decimation={false}
        // Its own labels omit #1 and are spaced by row, not by time. `RankAxes` draws them.
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatXLabel={formatEmptyLabel}
        formatYLabel={formatEmptyLabel}
        accessibilityLabel=""
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { position: "absolute", top: -LINE_CHART_INSETS.top, left: -LINE_CHART_INSETS.left },
});
