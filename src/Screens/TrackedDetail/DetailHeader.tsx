import { AppHeader } from "../../Components/AppHeader";
import { useNow } from "../../Hooks/useNow";
import type { ChartId } from "../../Model/Chart";
import { getShortCountryName } from "../../Model/Country";
import { joinCaption } from "../../Model/Format";
import type { SeriesState } from "../../Model/Snapshot";
import { formatAge } from "../../Model/Time";
import type { TrackedApp } from "../../Model/TrackedApp";

type DetailHeaderProps = { app: TrackedApp; chartId: ChartId | null; series: SeriesState | null };

/** Names the selected country, since its chip shows only a flag. */
export const DetailHeader = ({ app, chartId, series }: DetailHeaderProps) => {
  const now = useNow();
  const caption = joinCaption(
    chartId ? getShortCountryName(chartId.country) : app.seller,
    series && `Updated ${formatAge(series.refreshedAt, now)}`,
  );
  return <AppHeader app={app} caption={caption} />;
};
