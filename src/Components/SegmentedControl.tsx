import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { PILL_RADIUS } from "../Theme/Layout";
import type { Theme } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { Option } from "./Option";
import { Touchable } from "./Touchable";

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
};

export const SegmentedControl = <Value,>({ label, options, value, onChange, style }: SegmentedControlProps<Value>) => {
  const styles = getStyles(useTheme());
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "text" : "secondaryText";
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    track: { flexDirection: "row", padding: 3, borderRadius: PILL_RADIUS, backgroundColor: theme.surfaceVariant },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: 34,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 4,
      paddingHorizontal: 7,
      borderRadius: PILL_RADIUS,
    },
    selectedSegment: { backgroundColor: theme.selectedSegment },
    label: { flexShrink: 1 },
  });
