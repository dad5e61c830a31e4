import uniqueId from "lodash/uniqueId";
import zip from "lodash/zip";
import type { SnapshotColumns } from "../Model/Backup/BackupFormat";
import type { SeriesId } from "../Model/Snapshot";
import { selectFirst, type Database } from "./Database";
import { getSeriesParameters, SERIES_ROW_ID } from "./Series";

/** Oldest first. SQLite builds one JSON text, so no row object crosses the native bridge. */
export const selectSnapshotColumns = (database: Database, seriesId: SeriesId): SnapshotColumns => {
  // An aggregate always returns one row.
  const { json } = selectFirst(
    database,
    `SELECT json_object(
       'takenAt', json_group_array(taken_at), 'rank', json_group_array(rank), 'depth', json_group_array(depth)
     ) AS json
     FROM (SELECT * FROM snapshots WHERE series_id = ${SERIES_ROW_ID} ORDER BY taken_at)`,
    getSeriesParameters(seriesId),
  ) as { json: string };
  return JSON.parse(json) as SnapshotColumns;
};

export type SnapshotStaging = ReturnType<typeof createSnapshotStaging>;

/**
 * A temporary table that collects snapshots over many event loop turns with no transaction open, so that the
 * transaction which stores them only copies rows inside SQLite. The caller must call `dropTable`.
 */
export const createSnapshotStaging = (database: Database) => {
  const tableName = uniqueId("staged_snapshots_");
  const stagedSeriesIds: SeriesId[] = [];
  database.executeScript(
    `CREATE TEMP TABLE ${tableName} (
       series_index INTEGER, taken_at INTEGER, rank INTEGER, depth INTEGER, PRIMARY KEY (series_index, taken_at)
     ) WITHOUT ROWID`,
  );

  return {
    stageSnapshots: (seriesId: SeriesId, { takenAt, rank, depth }: SnapshotColumns): void => {
      database.execute(
        `INSERT OR IGNORE INTO ${tableName} SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
        [stagedSeriesIds.length, JSON.stringify(zip(takenAt, rank, depth))],
      );
      stagedSeriesIds.push(seriesId);
    },

    /** Keeps a stored snapshot with the same time, and skips a series that has no row from `upsertSeries`. */
    storeSnapshots: (): void =>
      stagedSeriesIds.forEach((seriesId, seriesIndex) =>
        database.execute(
          `INSERT INTO snapshots (series_id, taken_at, rank, depth)
           SELECT series.id, taken_at, rank, depth FROM series CROSS JOIN ${tableName}
           WHERE series.id = ${SERIES_ROW_ID} AND series_index = ?
           ON CONFLICT DO NOTHING`,
          [...getSeriesParameters(seriesId), seriesIndex],
        ),
      ),

    dropTable: (): void => database.executeScript(`DROP TABLE IF EXISTS ${tableName}`),
  };
};
