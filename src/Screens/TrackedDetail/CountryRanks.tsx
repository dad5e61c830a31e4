import { Chip, ChipRow } from "../../Components/Chip";
import { IconButton } from "../../Components/IconButton";
import type { ChartId } from "../../Model/Chart";
import { getCountryFlag, getCountryName } from "../../Model/Country";
import { listCountryRanks } from "../../Model/History/ChartChoice";
import { formatPosition } from "../../Model/Rank";
import type { SeriesState } from "../../Model/Snapshot";
import type { TrackedApp } from "../../Model/TrackedApp";

type CountryRanksProps = {
  app: TrackedApp;
  states: readonly SeriesState[];
  chartId: ChartId;
  onSelect(chartId: ChartId): void;
  onEdit(): void;
};

/** One chip per country with its latest rank in the selected category, platform and list. */
export const CountryRanks = ({ app, states, chartId, onSelect, onEdit }: CountryRanksProps) => (
  <ChipRow>
    {listCountryRanks(app.countries, states, chartId).map(({ country, position }) => (
      <Chip
        key={country}
        label={`${getCountryFlag(country)} ${position ? formatPosition(position) : country}`}
        accessibilityLabel={`${getCountryName(country)}, ${position ? formatPosition(position) : "no rank yet"}`}
        isSelected={country === chartId.country}
        onPress={() => onSelect({ ...chartId, country })}
      />
    ))}
    <IconButton icon="pencil-outline" label="Edit countries" fill="surface" onPress={onEdit} />
  </ChipRow>
);
