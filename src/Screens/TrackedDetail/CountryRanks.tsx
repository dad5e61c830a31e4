import sumBy from "lodash/sumBy";
import takeWhile from "lodash/takeWhile";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { Chip, ChipRow } from "../../Components/Chip";
import { IconButton } from "../../Components/IconButton";
import type { ChartId } from "../../Model/Chart";
import { getCountryFlag, getCountryName, type CountryCode } from "../../Model/Country";
import { listCountryRanks } from "../../Model/History/ChartChoice";
import { formatPosition } from "../../Model/Rank";
import type { SeriesState } from "../../Model/Snapshot";
import type { TrackedApp } from "../../Model/TrackedApp";
import { PAGE_MARGIN } from "../../Theme/Layout";

type CountryRanksProps = {
  app: TrackedApp;
  states: readonly SeriesState[];
  chartId: ChartId;
  onSelect(chartId: ChartId): void;
  onEdit(): void;
};

const CHIP_GAP = 8;
const HIT_SLOP = 4;
/** With more chips than fit on a phone, the editor's button gives their count. */
const VISIBLE_CHIP_COUNT = 4;
/** The distance between the left edge and the selected chip, which leaves the chip before it in view. */
const SELECTED_CHIP_INSET = 120;

/** One chip per country with its latest rank in the selected category, platform and list. Scrolls to the selected one. */
export const CountryRanks = ({ app, states, chartId, onSelect, onEdit }: CountryRanksProps) => {
  const rowRef = useRef<ScrollView>(null);
  const [chipWidths, setChipWidths] = useState<Record<CountryCode, number>>({});
  const countryRanks = listCountryRanks(app.countries, states, chartId);
  const precedingRanks = takeWhile(countryRanks, ({ country }) => country !== chartId.country);
  const selectedOffset = sumBy(precedingRanks, ({ country }) => (chipWidths[country] ?? 0) + CHIP_GAP);

  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0) });
  }, [selectedOffset]);

  const saveChipWidth = (country: CountryCode, width: number) =>
    setChipWidths((widths) => ({ ...widths, [country]: width }));

  return (
    <View style={styles.container}>
      <ChipRow ref={rowRef} style={styles.row} contentContainerStyle={styles.rowContent}>
        {countryRanks.map(({ country, position }) => (
          <View
            key={country}
            onLayout={({ nativeEvent }) => saveChipWidth(country, nativeEvent.layout.width)}
            style={styles.chipFrame}
          >
            <Chip
              label={`${getCountryFlag(country)} ${position ? formatPosition(position) : country}`}
              accessibilityLabel={`${getCountryName(country)}, ${position ? formatPosition(position) : "no rank yet"}`}
              isSelected={country === chartId.country}
              onPress={() => onSelect({ ...chartId, country })}
            />
          </View>
        ))}
      </ChipRow>
      {countryRanks.length > VISIBLE_CHIP_COUNT ? (
        <View style={styles.editFrame}>
          <Chip
            icon="pencil-outline"
            label={String(countryRanks.length)}
            accessibilityLabel="Edit countries"
            onPress={onEdit}
          />
        </View>
      ) : (
        <IconButton icon="pencil-outline" label="Edit countries" fill="surface" onPress={onEdit} />
      )}
    </View>
  );
};

// Touches outside a parent's bounds are lost, so `container` and the frames include the hit slop of their children.
const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    gap: CHIP_GAP,
    marginHorizontal: -PAGE_MARGIN,
    marginVertical: -HIT_SLOP,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: HIT_SLOP,
  },
  row: { flexShrink: 1, marginRight: 0 },
  rowContent: { gap: CHIP_GAP, paddingRight: 0, paddingVertical: 0 },
  editFrame: { paddingVertical: HIT_SLOP, marginVertical: -HIT_SLOP },
  chipFrame: { paddingVertical: HIT_SLOP },
});
