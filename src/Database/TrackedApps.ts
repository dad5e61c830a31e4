import type { StorePlatform } from "../Model/Platform";
import type { TrackedApp } from "../Model/TrackedApp";
import { convertAppRow, type AppRow } from "./Apps";
import { selectFirst, type Database } from "./Database";

type TrackedAppRow = AppRow & {
  tracked_platforms: string;
  countries: string;
  tracks_grossing: number;
  alerts_top50: number;
  alerts_top10: number;
  alerts_jump: number;
  jump_threshold: number;
  color_index: number;
  created_at: number;
};

const SELECT_TRACKED_APPS = `
  SELECT apps.*, tracked_apps.platforms AS tracked_platforms, countries, tracks_grossing, alerts_top50, alerts_top10,
    alerts_jump, jump_threshold, color_index, created_at
  FROM tracked_apps JOIN apps ON apps.id = app_id`;

const convertRow = (row: TrackedAppRow): TrackedApp => ({
  ...convertAppRow(row),
  trackedPlatforms: JSON.parse(row.tracked_platforms) as StorePlatform[],
  countries: JSON.parse(row.countries) as string[],
  tracksGrossing: row.tracks_grossing === 1,
  alertsTop50: row.alerts_top50 === 1,
  alertsTop10: row.alerts_top10 === 1,
  alertsJump: row.alerts_jump === 1,
  jumpThreshold: row.jump_threshold,
  colorIndex: row.color_index,
  createdAt: row.created_at,
});

/** In the order in which they were tracked. */
export const selectTrackedApps = (database: Database): TrackedApp[] =>
  database.selectAll<TrackedAppRow>(`${SELECT_TRACKED_APPS} ORDER BY created_at, tracked_apps.rowid`).map(convertRow);

export const selectTrackedApp = (database: Database, appId: string): TrackedApp | null => {
  const row = selectFirst<TrackedAppRow>(database, `${SELECT_TRACKED_APPS} WHERE app_id = ?`, [appId]);
  return row && convertRow(row);
};

/** Requires the row from `insertApp`. An app that is already tracked keeps its colour and creation time. */
export const upsertTrackedApp = (database: Database, app: TrackedApp): void =>
  database.execute(
    `INSERT INTO tracked_apps (app_id, platforms, countries, tracks_grossing, alerts_top50, alerts_top10, alerts_jump,
       jump_threshold, color_index, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET platforms = excluded.platforms, countries = excluded.countries,
       tracks_grossing = excluded.tracks_grossing, alerts_top50 = excluded.alerts_top50,
       alerts_top10 = excluded.alerts_top10, alerts_jump = excluded.alerts_jump,
       jump_threshold = excluded.jump_threshold`,
    [
      app.id,
      JSON.stringify(app.trackedPlatforms),
      JSON.stringify(app.countries),
      Number(app.tracksGrossing),
      Number(app.alertsTop50),
      Number(app.alertsTop10),
      Number(app.alertsJump),
      app.jumpThreshold,
      app.colorIndex,
      app.createdAt,
    ],
  );

/** Also deletes the links to its competitors. */
export const deleteTrackedApp = (database: Database, appId: string): void =>
  database.execute("DELETE FROM tracked_apps WHERE app_id = ?", [appId]);
