import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ModalScreen } from "../../Components/ModalScreen";
import type { Option } from "../../Components/Option";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { usePageBottomPadding } from "../../Components/usePageBottomPadding";
import { useCardTrend } from "../../Hooks/useShareCard";
import type { ModalProps } from "../../Navigation/Routes";
import { GAP, PAGE_MARGIN } from "../../Theme/Layout";
import type { ThemeVariant } from "../../Theme/Theme";
import { CaptureTarget } from "./CaptureTarget";
import { CardActions } from "./CardActions";
import { CardPreview } from "./CardPreview";

const MAX_PREVIEW_WIDTH = 560;

const VARIANT_OPTIONS: Option<ThemeVariant>[] = [
  { value: "light", label: "Light", icon: "white-balance-sunny" },
  { value: "dark", label: "Dark", icon: "weather-night" },
];

export const ShareCardScreen = ({ navigation, route: { params: sharedRank } }: ModalProps<"ShareCard">) => {
  const [variant, setVariant] = useState<ThemeVariant>("dark");
  const [cardView, setCardView] = useState<View | null>(null);
  const [isIconSettled, setIsIconSettled] = useState(sharedRank.app.iconUrl === null);
  const content = { ...sharedRank, trend: useCardTrend(sharedRank), variant };
  const width = Math.min(useWindowDimensions().width - 2 * PAGE_MARGIN, MAX_PREVIEW_WIDTH);
  return (
    <ModalScreen title="Share card" onClose={navigation.goBack}>
      <View style={styles.page}>
        <CaptureTarget ref={setCardView} content={content} onIconSettled={() => setIsIconSettled(true)} />
        <View style={[styles.column, { width, paddingBottom: usePageBottomPadding() }]}>
          <CardPreview content={content} maxWidth={width} />
          <SegmentedControl label="Card theme" options={VARIANT_OPTIONS} value={variant} onChange={setVariant} />
          <CardActions cardView={isIconSettled ? cardView : null} />
        </View>
      </View>
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center" },
  column: { flex: 1, gap: GAP },
});
