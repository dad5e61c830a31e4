import { StyleSheet, View } from "react-native";
import { TOP_BAND_RANK } from "../../Model/History/RankAxis";
import type { RankPlot } from "../../Model/History/RankPlot";
import { applyOpacity } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";
import { PLOT_LABEL_HEIGHT, PlotLabel } from "./PlotLabel";
import type { PlotScale } from "./PlotScale";

export const RANK_LABEL_WIDTH = 32;
const TIME_LABEL_WIDTH = 44;
const MIN_LABELLED_GAP_WIDTH = 48;

type RankAxesProps = { plot: RankPlot; scale: PlotScale; timeLabelTop: number };

/** The labels of both axes, and a tint over each span without data. */
export const RankAxes = ({ plot, scale, timeLabelTop }: RankAxesProps) => {
  const gapColor = applyOpacity(useTheme().secondaryText, 0.06);
  return (
    <>
      {plot.gaps.map(({ from, to }) => {
        const width = scale.getX(to) - scale.getX(from);
        return (
          <View key={from} style={[styles.gap, { left: scale.getX(from), width, backgroundColor: gapColor }]}>
            {width >= MIN_LABELLED_GAP_WIDTH && <PlotLabel style={styles.gapLabel}>No data</PlotLabel>}
          </View>
        );
      })}
      {plot.rankAxis.ticks.map(({ rank, label }) => (
        <PlotLabel
          key={rank}
          {...(rank === TOP_BAND_RANK && { color: "primary", weight: "semibold" })}
          style={[styles.rankLabel, { top: scale.getY(rank) - PLOT_LABEL_HEIGHT / 2 }]}
        >
          {label}
        </PlotLabel>
      ))}
      {plot.timeAxis.ticks.map(({ time, label }) => (
        <PlotLabel
          key={time}
          style={[styles.timeLabel, { top: timeLabelTop, left: scale.getX(time) - TIME_LABEL_WIDTH / 2 }]}
        >
          {label}
        </PlotLabel>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  gap: { position: "absolute", top: 0, bottom: 0 },
  gapLabel: { left: 0, right: 0, bottom: 6 },
  rankLabel: { left: -RANK_LABEL_WIDTH - 6, width: RANK_LABEL_WIDTH, textAlign: "right" },
  timeLabel: { width: TIME_LABEL_WIDTH },
});
