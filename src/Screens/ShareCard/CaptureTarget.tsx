import type { Ref } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { CARD_IMAGE_SIZE } from "../../Model/ShareCard";
import { useTheme } from "../../Theme/ThemeContext";
import { RankCard, type CardContent } from "./RankCard";

type CaptureTargetProps = { content: CardContent; onIconSettled(): void; ref: Ref<View> };

/**
 * A copy of the card at the image's pixel size, so that the capture is not scaled up from a small preview.
 * It is covered and not hidden, because a view that is not drawn cannot be captured.
 */
export const CaptureTarget = ({ content, onIconSettled, ref }: CaptureTargetProps) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
    <View ref={ref} testID="capture-target" collapsable={false} style={styles.card}>
      <RankCard content={content} width={CARD_IMAGE_SIZE.width / PixelRatio.get()} onIconSettled={onIconSettled} />
    </View>
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().background }]} />
  </View>
);

const styles = StyleSheet.create({
  container: { overflow: "hidden", pointerEvents: "none" },
  card: { position: "absolute" },
});
