import { Banner } from "../../Components/Banner";
import type { ChartId } from "../../Model/Chart";
import { findChartMoveNotice } from "../../Model/History/ChartMoveNotice";
import type { SeriesState } from "../../Model/Snapshot";
import type { TrackedApp } from "../../Model/TrackedApp";

type ChartMoveBannerProps = {
  app: TrackedApp;
  states: readonly SeriesState[];
  chartId: ChartId;
  rangeStart: number;
  onShowChart(chartId: ChartId): void;
};

/** Links the two parts of a history that a change of price or category split. */
export const ChartMoveBanner = ({ app, states, chartId, rangeStart, onShowChart }: ChartMoveBannerProps) => {
  const notice = findChartMoveNotice(app, states, chartId, rangeStart);
  if (!notice) return null;
  return (
    <Banner
      tone="info"
      icon="swap-horizontal"
      message={notice.message}
      action={{ label: "Show", onPress: () => onShowChart(notice.chartId) }}
    />
  );
};
