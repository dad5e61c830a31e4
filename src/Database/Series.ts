import memoize from "lodash/memoize";
import { getChartKey, parseChartKey } from "../Model/Chart";
import type { SeriesId, SeriesState, Snapshot } from "../Model/Snapshot";
import type { Database, SqlValue } from "./Database";

/** A subquery for the row id of a series. Bind `getSeriesParameters` to it. */
export const SERIES_ROW_ID = "(SELECT id FROM series WHERE app_id = ? AND chart_key = ?)";

export const getSeriesParameters = ({ appId, chartId }: SeriesId): SqlValue[] => [appId, getChartKey(chartId)];

/** Requires the row from `insertApp`. Never moves the refresh time of an existing series back. */
export const upsertSeries = (database: Database, seriesId: SeriesId, refreshedAt: number): void =>
  database.execute(
    `INSERT INTO series (app_id, chart_key, refreshed_at) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET refreshed_at = max(refreshed_at, excluded.refreshed_at)`,
    [...getSeriesParameters(seriesId), refreshedAt],
  );

/** Can move the refresh time back, which is correct after the system clock was set back. */
export const updateSeriesRefreshTime = (database: Database, seriesId: SeriesId, refreshedAt: number): void =>
  database.execute("UPDATE series SET refreshed_at = ? WHERE app_id = ? AND chart_key = ?", [
    refreshedAt,
    ...getSeriesParameters(seriesId),
  ]);

/** The refresh time of every series, keyed by app id and then by chart key. */
export const selectRefreshTimes = (database: Database): Map<string, Map<string, number>> => {
  const refreshTimes = new Map<string, Map<string, number>>();
  const rows = database.selectAll<{ app_id: string; chart_key: string; refreshed_at: number }>(
    "SELECT app_id, chart_key, refreshed_at FROM series",
  );
  for (const row of rows) {
    const appRefreshTimes = refreshTimes.get(row.app_id) ?? new Map<string, number>();
    refreshTimes.set(row.app_id, appRefreshTimes.set(row.chart_key, row.refreshed_at));
  }
  return refreshTimes;
};

/** Builds a `Snapshot` as JSON. Several snapshots in one row cross from SQLite to JavaScript faster than a row each. */
export const SNAPSHOT_JSON = "json_object('takenAt', taken_at, 'rank', rank, 'depth', depth)";

/** Snapshots after the refresh time were taken while the system clock was ahead, and are not current. */
const CURRENT_SNAPSHOTS = `
  SELECT ${SNAPSHOT_JSON} FROM snapshots WHERE series_id = series.id AND taken_at <= refreshed_at
  ORDER BY taken_at DESC`;

type StateJson = Omit<SeriesState, "chartId" | "latest"> & { chartKey: string; latest: Snapshot | null };

/** `selectSeriesStates` for several apps in one statement, keyed by app id. */
export const selectSeriesStatesByApp = (database: Database, appIds: string[]): Map<string, SeriesState[]> => {
  const rows = database.selectAll<{ app_id: string; states: string }>(
    `SELECT app_id, json_group_array(json_object(
       'chartKey', chart_key,
       'refreshedAt', refreshed_at,
       'latest', json((${CURRENT_SNAPSHOTS} LIMIT 1)),
       'previous', json((${CURRENT_SNAPSHOTS} LIMIT 1 OFFSET 1))
     )) AS states
     FROM series WHERE app_id IN (SELECT value FROM json_each(?)) GROUP BY app_id`,
    [JSON.stringify(appIds)],
  );
  // Apps share most of their charts.
  const getChartId = memoize(parseChartKey);
  const convertState = ({ chartKey, refreshedAt, latest, previous }: StateJson) =>
    latest ? { chartId: getChartId(chartKey), refreshedAt, latest, previous } : [];
  return new Map(rows.map((row) => [row.app_id, (JSON.parse(row.states) as StateJson[]).flatMap(convertState)]));
};

/** Every series of the app that has a snapshot, including the ones that are no longer tracked, with its last two. */
export const selectSeriesStates = (database: Database, appId: string): SeriesState[] =>
  selectSeriesStatesByApp(database, [appId]).get(appId) ?? [];

/** Deletes the app's series, with their snapshots and alerts, except those for `retainedChartKeys`. */
export const deleteSeriesExcept = (database: Database, appId: string, retainedChartKeys: string[]): void =>
  database.execute("DELETE FROM series WHERE app_id = ? AND chart_key NOT IN (SELECT value FROM json_each(?))", [
    appId,
    JSON.stringify(retainedChartKeys),
  ]);

export const deleteSeriesBefore = (database: Database, cutoff: number): void =>
  database.execute("DELETE FROM series WHERE refreshed_at < ?", [cutoff]);
