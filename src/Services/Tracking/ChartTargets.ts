import { selectCompetitors } from "../../Database/CompetitorLinks";
import type { Database } from "../../Database/Database";
import { selectTrackedApps } from "../../Database/TrackedApps";
import { getChartKey, type ChartId } from "../../Model/Chart";
import { listCompetitorChartIds, listTrackedChartIds } from "../../Model/TrackedApp";

/** A chart, and the tracked apps and competitors whose rank is read from it. */
export type ChartTarget = { chartId: ChartId; appIds: Set<string> };

/** Every chart that tracking needs, once, keyed by chart key. */
export const getChartTargets = (database: Database): Map<string, ChartTarget> => {
  const targets = new Map<string, ChartTarget>();
  const addSeries = (appId: string, chartIds: ChartId[]) => {
    for (const chartId of chartIds) {
      const chartKey = getChartKey(chartId);
      const target = targets.get(chartKey) ?? { chartId, appIds: new Set<string>() };
      target.appIds.add(appId);
      targets.set(chartKey, target);
    }
  };
  for (const app of selectTrackedApps(database)) {
    addSeries(app.id, listTrackedChartIds(app));
    for (const competitor of selectCompetitors(database, app.id)) {
      addSeries(competitor.id, listCompetitorChartIds(app, competitor));
    }
  }
  return targets;
};

/** The series in `current` that `previous` lacks. */
export const getAddedTargets = (previous: Map<string, ChartTarget>, current: Map<string, ChartTarget>): ChartTarget[] =>
  [...current].flatMap(([chartKey, { chartId, appIds }]) => {
    const addedAppIds = [...appIds].filter((appId) => !previous.get(chartKey)?.appIds.has(appId));
    return addedAppIds.length > 0 ? { chartId, appIds: new Set(addedAppIds) } : [];
  });
