import { insertAlertEvent } from "../../Database/AlertEvents";
import { insertAppChange } from "../../Database/AppChanges";
import { insertApp, selectApps, updateApp } from "../../Database/Apps";
import type { SnapshotStaging } from "../../Database/SnapshotStaging";
import { insertCompetitorLink, selectCompetitors } from "../../Database/CompetitorLinks";
import { runInTransaction, type Database } from "../../Database/Database";
import { selectDataSummary } from "../../Database/DataSummary";
import { upsertSeries } from "../../Database/Series";
import { selectSubtitle, upsertSubtitle } from "../../Database/Subtitles";
import { selectTrackedApps, upsertTrackedApp } from "../../Database/TrackedApps";
import type { Backup, BackupApp } from "../../Model/Backup/BackupFormat";
import { planMerge, type MergePlan, type TrackingMerge } from "../../Model/Backup/planMerge";

export type MergeCounts = { addedAppCount: number; addedSnapshotCount: number };

/** What merging `backup` into the database would do now. */
export const getMergePlan = (database: Database, backup: Backup): MergePlan =>
  planMerge(
    backup,
    selectTrackedApps(database).map((app) => ({ app, competitors: selectCompetitors(database, app.id) })),
  );

/** Keeps the newer listing, so that the next lookup does not record a version or price change a second time. */
const storeListings = (database: Database, apps: BackupApp[]): void => {
  const localUpdateTimes = new Map(selectApps(database).map(({ app, updatedAt }) => [app.id, updatedAt]));
  for (const app of apps) {
    const localUpdatedAt = localUpdateTimes.get(app.id);
    if (localUpdatedAt === undefined) insertApp(database, app, app.updatedAt);
    else if (app.updatedAt > localUpdatedAt) updateApp(database, app, app.updatedAt);
  }
};

const storeTracking = (database: Database, { app, addedLinks }: TrackingMerge): void => {
  upsertTrackedApp(database, app);
  addedLinks.forEach(({ appId, position }) => insertCompetitorLink(database, app.id, appId, position));
};

const storeSeriesAndEvents = (database: Database, app: BackupApp, cutoff: number): void => {
  for (const change of app.changes) {
    if (change.changedAt >= cutoff) insertAppChange(database, app.id, change);
  }
  for (const { chart, refreshedAt, alerts } of app.series) {
    if (refreshedAt < cutoff) continue;
    const seriesId = { appId: app.id, chartId: chart };
    upsertSeries(database, seriesId, refreshedAt);
    for (const alert of alerts) {
      if (alert.firedAt >= cutoff) insertAlertEvent(database, { ...seriesId, ...alert });
    }
  }
};

/**
 * Merges `backup`, whose snapshots are in `staging`, in one synchronous transaction. History before `cutoff` is
 * skipped, since the next refresh would prune it.
 */
export const mergeBackup = (
  database: Database,
  backup: Backup,
  staging: SnapshotStaging,
  cutoff: number,
): MergeCounts =>
  runInTransaction(database, () => {
    const before = selectDataSummary(database);
    const { apps, trackingMerges } = getMergePlan(database, backup);
    storeListings(database, apps);
    trackingMerges.forEach((merge) => storeTracking(database, merge));
    apps.forEach((app) => storeSeriesAndEvents(database, app, cutoff));
    staging.storeSnapshots(cutoff);
    for (const subtitle of backup.subtitles) {
      if (!selectSubtitle(database, subtitle.appId, subtitle.country)) upsertSubtitle(database, subtitle);
    }
    const after = selectDataSummary(database);
    return {
      addedAppCount: after.trackedAppCount - before.trackedAppCount,
      addedSnapshotCount: after.snapshotCount - before.snapshotCount,
    };
  });
