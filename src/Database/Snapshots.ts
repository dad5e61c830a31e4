import compact from "lodash/compact";
import maxBy from "lodash/maxBy";
import range from "lodash/range";
import sortedUniqBy from "lodash/sortedUniqBy";
import type { SeriesId, Snapshot } from "../Model/Snapshot";
import { selectFirst, type Database } from "./Database";
import { getSeriesParameters, SERIES_ROW_ID, SNAPSHOT_JSON, upsertSeries } from "./Series";

const END_OF_TIME = Number.MAX_SAFE_INTEGER;

const SELECT_SNAPSHOTS = `SELECT taken_at AS takenAt, rank, depth FROM snapshots WHERE series_id = ${SERIES_ROW_ID}`;

type SnapshotTuple = [takenAt: number, rank: number | null, depth: number];

/** A JSON array of `SnapshotTuple`, to bind to `json_each`. */
export const serializeSnapshots = (snapshots: readonly Snapshot[]): string =>
  JSON.stringify(snapshots.map(({ takenAt, rank, depth }): SnapshotTuple => [takenAt, rank, depth]));

/**
 * Requires the row from `insertApp`. Creates the series, advances its refresh time to the newest snapshot, and keeps
 * an existing snapshot with the same time. One statement inserts all of `snapshots`, so it suits bulk loads.
 */
export const insertSnapshots = (database: Database, seriesId: SeriesId, snapshots: readonly Snapshot[]): void => {
  const newest = maxBy(snapshots, "takenAt");
  if (!newest) return;
  upsertSeries(database, seriesId, newest.takenAt);
  database.execute(
    `INSERT INTO snapshots (series_id, taken_at, rank, depth)
     SELECT ${SERIES_ROW_ID}, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    [...getSeriesParameters(seriesId), serializeSnapshots(snapshots)],
  );
};

/** Oldest first. Both bounds are inclusive. SQLite builds one JSON text, which is faster than a row each. */
export const selectSnapshots = (
  database: Database,
  seriesId: SeriesId,
  { from = 0, to = END_OF_TIME } = {},
): Snapshot[] => {
  // An aggregate always returns one row.
  const { json } = selectFirst(
    database,
    `SELECT json_group_array(json_array(takenAt, rank, depth)) AS json
     FROM (${SELECT_SNAPSHOTS} AND taken_at BETWEEN ? AND ? ORDER BY taken_at)`,
    [...getSeriesParameters(seriesId), from, to],
  ) as { json: string };
  return (JSON.parse(json) as SnapshotTuple[]).map(([takenAt, rank, depth]) => ({ takenAt, rank, depth }));
};

/** The newest snapshot at or before `to`. */
export const selectLatestSnapshot = (database: Database, seriesId: SeriesId, to = END_OF_TIME): Snapshot | null =>
  selectFirst<Snapshot>(database, `${SELECT_SNAPSHOTS} AND taken_at <= ? ORDER BY taken_at DESC LIMIT 1`, [
    ...getSeriesParameters(seriesId),
    to,
  ]);

/**
 * For each of `seriesIds`, the distinct snapshots that were current at `stepCount` equal steps over its last
 * `durationMs`, or over its whole history when that is shorter. Costs one index lookup per step.
 */
export const selectSampledSnapshots = (
  database: Database,
  seriesIds: SeriesId[],
  { durationMs, stepCount }: { durationMs: number; stepCount: number },
): Snapshot[][] => {
  const fractions = range(stepCount + 1).map((step) => step / stepCount);
  const rows = database.selectAll<{ snapshots: string }>(
    `WITH spans AS MATERIALIZED (
       SELECT request.key AS request_index, series.id, refreshed_at AS end_at,
         (SELECT min(taken_at) FROM snapshots WHERE series_id = series.id AND taken_at >= refreshed_at - ?) AS start_at
       FROM json_each(?) AS request LEFT JOIN series ON app_id = request.value ->> 0 AND chart_key = request.value ->> 1
     )
     SELECT (
       SELECT json_group_array(json((
         SELECT ${SNAPSHOT_JSON} FROM snapshots
         WHERE series_id = spans.id AND taken_at <= round(start_at + (end_at - start_at) * fraction.value)
         ORDER BY taken_at DESC LIMIT 1
       ))) FROM json_each(?) AS fraction
     ) AS snapshots FROM spans ORDER BY request_index`,
    [durationMs, JSON.stringify(seriesIds.map(getSeriesParameters)), JSON.stringify(fractions)],
  );
  return rows.map((row) => sortedUniqBy(compact(JSON.parse(row.snapshots) as (Snapshot | null)[]), "takenAt"));
};

/** The condition on `series_id` turns a table scan into one primary key range per series. */
export const deleteSnapshotsBefore = (database: Database, cutoff: number): void =>
  database.execute("DELETE FROM snapshots WHERE series_id IN (SELECT id FROM series) AND taken_at < ?", [cutoff]);
