import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, and pressed and disabled states. */
export const Touchable = ({ style, disabled, role = "button", ...props }: TouchableProps) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
