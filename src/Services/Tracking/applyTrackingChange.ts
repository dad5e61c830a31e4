import { selectChartVersions } from "../../Database/ChartVersions";
import { runInTransaction, type Database } from "../../Database/Database";
import { insertSnapshots, selectLatestSnapshot } from "../../Database/Snapshots";
import { isValidBaseline } from "../../Model/DailyChart";
import { AppStoreError } from "../../Model/Errors";
import { findPosition } from "../../Model/Rank";
import type { AppContext } from "../AppContext";
import { getChart } from "../Charts/getChart";
import { getAddedTargets, getChartTargets, type ChartTarget } from "./ChartTargets";
import { recordChart } from "./recordChart";

/** Extends each series with the stored versions of its chart that are newer than its last snapshot. */
const backfillHistory = (database: Database, { chartId, appIds }: ChartTarget): void => {
  const versions = selectChartVersions(database, chartId).filter(isValidBaseline);
  for (const appId of appIds) {
    const latestTakenAt = selectLatestSnapshot(database, { appId, chartId })?.takenAt ?? 0;
    const snapshots = versions
      .filter(({ takenAt }) => takenAt > latestTakenAt)
      .map((version) => ({ ...findPosition(version.appIds, appId), takenAt: version.takenAt }));
    insertSnapshots(database, { appId, chartId }, snapshots);
  }
};

const takeBaseline = async (context: AppContext, { chartId, appIds }: ChartTarget): Promise<void> => {
  try {
    const chart = await getChart(context, chartId, { priority: "interactive", keepsVersions: true });
    recordChart(context.database, chart, appIds, { firesAlerts: false });
    context.dataChanges.notify("tracking");
  } catch (error) {
    // The series stays due, so the next refresh fetches its chart first.
    if (!(error instanceof AppStoreError)) throw error;
  }
};

const takeBaselines = async (context: AppContext, appId: string, targets: ChartTarget[]): Promise<void> => {
  const { refreshStore } = context;
  refreshStore.setState(({ loadingAppIds }) => ({ loadingAppIds: [...loadingAppIds, appId] }));
  try {
    await Promise.all(targets.map((target) => takeBaseline(context, target)));
  } finally {
    refreshStore.setState(({ loadingAppIds }) => ({
      loadingAppIds: loadingAppIds.filter((_, index) => index !== loadingAppIds.indexOf(appId)),
    }));
  }
};

/**
 * Synchronously commits `writeChange` together with the stored history of every series that it adds, and throws when
 * that fails. The returned promise resolves when each of those series has tried to take its first snapshot.
 */
export const applyTrackingChange = (context: AppContext, appId: string, writeChange: () => void): Promise<void> => {
  const { database, dataChanges } = context;
  const addedTargets = runInTransaction(database, () => {
    const previousTargets = getChartTargets(database);
    writeChange();
    const targets = getAddedTargets(previousTargets, getChartTargets(database));
    targets.forEach((target) => backfillHistory(database, target));
    return targets;
  });
  dataChanges.notify("tracking");
  return takeBaselines(context, appId, addedTargets);
};
