import type { AppChange } from "../Model/AppChange";
import type { Database } from "./Database";

/** Requires the row from `insertApp`. Keeps an existing change with the same time and kind. */
export const insertAppChange = (database: Database, appId: string, change: AppChange): void =>
  database.execute(
    "INSERT INTO app_changes (app_id, changed_at, kind, value) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING",
    [appId, change.changedAt, change.kind, change.value],
  );

/** Oldest first. `from` is inclusive. */
export const selectAppChanges = (database: Database, appId: string, from = 0): AppChange[] =>
  database.selectAll<AppChange>(
    "SELECT kind, value, changed_at AS changedAt FROM app_changes WHERE app_id = ? AND changed_at >= ? ORDER BY changed_at",
    [appId, from],
  );

export const deleteAppChangesBefore = (database: Database, cutoff: number): void =>
  database.execute("DELETE FROM app_changes WHERE changed_at < ?", [cutoff]);
