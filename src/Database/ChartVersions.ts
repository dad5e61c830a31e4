import { getChartKey, type ChartId, type ChartVersion } from "../Model/Chart";
import type { Database } from "./Database";

export type VersionRow = { taken_at: number; app_ids: string };

export const convertVersionRow = (row: VersionRow): ChartVersion => ({
  takenAt: row.taken_at,
  appIds: JSON.parse(row.app_ids) as string[],
});

export const insertChartVersion = (database: Database, chartId: ChartId, version: ChartVersion): void =>
  database.execute("INSERT OR REPLACE INTO chart_versions (chart_key, taken_at, app_ids) VALUES (?, ?, ?)", [
    getChartKey(chartId),
    version.takenAt,
    JSON.stringify(version.appIds),
  ]);

/** Newest first. `before` is exclusive, and a negative `limit` means no limit. */
export const selectChartVersions = (
  database: Database,
  chartId: ChartId,
  { before = Number.MAX_SAFE_INTEGER, limit = -1 } = {},
): ChartVersion[] =>
  database
    .selectAll<VersionRow>(
      "SELECT taken_at, app_ids FROM chart_versions WHERE chart_key = ? AND taken_at < ? ORDER BY taken_at DESC LIMIT ?",
      [getChartKey(chartId), before, limit],
    )
    .map(convertVersionRow);

/**
 * Before `dailyCutoff`, keeps the last version of each local calendar day; before `deleteCutoff`, none.
 * The two newest versions of a chart always stay, because Top Movers compares them.
 */
export const pruneChartVersions = (database: Database, dailyCutoff: number, deleteCutoff: number): void => {
  const utcOffsetSeconds = -new Date(dailyCutoff).getTimezoneOffset() * 60;
  database.execute(
    `DELETE FROM chart_versions WHERE rowid IN (
       SELECT rowid FROM (
         SELECT rowid, taken_at,
           row_number() OVER (PARTITION BY chart_key ORDER BY taken_at DESC) AS chart_index,
           row_number() OVER (
             PARTITION BY chart_key, date(taken_at / 1000 + ?, 'unixepoch') ORDER BY taken_at DESC
           ) AS day_index
         FROM chart_versions
       )
       WHERE chart_index > 2 AND (taken_at < ? OR (taken_at < ? AND day_index > 1))
     )`,
    [utcOffsetSeconds, deleteCutoff, dailyCutoff],
  );
};
