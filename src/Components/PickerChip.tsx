import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "../Theme/ThemeContext";
import { FONT_FAMILIES } from "../Theme/Typography";
import { Button } from "./Button";
import { Chip, type ChipProps } from "./Chip";
import type { Option } from "./Option";
import { Sheet } from "./Sheet";

type PickerChipProps<Value> = Pick<ChipProps, "fill"> & {
  /** What is being chosen, such as "Category". */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

const getOptionLabel = <Value,>({ options, value }: PickerChipProps<Value>): string =>
  options.find((option) => option.value === value)?.label ?? "";

const OptionPicker = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isTransparent,
}: PickerChipProps<Value> & { isTransparent?: boolean }) => (
  <Picker
    aria-label={label}
    mode="dropdown"
    selectedValue={value}
    onValueChange={(_value, index) => options[index] && onChange(options[index].value)}
    itemStyle={{ color: useTheme().text, fontFamily: FONT_FAMILIES.regular }}
    style={isTransparent && styles.transparentPicker}
  >
    {options.map((option) => (
      <Picker.Item key={option.value} label={option.label} value={option.value} />
    ))}
  </Picker>
);

// The wheel reports every row that it stops on, so the choice applies only when the user confirms it.
const WheelPickerChip = <Value extends string | number>(props: PickerChipProps<Value>) => {
  const [draftValue, setDraftValue] = useState<Value | null>(null);
  const optionLabel = getOptionLabel(props);

  const confirmDraft = () => {
    if (draftValue !== null) props.onChange(draftValue);
    setDraftValue(null);
  };

  return (
    <>
      <Chip
        label={optionLabel}
        accessibilityLabel={`${props.label}: ${optionLabel}`}
        fill={props.fill}
        hasChevron
        onPress={() => setDraftValue(props.value)}
      />
      <Sheet title={props.label} isVisible={draftValue !== null} onClose={() => setDraftValue(null)}>
        <OptionPicker<Value> {...props} value={draftValue ?? props.value} onChange={setDraftValue} />
        <Button label="Done" onPress={confirmDraft} />
      </Sheet>
    </>
  );
};

// The system dropdown cannot be styled as a chip, so it lies over one, transparent, and takes the touches.
const DropdownPickerChip = <Value extends string | number>(props: PickerChipProps<Value>) => (
  <View style={styles.dropdown}>
    <View aria-hidden>
      <Chip label={getOptionLabel(props)} fill={props.fill} hasChevron />
    </View>
    <View style={styles.pickerFrame}>
      <OptionPicker {...props} isTransparent />
    </View>
  </View>
);

/** A chip that opens the platform's own picker: a wheel in a sheet on iOS, otherwise a dropdown. */
export const PickerChip = Platform.OS === "ios" ? WheelPickerChip : DropdownPickerChip;

const styles = StyleSheet.create({
  dropdown: { flexShrink: 1 },
  pickerFrame: { position: "absolute", top: -4, bottom: -4, left: 0, right: 0, overflow: "hidden" },
  transparentPicker: { width: "100%", height: "100%", opacity: 0 },
});
