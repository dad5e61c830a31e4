import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { PILL_RADIUS } from "../Theme/Layout";
import type { Theme } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { FONT_FAMILIES } from "../Theme/Typography";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

type SearchFieldProps = Pick<TextInputProps, "placeholder" | "autoFocus" | "onSubmitEditing"> & {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  isDisabled?: boolean;
};

export const SearchField = ({ label, isDisabled = false, ...inputProps }: SearchFieldProps) => {
  const theme = useTheme();
  const styles = getStyles(theme);
  return (
    <View style={[styles.field, isDisabled && styles.disabled]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        aria-label={label}
        readOnly={isDisabled}
        aria-disabled={isDisabled}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        placeholderTextColor={theme.secondaryText}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      paddingLeft: 16,
      paddingRight: 4,
      borderRadius: PILL_RADIUS,
      backgroundColor: theme.surface,
    },
    disabled: { backgroundColor: theme.surfaceVariant },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      outlineWidth: 0,
      outlineStyle: "solid",
      color: theme.text,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 17,
    },
  });
