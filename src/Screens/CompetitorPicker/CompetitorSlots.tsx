import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "../../Components/AppIcon";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { Icon } from "../../Components/Icon";
import { Touchable } from "../../Components/Touchable";
import { getCompetitorColorIndex } from "../../Model/History/RankLine";
import { MAX_COMPETITORS, type Competitor, type TrackedApp } from "../../Model/TrackedApp";
import { PILL_RADIUS } from "../../Theme/Layout";
import { getSeriesColor, type Theme } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";

const ICON_SIZE = 48;

type CompetitorSlotsProps = {
  owner: TrackedApp;
  competitors: readonly Competitor[];
  onRemove(competitor: Competitor): void;
};

/** The four positions, each with the colour of its line. The height is fixed, so adding one does not move the list. */
export const CompetitorSlots = ({ owner, competitors, onRemove }: CompetitorSlotsProps) => {
  const theme = useTheme();
  const styles = getStyles(theme);
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
          {owner.name} vs.
        </AppText>
        <AppText variant="caption" color="secondaryText" isTabular>
          {competitors.length} of {MAX_COMPETITORS}
        </AppText>
      </View>
      <View style={styles.slots}>
        {range(1, MAX_COMPETITORS + 1).map((position) => {
          const competitor = competitors.find((candidate) => candidate.position === position);
          const color = getSeriesColor(theme, getCompetitorColorIndex(owner.colorIndex, position));
          const caption = (
            <>
              <View style={[styles.swatch, { backgroundColor: competitor ? color : theme.divider }]} />
              <AppText variant="badge" weight="medium" color={competitor ? "text" : "secondaryText"} numberOfLines={1}>
                {competitor?.name ?? "Empty"}
              </AppText>
            </>
          );
          return competitor ? (
            <Touchable
              key={position}
              aria-label={`Remove ${competitor.name}`}
              onPress={() => onRemove(competitor)}
              style={styles.slot}
            >
              <View>
                <AppIcon app={competitor} size={ICON_SIZE} />
                <View style={styles.removeBadge}>
                  <Icon name="close" size={12} color="surface" />
                </View>
              </View>
              {caption}
            </Touchable>
          ) : (
            <View key={position} aria-hidden style={styles.slot}>
              <View style={styles.emptyIcon} />
              {caption}
            </View>
          );
        })}
      </View>
    </Card>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", gap: 8 },
    title: { flex: 1 },
    slots: { flexDirection: "row", gap: 6, paddingTop: 2 },
    slot: { flex: 1, alignItems: "center", gap: 5 },
    swatch: { width: 24, height: 3, borderRadius: PILL_RADIUS },
    emptyIcon: {
      width: ICON_SIZE,
      height: ICON_SIZE,
      borderRadius: 11,
      borderWidth: 1.5,
      borderStyle: "dashed",
      borderColor: theme.divider,
    },
    removeBadge: {
      position: "absolute",
      top: -7,
      right: -7,
      padding: 3,
      borderWidth: 2,
      borderRadius: PILL_RADIUS,
      borderColor: theme.surface,
      backgroundColor: theme.secondaryText,
    },
  });
