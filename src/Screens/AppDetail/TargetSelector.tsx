import { StyleSheet, View } from "react-native";
import { Chip } from "../../Components/Chip";
import { getPlatformOption, type Option } from "../../Components/Option";
import { PickerChip } from "../../Components/PickerChip";
import { LIST_NAMES } from "../../Model/Chart";
import type { StorePlatform } from "../../Model/Platform";
import type { ScanMetric, ScanTarget } from "../../Model/Scan";
import { getPriceLists } from "../../Model/StoreApp";

type TargetSelectorProps = {
  target: ScanTarget;
  onChangePlatform(platform: StorePlatform): void;
  onChangeMetric(metric: ScanMetric): void;
};

export const TargetSelector = ({
  target: { app, platform, metric },
  onChangePlatform,
  onChangeMetric,
}: TargetSelectorProps) => {
  const metricOptions: Option<ScanMetric>[] = [
    {
      value: "downloads",
      label: getPriceLists(app)
        .map((list) => LIST_NAMES[list])
        .join(" & "),
    },
    { value: "grossing", label: LIST_NAMES.grossing },
  ];
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label="Platform" style={styles.platforms}>
        {app.platforms.map(getPlatformOption).map(({ value, label }) => (
          <Chip key={value} label={label} isSelected={value === platform} onPress={() => onChangePlatform(value)} />
        ))}
      </View>
      <PickerChip label="List" options={metricOptions} value={metric} onChange={onChangeMetric} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between", gap: 8 },
  platforms: { flexDirection: "row", gap: 6 },
});
