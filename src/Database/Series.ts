import groupBy from "lodash/groupBy";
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

type StateRow = Snapshot & { chart_key: string; refreshed_at: number };

const getSnapshot = ({ takenAt, rank, depth }: StateRow): Snapshot => ({ takenAt, rank, depth });

/**
 * Every series of the app that has a snapshot, including the ones that are no longer tracked, with its last two.
 * Snapshots after the refresh time were taken while the system clock was ahead, and are not current.
 */
export const selectSeriesStates = (database: Database, appId: string): SeriesState[] => {
  const rows = database.selectAll<StateRow>(
    `SELECT chart_key, refreshed_at, taken_at AS takenAt, rank, depth
     FROM series JOIN snapshots ON series_id = series.id AND taken_at IN (
       SELECT taken_at FROM snapshots WHERE series_id = series.id AND taken_at <= series.refreshed_at
       ORDER BY taken_at DESC LIMIT 2
     )
     WHERE app_id = ? ORDER BY chart_key, taken_at DESC`,
    [appId],
  );
  return Object.values(groupBy(rows, "chart_key")).flatMap(([latest, previous]) =>
    latest
      ? {
          chartId: parseChartKey(latest.chart_key),
          refreshedAt: latest.refreshed_at,
          latest: getSnapshot(latest),
          previous: previous ? getSnapshot(previous) : null,
        }
      : [],
  );
};

/** Deletes the app's series, with their snapshots and alerts, except those for `retainedChartKeys`. */
export const deleteSeriesExcept = (database: Database, appId: string, retainedChartKeys: string[]): void =>
  database.execute("DELETE FROM series WHERE app_id = ? AND chart_key NOT IN (SELECT value FROM json_each(?))", [
    appId,
    JSON.stringify(retainedChartKeys),
  ]);

export const deleteSeriesBefore = (database: Database, cutoff: number): void =>
  database.execute("DELETE FROM series WHERE refreshed_at < ?", [cutoff]);
