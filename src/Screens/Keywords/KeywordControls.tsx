import { StyleSheet, View } from "react-native";
import { Chip, ChipRow } from "../../Components/Chip";
import type { Option } from "../../Components/Option";
import { PickerChip } from "../../Components/PickerChip";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { useCopyKeywords } from "../../Hooks/useKeywords";
import { useShowToast } from "../../Hooks/useShowToast";
import { formatCount } from "../../Model/Format";
import {
  KEYWORD_SOURCES,
  SOURCE_NAMES,
  type KeywordFilter,
  type KeywordKind,
  type KeywordMatch,
} from "../../Model/Keywords/Keyword";

export type KeywordSelection = KeywordFilter & { showsGap: boolean };

export const DEFAULT_SELECTION: KeywordSelection = { source: null, kind: null, showsGap: false };

const VIEW_OPTIONS: Option<boolean>[] = [
  { value: false, label: "This app" },
  { value: true, label: "Competitor gap" },
];

const KIND_OPTIONS: Option<KeywordKind | "all">[] = [
  { value: "all", label: "All keywords" },
  { value: "word", label: "Words only" },
  { value: "phrase", label: "Phrases only" },
];

type KeywordControlsProps = {
  selection: KeywordSelection;
  onChange(selection: KeywordSelection): void;
  /** Only a tracked app has competitors. */
  isTracked: boolean;
  /** The rows on display, which Copy exports. */
  matches: readonly KeywordMatch[];
};

export const KeywordControls = ({ selection, onChange, isTracked, matches }: KeywordControlsProps) => {
  const copyKeywords = useCopyKeywords();
  const showToast = useShowToast();
  const countLabel = formatCount(matches.length, "keyword");
  return (
    <>
      {isTracked && (
        <SegmentedControl
          label="Keywords of"
          options={VIEW_OPTIONS}
          value={selection.showsGap}
          onChange={(showsGap) => onChange({ ...selection, showsGap })}
        />
      )}
      <ChipRow>
        {[null, ...KEYWORD_SOURCES].map((source) => (
          <Chip
            key={source ?? "all"}
            label={source === null ? "All" : SOURCE_NAMES[source]}
            isSelected={source === selection.source}
            onPress={() => onChange({ ...selection, source })}
          />
        ))}
      </ChipRow>
      <View style={styles.row}>
        <PickerChip
          label="Show"
          options={KIND_OPTIONS}
          value={selection.kind ?? "all"}
          onChange={(kind) => onChange({ ...selection, kind: kind === "all" ? null : kind })}
        />
        {matches.length > 0 && (
          <Chip
            icon="content-copy"
            label={`Copy ${matches.length}`}
            accessibilityLabel={`Copy ${countLabel}`}
            onPress={() => copyKeywords(matches, { onSuccess: () => showToast(`Copied ${countLabel}`) })}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
});
