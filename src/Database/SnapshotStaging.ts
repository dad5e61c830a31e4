import uniqueId from "lodash/uniqueId";
import type { SeriesId, Snapshot } from "../Model/Snapshot";
import type { Database } from "./Database";
import { getSeriesParameters, SERIES_ROW_ID } from "./Series";
import { serializeSnapshots } from "./Snapshots";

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
    stageSnapshots: (seriesId: SeriesId, snapshots: Snapshot[]): void => {
      database.execute(
        `INSERT OR IGNORE INTO ${tableName} SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
        [stagedSeriesIds.length, serializeSnapshots(snapshots)],
      );
      stagedSeriesIds.push(seriesId);
    },

    /**
     * Stores the snapshots from `cutoff` on. Keeps a stored snapshot with the same time, and skips a series that has no
     * row from `upsertSeries`.
     */
    storeSnapshots: (cutoff: number): void =>
      stagedSeriesIds.forEach((seriesId, seriesIndex) =>
        database.execute(
          `INSERT INTO snapshots (series_id, taken_at, rank, depth)
           SELECT series.id, taken_at, rank, depth FROM series CROSS JOIN ${tableName}
           WHERE series.id = ${SERIES_ROW_ID} AND series_index = ? AND taken_at >= ?
           ON CONFLICT DO NOTHING`,
          [...getSeriesParameters(seriesId), seriesIndex, cutoff],
        ),
      ),

    dropTable: (): void => database.executeScript(`DROP TABLE IF EXISTS ${tableName}`),
  };
};
