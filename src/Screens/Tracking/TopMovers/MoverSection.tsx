import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText";
import { Icon } from "../../../Components/Icon";
import { ListSection } from "../../../Components/List";
import { Touchable } from "../../../Components/Touchable";
import type { MoveDirection, Mover } from "../../../Model/TopMovers";
import { TOUCH_TARGET } from "../../../Theme/Layout";
import { MoverRow } from "./MoverRow";

/** Few enough that the first screen shows both directions. */
const COLLAPSED_ROW_COUNT = 4;

const HEADINGS = {
  rising: { title: "Rising", icon: "trending-up", emptyMessage: "No app rose in these charts." },
  falling: { title: "Falling", icon: "trending-down", emptyMessage: "No app fell in these charts." },
} as const;

type MoverSectionProps = { direction: MoveDirection; movers: Mover[]; now: number; onPressMover(mover: Mover): void };

export const MoverSection = ({ direction, movers, now, onPressMover }: MoverSectionProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, icon, emptyMessage } = HEADINGS[direction];
  const visibleMovers = isExpanded ? movers : movers.slice(0, COLLAPSED_ROW_COUNT);
  const toggleLabel = isExpanded ? "Show fewer" : `Show top ${movers.length}`;

  return (
    <View testID={`movers-${direction}`}>
      <ListSection>
        <View style={styles.header}>
          <Icon name={icon} color={direction} />
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          {movers.length > COLLAPSED_ROW_COUNT && (
            <Touchable
              aria-label={`${toggleLabel} ${direction} apps`}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.toggle}
            >
              <AppText variant="label" color="primary">
                {toggleLabel}
              </AppText>
            </Touchable>
          )}
        </View>
        {visibleMovers.map((mover) => (
          <MoverRow key={mover.appId} mover={mover} now={now} onPress={onPressMover} />
        ))}
        {movers.length === 0 && (
          <AppText color="secondaryText" style={styles.emptyMessage}>
            {emptyMessage}
          </AppText>
        )}
      </ListSection>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
  toggle: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  emptyMessage: { paddingVertical: 16 },
});
