import type { ComponentPropsWithRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { PAGE_MARGIN, PILL_RADIUS, TOUCH_TARGET } from "../Theme/Layout";
import type { ThemeColors } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type ChipProps = {
  label: string;
  onPress?(): void;
  accessibilityLabel?: string;
  /** Leave undefined for a chip that is an action and not one of several choices. */
  isSelected?: boolean;
  icon?: IconName;
  hasChevron?: boolean;
  /** The unselected background: the default suits the page, "surfaceVariant" a card. */
  fill?: keyof ThemeColors;
};

const CHIP_HEIGHT = 36;
const VERTICAL_SLOP = (TOUCH_TARGET - CHIP_HEIGHT) / 2;

export const Chip = ({
  label,
  onPress,
  accessibilityLabel,
  isSelected,
  icon,
  hasChevron,
  fill = "surface",
}: ChipProps) => {
  const theme = useTheme();
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      hitSlop={VERTICAL_SLOP}
      onPress={onPress}
      style={[styles.chip, hasChevron && styles.withChevron, { backgroundColor: theme[isSelected ? "primary" : fill] }]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-down" size={18} color={color} />}
    </Touchable>
  );
};

/** A row of chips inside the page margins that scrolls to the screen's edges. */
export const ChipRow = ({ style, contentContainerStyle, ...props }: ComponentPropsWithRef<typeof ScrollView>) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.row, style]}
    contentContainerStyle={[styles.rowContent, contentContainerStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: PILL_RADIUS,
  },
  withChevron: { paddingRight: 10 },
  label: { flexShrink: 1 },
  // Touches outside a scroll view's bounds are lost, so it includes the chips' hit slop.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN, marginVertical: -VERTICAL_SLOP },
  rowContent: { alignItems: "center", gap: 8, paddingHorizontal: PAGE_MARGIN, paddingVertical: VERTICAL_SLOP },
});
