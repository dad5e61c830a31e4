import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseBackup } from "../../src/Model/Backup/parseBackup";
import type { AppContext } from "../../src/Services/AppContext";
import { restoreBackup } from "../../src/Services/Backup/restoreBackup";
import { runUntilSettled } from "./TestContext";

/** A file of format version 1. It is never edited, and every later release must restore it. */
export const VERSION_1_TEXT = readFileSync(join(__dirname, "../fixtures/backup-v1.json"), "utf8");

export const restoreText = (context: AppContext, text: string, options = {}) =>
  runUntilSettled(restoreBackup(context, parseBackup(text), { restoresSettings: true, ...options }));

/** The settings and every row of the user's tables, with series named by app and chart and not by row id. */
export const dumpUserData = ({ database, settings }: AppContext) => ({
  settings: settings.getState(),
  apps: database.selectAll("SELECT * FROM apps ORDER BY id"),
  trackedApps: database.selectAll("SELECT * FROM tracked_apps ORDER BY created_at, rowid"),
  competitorLinks: database.selectAll("SELECT * FROM competitor_links ORDER BY 1, 2"),
  appChanges: database.selectAll("SELECT * FROM app_changes ORDER BY 1, 2, 3"),
  subtitles: database.selectAll("SELECT * FROM subtitles ORDER BY 1, 2"),
  series: database.selectAll("SELECT app_id, chart_key, refreshed_at FROM series ORDER BY 1, 2"),
  snapshots: database.selectAll(
    "SELECT app_id, chart_key, taken_at, rank, depth FROM snapshots JOIN series ON id = series_id ORDER BY 1, 2, 3",
  ),
  alerts: database.selectAll(
    `SELECT app_id, chart_key, fired_at, kind, from_rank, to_rank, depth, delivery, is_read
     FROM alert_events JOIN series ON series.id = series_id ORDER BY 1, 2, 3, 4`,
  ),
});
