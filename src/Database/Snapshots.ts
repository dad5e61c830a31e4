import maxBy from "lodash/maxBy";
import type { SeriesId, Snapshot } from "../Model/Snapshot";
import { selectFirst, type Database } from "./Database";
import { getSeriesParameters, SERIES_ROW_ID, upsertSeries } from "./Series";

const END_OF_TIME = Number.MAX_SAFE_INTEGER;

const SELECT_SNAPSHOTS = `SELECT taken_at AS takenAt, rank, depth FROM snapshots WHERE series_id = ${SERIES_ROW_ID}`;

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
    [
      ...getSeriesParameters(seriesId),
      JSON.stringify(snapshots.map(({ takenAt, rank, depth }) => [takenAt, rank, depth])),
    ],
  );
};

/** Oldest first. Both bounds are inclusive. */
export const selectSnapshots = (
  database: Database,
  seriesId: SeriesId,
  { from = 0, to = END_OF_TIME } = {},
): Snapshot[] =>
  database.selectAll<Snapshot>(`${SELECT_SNAPSHOTS} AND taken_at BETWEEN ? AND ? ORDER BY taken_at`, [
    ...getSeriesParameters(seriesId),
    from,
    to,
  ]);

/** The newest snapshot at or before `to`. */
export const selectLatestSnapshot = (database: Database, seriesId: SeriesId, to = END_OF_TIME): Snapshot | null =>
  selectFirst<Snapshot>(database, `${SELECT_SNAPSHOTS} AND taken_at <= ? ORDER BY taken_at DESC LIMIT 1`, [
    ...getSeriesParameters(seriesId),
    to,
  ]);

/** The last snapshot in each of `sampleCount` equal parts of the time from the first snapshot in the range to `to`. */
export const selectSampledSnapshots = (
  database: Database,
  seriesId: SeriesId,
  { from, to, sampleCount }: { from: number; to: number; sampleCount: number },
): Snapshot[] =>
  // SQLite takes the bare columns of a max() aggregate from the row that has the maximum.
  database.selectAll<Snapshot>(
    `WITH bounds AS MATERIALIZED (
       SELECT series_id AS id, taken_at AS start_at, CAST(? AS INTEGER) AS end_at FROM snapshots
       WHERE series_id = ${SERIES_ROW_ID} AND taken_at >= ? ORDER BY taken_at LIMIT 1
     )
     SELECT max(taken_at) AS takenAt, rank, depth
     FROM bounds CROSS JOIN snapshots ON series_id = id AND taken_at BETWEEN start_at AND end_at
     GROUP BY (taken_at - start_at) * CAST(? AS INTEGER) / (end_at - start_at + 1)`,
    [to, ...getSeriesParameters(seriesId), from, sampleCount],
  );

/** The condition on `series_id` turns a table scan into one primary key range per series. */
export const deleteSnapshotsBefore = (database: Database, cutoff: number): void =>
  database.execute("DELETE FROM snapshots WHERE series_id IN (SELECT id FROM series) AND taken_at < ?", [cutoff]);
