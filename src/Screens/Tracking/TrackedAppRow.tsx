import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "../../Components/AppText";
import { Icon } from "../../Components/Icon";
import { Touchable } from "../../Components/Touchable";
import { useIsLoadingRanks } from "../../Hooks/useRefresh";
import { describeSummary, type TrackingSummary } from "../../Model/TrackingSummary";
import { CARD_RADIUS, GAP } from "../../Theme/Layout";
import { AccentTheme, useTheme } from "../../Theme/ThemeContext";
import { TrackedAppCard } from "./TrackedAppCard";

type TrackedAppRowProps = { summary: TrackingSummary; now: number; onPress(): void; onDelete(): void };

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

/** A card that opens on a tap, and reveals Delete on a swipe to the left. */
export const TrackedAppRow = ({ summary, now, onPress, onDelete }: TrackedAppRowProps) => {
  const { app, bestSeries } = summary;
  const theme = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  // "Not in the top 100" would be premature while other charts are still loading.
  const isLoading = useIsLoadingRanks(app.id) && !bestSeries?.latest.rank;

  const closeAndDelete = () => {
    swipeableRef.current?.close();
    onDelete();
  };

  const renderDeleteAction = () => (
    <Touchable
      aria-label={`Delete ${app.name}`}
      onPress={closeAndDelete}
      style={[styles.deleteAction, { backgroundColor: theme.danger }]}
    >
      <Icon name="trash-can-outline" color="onPrimary" />
      <AppText variant="label" color="onPrimary">
        Delete
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.row}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        containerStyle={styles.swipeable}
      >
        {/* Opaque, so that the action does not show through the pressed card. */}
        <View style={{ backgroundColor: theme.background }}>
          <Touchable
            aria-label={`${app.name}, ${isLoading ? "checking the charts" : describeSummary(summary, now)}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onDelete}
            onPress={isSwiped ? undefined : onPress}
          >
            <AccentTheme colorIndex={app.colorIndex}>
              <TrackedAppCard summary={summary} now={now} isLoading={isLoading} />
            </AccentTheme>
          </Touchable>
        </View>
      </Swipeable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: GAP },
  swipeable: { borderRadius: CARD_RADIUS },
  deleteAction: {
    width: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    marginLeft: 8,
    borderRadius: CARD_RADIUS,
  },
});
