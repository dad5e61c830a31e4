import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { AppText } from "../../Components/AppText";
import { SegmentedControl } from "../../Components/SegmentedControl";
import type { WidgetSnapshot } from "../../Model/WidgetSnapshot";
import { CARD_RADIUS, GAP } from "../../Theme/Layout";
import { THEMES } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";
import { SLOT_NAMES } from "./SlotNames";
import { AppRankPreview, RankListPreview } from "./WidgetPreviews";

const WIDGET_OPTIONS = [
  { value: "appRank", label: "App Rank" },
  { value: "apps", label: "My Apps" },
  { value: "movers", label: "Top Movers" },
] as const;

/** Each widget on a wallpaper, drawn from the snapshot that the real widgets read. */
export const WidgetGallery = ({ snapshot }: { snapshot: WidgetSnapshot }) => {
  const [widget, setWidget] = useState<(typeof WIDGET_OPTIONS)[number]["value"]>("apps");
  return (
    <>
      <SegmentedControl label="Widget preview" options={WIDGET_OPTIONS} value={widget} onChange={setWidget} />
      <View style={styles.homeScreen}>
        <Wallpaper />
        {widget === "appRank" ? (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.widgets}>
            {snapshot.apps.rows.map((row, slotIndex) => (
              <LabelledWidget key={slotIndex} label={SLOT_NAMES[slotIndex]}>
                <AppRankPreview row={row} />
              </LabelledWidget>
            ))}
          </ScrollView>
        ) : (
          <View style={styles.widgets}>
            <LabelledWidget label="Chartcrest">
              <RankListPreview list={snapshot[widget]} />
            </LabelledWidget>
          </View>
        )}
      </View>
    </>
  );
};

const Wallpaper = () => {
  const opacity = useTheme().variant === "dark" ? 0.6 : 1;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="wallpaper" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={THEMES.light.primary} />
          <Stop offset="1" stopColor={THEMES.light.series[3]} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#wallpaper)" opacity={opacity} />
    </Svg>
  );
};

const LabelledWidget = ({ label, children }: { label: string | undefined; children: ReactNode }) => (
  <View style={styles.labelledWidget}>
    {children}
    <AppText variant="badge" weight="medium" color="onHeader" style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  homeScreen: { borderRadius: CARD_RADIUS, overflow: "hidden" },
  widgets: {
    flexGrow: 1,
    flexDirection: "row",
    justifyContent: "center",
    gap: GAP,
    paddingHorizontal: GAP,
    paddingTop: 22,
    paddingBottom: GAP,
  },
  labelledWidget: { flexShrink: 1, gap: 6 },
  label: { textAlign: "center" },
});
