import { startOfDay } from "date-fns/startOfDay";
import { selectChart } from "../../Database/Charts";
import { selectChartVersions } from "../../Database/ChartVersions";
import { selectTrackedApps } from "../../Database/TrackedApps";
import type { ChartId } from "../../Model/Chart";
import { createDailyChart, isValidBaseline, type DailyChart } from "../../Model/DailyChart";
import type { AppContext } from "../AppContext";

/**
 * The stored copy of a chart, compared with the newest list from a calendar day before the one it was fetched on.
 * Null when the chart is not stored. Reads the database only.
 */
export const getDailyChart = ({ database }: AppContext, chartId: ChartId): DailyChart | null => {
  const chart = selectChart(database, chartId);
  if (!chart) return null;
  const [baseline] = selectChartVersions(database, chartId, {
    before: startOfDay(chart.fetchedAt).getTime(),
    limit: 1,
  });
  const trackedAppIds = selectTrackedApps(database).map((app) => app.id);
  return createDailyChart(chart, isValidBaseline(baseline) ? baseline : null, trackedAppIds);
};
