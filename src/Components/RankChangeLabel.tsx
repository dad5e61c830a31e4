import { StyleSheet, View } from "react-native";
import { describeRankChange, type RankChange } from "../Model/Rank";
import { PILL_RADIUS } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { TEXT_VARIANTS, type TextVariant } from "../Theme/Typography";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

type RankChangeLabelProps = { change: RankChange; variant?: TextVariant };

/** An arrow with the number of ranks moved, "NEW", "Out", or nothing for an app that stayed unranked. */
export const RankChangeLabel = ({ change, variant = "label" }: RankChangeLabelProps) => {
  const theme = useTheme();
  if (change.kind === "unranked") return null;
  const label = describeRankChange(change);

  if (change.kind === "entered") {
    return (
      <View accessible aria-label={label} style={[styles.pill, { backgroundColor: theme.primary }]}>
        <AppText variant="badge" weight="bold" color="onPrimary">
          NEW
        </AppText>
      </View>
    );
  }

  const direction = change.kind === "left" ? -1 : Math.sign(change.delta);
  const color = direction === 0 ? "secondaryText" : direction > 0 ? "rising" : "falling";
  return (
    <View accessible aria-label={label} style={styles.row}>
      {direction !== 0 && (
        <Icon name={direction > 0 ? "arrow-up" : "arrow-down"} size={TEXT_VARIANTS[variant].fontSize} color={color} />
      )}
      <AppText variant={variant} color={color} isTabular>
        {change.kind === "left" ? "Out" : Math.abs(change.delta)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  pill: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: PILL_RADIUS },
});
