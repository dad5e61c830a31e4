import { StyleSheet, View } from "react-native";
import { CountryChip } from "../../Components/CountryChip";
import { getCategoryOption, getPlatformOption } from "../../Components/Option";
import { PickerChip } from "../../Components/PickerChip";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { useSettings } from "../../Hooks/useSettings";
import { listBrowsableSubgenreIds, listCategoryIds } from "../../Model/Category";
import { CHART_LISTS, LIST_NAMES, type ChartId } from "../../Model/Chart";
import { PLATFORMS } from "../../Model/Platform";

const LIST_OPTIONS = CHART_LISTS.map((list) => ({ value: list, label: LIST_NAMES[list] }));
const PLATFORM_OPTIONS = PLATFORMS.map(getPlatformOption);

type ChartPickersProps = { chartId: ChartId; onChange(changes: Partial<ChartId>): void };

export const ChartPickers = ({ chartId, onChange }: ChartPickersProps) => {
  const { defaultCountries } = useSettings();
  const categoryIds = [...listCategoryIds(chartId.platform), ...listBrowsableSubgenreIds(chartId.platform)];
  return (
    <>
      <SegmentedControl
        label="List"
        options={LIST_OPTIONS}
        value={chartId.list}
        onChange={(list) => onChange({ list })}
      />
      <View style={styles.chips}>
        <PickerChip
          label="Platform"
          options={PLATFORM_OPTIONS}
          value={chartId.platform}
          onChange={(platform) => onChange({ platform })}
        />
        <CountryChip
          isCompact
          country={chartId.country}
          pinnedCountries={defaultCountries}
          onChange={(country) => onChange({ country })}
        />
        <PickerChip
          label="Category"
          options={categoryIds.map(getCategoryOption)}
          value={chartId.categoryId}
          onChange={(categoryId) => onChange({ categoryId })}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
