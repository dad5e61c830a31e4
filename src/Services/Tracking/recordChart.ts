import { insertAlertEvent, isAlertInCooldown } from "../../Database/AlertEvents";
import { selectApp } from "../../Database/Apps";
import { selectChart } from "../../Database/Charts";
import { runInTransaction, type Database } from "../../Database/Database";
import { updateSeriesRefreshTime } from "../../Database/Series";
import { insertSnapshots, selectLatestSnapshot } from "../../Database/Snapshots";
import { selectTrackedApp } from "../../Database/TrackedApps";
import { detectAlertKinds, MAX_ALERT_INTERVAL_MS, type AlertEvent } from "../../Model/Alert";
import { includesChart, getChartAppIds, type Chart } from "../../Model/Chart";
import { findPosition } from "../../Model/Rank";
import { isSnapshotDue, type SeriesId, type Snapshot } from "../../Model/Snapshot";
import { listTrackedChartIds } from "../../Model/TrackedApp";

/** Stores the events that the move from `previous` to `current` fires, as pending and unread. */
export const recordAlerts = (database: Database, seriesId: SeriesId, previous: Snapshot, current: Snapshot): void => {
  const app = selectTrackedApp(database, seriesId.appId);
  if (!app || current.takenAt - previous.takenAt > MAX_ALERT_INTERVAL_MS) return;
  const kinds = detectAlertKinds(app, previous, current);
  // A tracked app can also be a competitor, and fires no alerts in charts that only its owner tracks.
  if (kinds.length === 0 || !includesChart(listTrackedChartIds(app), seriesId.chartId)) return;
  for (const kind of kinds) {
    const event: AlertEvent = {
      ...seriesId,
      kind,
      fromRank: previous.rank,
      toRank: current.rank,
      depth: previous.rank === null ? previous.depth : current.depth,
      firedAt: current.takenAt,
      delivery: "pending",
      isRead: false,
    };
    if (!isAlertInCooldown(database, event)) insertAlertEvent(database, event);
  }
};

/**
 * `getChart` detects a faulty empty response by comparing it with the stored copy. Without one, as after Clear cache,
 * a single empty response proves nothing, so it counts only once a second fetch repeats it.
 */
const isUnconfirmedEmpty = (database: Database, chart: Chart): boolean =>
  chart.entries.length === 0 &&
  chart.changedAt === chart.fetchedAt &&
  !selectChart(database, chart.id)?.departedEntries.length;

/**
 * Commits the snapshots and alerts that `chart` gives for `appIds` in one transaction. Recording the same fetch twice
 * changes nothing, and an app that was deleted while the chart loaded is skipped. The caller notifies "tracking".
 */
export const recordChart = (
  database: Database,
  chart: Chart,
  appIds: Iterable<string>,
  { firesAlerts }: { firesAlerts: boolean },
): void => {
  if (isUnconfirmedEmpty(database, chart)) return;
  const chartAppIds = getChartAppIds(chart);
  runInTransaction(database, () => {
    for (const appId of appIds) {
      if (!selectApp(database, appId)) continue;
      const seriesId = { appId, chartId: chart.id };
      const current = { ...findPosition(chartAppIds, appId), takenAt: chart.fetchedAt };
      const previous = selectLatestSnapshot(database, seriesId, current.takenAt);
      if (!previous || isSnapshotDue(previous, current, chart.changedAt)) {
        insertSnapshots(database, seriesId, [current]);
        if (previous && firesAlerts) recordAlerts(database, seriesId, previous, current);
      }
      updateSeriesRefreshTime(database, seriesId, chart.fetchedAt);
    }
  });
};
