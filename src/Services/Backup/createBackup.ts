import groupBy from "lodash/groupBy";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";
import { selectAlertEvents } from "../../Database/AlertEvents";
import { selectAppChanges } from "../../Database/AppChanges";
import { selectApps } from "../../Database/Apps";
import { selectCompetitors } from "../../Database/CompetitorLinks";
import type { Database } from "../../Database/Database";
import { selectDataSummary } from "../../Database/DataSummary";
import { selectRefreshTimes } from "../../Database/Series";
import { selectSnapshots } from "../../Database/Snapshots";
import { selectAllSubtitles } from "../../Database/Subtitles";
import { selectTrackedApps } from "../../Database/TrackedApps";
import type { StoredAlert } from "../../Model/Alert";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  type BackupJson,
  type BackupTracking,
} from "../../Model/Backup/BackupFormat";
import { encodeSnapshots } from "../../Model/Backup/SnapshotGroups";
import { getChartKey, parseChartKey } from "../../Model/Chart";
import { UserError } from "../../Model/Errors";
import { formatByteCount } from "../../Model/Format";
import { trackingOptionsSchema, type TrackedApp } from "../../Model/TrackedApp";
import type { AppContext } from "../AppContext";
import { createProgressReporter, type ProgressListener } from "./ProgressReporter";
import { shareTextFile } from "./shareTextFile";

type AppJson = BackupJson["apps"][number];
type AlertJson = AppJson["series"][number]["alerts"][number];

const readTracking = (database: Database, app: TrackedApp): BackupTracking => ({
  ...trackingOptionsSchema.parse(app),
  ...pick(app, "colorIndex", "createdAt"),
  competitors: selectCompetitors(database, app.id).map(({ id, position }) => ({ appId: id, position })),
});

const convertAlert = (alert: StoredAlert): AlertJson => ({
  ...pick(alert, "kind", "fromRank", "toRank", "depth", "firedAt"),
  delivery: alert.delivery === "pending" ? "posted" : alert.delivery,
  isRead: alert.isRead,
});

/** Everything but the snapshots, read synchronously so that apps and links agree. Tracked apps are first, in order. */
const readAppsWithoutSnapshots = (database: Database): AppJson[] => {
  const trackedApps = selectTrackedApps(database);
  const refreshTimes = selectRefreshTimes(database);
  const apps = selectApps(database).map(({ app, updatedAt }) => {
    const trackedApp = trackedApps.find(({ id }) => id === app.id);
    const alerts = sortBy(selectAlertEvents(database, { appId: app.id }), ["firedAt", "kind"]);
    const alertsByChartKey = groupBy(alerts, ({ chartId }) => getChartKey(chartId));
    const series = [...(refreshTimes.get(app.id) ?? [])].map(([chartKey, refreshedAt]) => ({
      chart: chartKey,
      refreshedAt,
      alerts: (alertsByChartKey[chartKey] ?? []).map(convertAlert),
      snapshots: [],
    }));
    return {
      ...app,
      updatedAt,
      tracking: trackedApp ? readTracking(database, trackedApp) : null,
      changes: selectAppChanges(database, app.id),
      series: sortBy(series, "chart"),
    };
  });
  return sortBy(apps, [(app) => app.tracking === null, (app) => trackedApps.findIndex(({ id }) => id === app.id)]);
};

/** The text of a backup file. It never reads the keychain or the sales tables. */
export const createBackup = async (context: AppContext, onProgress?: ProgressListener): Promise<string> => {
  const { database, settings, clock } = context;
  const backup: BackupJson = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: clock.getNow(),
    settings: settings.getState(),
    subtitles: selectAllSubtitles(database),
    apps: readAppsWithoutSnapshots(database),
  };
  const reportProgress = createProgressReporter(selectDataSummary(database).snapshotCount, onProgress);
  for (const app of backup.apps) {
    for (const series of app.series) {
      const snapshots = selectSnapshots(database, { appId: app.id, chartId: parseChartKey(series.chart) });
      series.snapshots = encodeSnapshots(snapshots);
      await reportProgress(snapshots.length);
    }
  }
  return JSON.stringify(backup);
};

/** Opens the share sheet with a new backup. Refuses to write a file that a restore would refuse for its size. */
export const shareBackup = async (context: AppContext, onProgress?: ProgressListener): Promise<void> => {
  const text = await createBackup(context, onProgress);
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT) {
    throw new UserError(
      `Your history is over the ${formatByteCount(MAX_BACKUP_BYTE_COUNT)} limit of a backup. Export each app as CSV instead.`,
    );
  }
  await shareTextFile(context, { baseName: BACKUP_FORMAT, extension: "json", mimeType: "application/json", text });
};
