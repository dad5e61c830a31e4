import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import type { Theme } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { FONT_FAMILIES } from "../Theme/Typography";
import { AppText } from "./AppText";

type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  /** Replaces the hint while set. */
  error?: string;
  /** A control at the trailing edge of the label's line. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export const TextField = ({ label, hint, error, accessory, style, onFocus, onBlur, ...inputProps }: TextFieldProps) => {
  const theme = useTheme();
  const styles = getStyles(theme);
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="label">{label}</AppText>
        {accessory}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        placeholderTextColor={theme.secondaryText}
        maxFontSizeMultiplier={1.6}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {note !== undefined && (
        <AppText
          variant="caption"
          role={error === undefined ? undefined : "alert"}
          color={error === undefined ? "secondaryText" : "danger"}
        >
          {note}
        </AppText>
      )}
    </View>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    labelLine: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    input: {
      minHeight: 48,
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderRadius: 12,
      borderWidth: 1.5,
      borderColor: theme.divider,
      outlineWidth: 0,
      outlineStyle: "solid",
      backgroundColor: theme.background,
      color: theme.text,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 16,
    },
    multiline: { minHeight: 96, textAlignVertical: "top" },
    focused: { borderColor: theme.primary },
    invalid: { borderColor: theme.danger },
  });
