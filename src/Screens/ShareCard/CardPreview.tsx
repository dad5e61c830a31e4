import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { describeChart } from "../../Model/ChartLabel";
import { CARD_ASPECT_RATIO } from "../../Model/ShareCard";
import { formatDay } from "../../Model/Time";
import { useTheme } from "../../Theme/ThemeContext";
import { RankCard, type CardContent } from "./RankCard";

type CardPreviewProps = { content: CardContent; maxWidth: number };

/** Shrinks the card to the height that the controls leave, so that they stay in view on a small screen. */
export const CardPreview = ({ content, maxWidth }: CardPreviewProps) => {
  const { app, rank, chartId, rankedAt } = content;
  const maxHeight = maxWidth / CARD_ASPECT_RATIO;
  const [availableHeight, setAvailableHeight] = useState(maxHeight);
  return (
    <View
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      style={[styles.area, { height: maxHeight }]}
    >
      <View
        accessible
        role="img"
        aria-label={`${app.name}, number ${rank}, ${describeChart(chartId)}, ${formatDay(rankedAt)}`}
        style={styles.frame}
      >
        <RankCard content={content} width={availableHeight * CARD_ASPECT_RATIO} />
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: useTheme().divider }]} />
      </View>
    </View>
  );
};

const CORNER_RADIUS = 22;

const styles = StyleSheet.create({
  area: { flexShrink: 1, alignItems: "center" },
  frame: { position: "absolute", borderRadius: CORNER_RADIUS, overflow: "hidden" },
  outline: { borderRadius: CORNER_RADIUS, borderWidth: StyleSheet.hairlineWidth },
});
