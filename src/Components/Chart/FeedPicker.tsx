import { getChartKey, parseChartKey, type ChartId } from "../../Model/Chart";
import { formatFeed } from "../../Model/ChartLabel";
import type { ChipProps } from "../Chip";
import { PickerChip } from "../PickerChip";

type FeedPickerProps = Pick<ChipProps, "fill"> & {
  chartIds: readonly ChartId[];
  chartId: ChartId;
  onChange(chartId: ChartId): void;
};

/** Chooses the category, platform and list among those of `chartIds` that are in the country of `chartId`. */
export const FeedPicker = ({ chartIds, chartId, onChange, fill }: FeedPickerProps) => (
  <PickerChip
    label="Chart"
    fill={fill}
    options={chartIds
      .filter(({ country }) => country === chartId.country)
      .map((option) => ({ value: getChartKey(option), label: formatFeed(option) }))}
    value={getChartKey(chartId)}
    onChange={(chartKey) => onChange(parseChartKey(chartKey))}
  />
);
