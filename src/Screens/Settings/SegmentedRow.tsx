import { StyleSheet, View } from "react-native";
import { ListRow, type ListRowProps } from "../../Components/List";
import type { Option } from "../../Components/Option";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { GAP } from "../../Theme/Layout";

type SegmentedRowProps<Value> = Pick<ListRowProps, "icon" | "title" | "description"> & {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** A setting whose few choices are all visible under its title. */
export const SegmentedRow = <Value,>({ options, value, onChange, ...rowProps }: SegmentedRowProps<Value>) => (
  <View style={styles.row}>
    <ListRow {...rowProps} />
    <SegmentedControl label={rowProps.title} options={options} value={value} onChange={onChange} />
  </View>
);

const styles = StyleSheet.create({
  row: { paddingBottom: GAP },
});
