import uniqBy from "lodash/uniqBy";
import { FeedPicker } from "../../Components/Chart/FeedPicker";
import { ChipRow } from "../../Components/Chip";
import { PageControls } from "../../Components/Page";
import { getCountryOption } from "../../Components/Option";
import { PickerChip } from "../../Components/PickerChip";
import { useCompetitors } from "../../Hooks/useCompetitors";
import { getChartKey, type ChartId } from "../../Model/Chart";
import { findSeries, listHistoryChartIds } from "../../Model/History/ChartChoice";
import type { SeriesState } from "../../Model/Snapshot";
import { listCompetitorChartIds, type TrackedApp } from "../../Model/TrackedApp";
import { RefreshBanner } from "../Shared/RefreshBanner";

type CompareControlsProps = {
  app: TrackedApp;
  states: readonly SeriesState[];
  chartId: ChartId;
  onChange(chartId: ChartId): void;
};

/** Offers the app's charts and the own category of each competitor. */
export const CompareControls = ({ app, states, chartId, onChange }: CompareControlsProps) => {
  const competitorChartIds = useCompetitors(app.id).flatMap((competitor) => listCompetitorChartIds(app, competitor));
  // `chartId` stays an option after the only competitor in its category is removed.
  const chartIds = uniqBy([...listHistoryChartIds(app, states), ...competitorChartIds, chartId], getChartKey);
  const countryOptions = app.countries.map(getCountryOption);
  return (
    <PageControls>
      <RefreshBanner lastUpdatedAt={findSeries(states, chartId)?.refreshedAt ?? null} />
      <ChipRow>
        <PickerChip
          label="Country"
          options={countryOptions}
          value={chartId.country}
          onChange={(country) => onChange({ ...chartId, country })}
        />
        <FeedPicker chartIds={chartIds} chartId={chartId} onChange={onChange} />
      </ChipRow>
    </PageControls>
  );
};
