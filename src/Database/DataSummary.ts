import type { DataSummary } from "../Model/Backup/BackupSummary";
import { selectFirst, type Database } from "./Database";

export const selectDataSummary = (database: Database): DataSummary =>
  // A SELECT without FROM always returns one row.
  selectFirst(
    database,
    `SELECT
       (SELECT count(*) FROM tracked_apps) AS trackedAppCount,
       (SELECT count(*) FROM apps WHERE id NOT IN (SELECT app_id FROM tracked_apps)) AS competitorCount,
       (SELECT count(*) FROM snapshots) AS snapshotCount,
       (SELECT count(*) FROM (SELECT DISTINCT series_id, fired_at FROM alert_events)) AS alertCount,
       (SELECT count(*) FROM subtitles) AS subtitleCount,
       (SELECT min((SELECT min(taken_at) FROM snapshots WHERE series_id = series.id)) FROM series) AS firstTakenAt`,
  ) as DataSummary;
