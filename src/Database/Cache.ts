import { runInTransaction, selectFirst, type Database } from "./Database";

const IS_NOT_RETAINED = "chart_key NOT IN (SELECT value FROM json_each(?))";

/** The size of the JSON that `deleteCache` deletes. `octet_length` reads only the record header. */
export const selectCacheByteCount = (database: Database, retainedChartKeys: string[]): number =>
  selectFirst<{ byte_count: number }>(
    database,
    `SELECT (SELECT total(octet_length(listing)) FROM listings)
       + (SELECT total(octet_length(result)) FROM scan_results)
       + (SELECT total(octet_length(entries) + octet_length(departed_entries)) FROM charts WHERE ${IS_NOT_RETAINED})
       + (SELECT total(octet_length(app_ids)) FROM chart_versions WHERE ${IS_NOT_RETAINED}) AS byte_count`,
    [JSON.stringify(retainedChartKeys), JSON.stringify(retainedChartKeys)],
  )?.byte_count ?? 0;

/** Deletes all listings and scan results, and every chart except `retainedChartKeys`, with its versions. */
export const deleteCache = (database: Database, retainedChartKeys: string[]): void =>
  runInTransaction(database, () => {
    database.executeScript("DELETE FROM listings; DELETE FROM scan_results");
    database.execute(`DELETE FROM charts WHERE ${IS_NOT_RETAINED}`, [JSON.stringify(retainedChartKeys)]);
  });

/** Returns the free pages to the file system. Atomic, and needs free space for a copy of the remaining data. */
export const shrinkDatabaseFile = (database: Database): void =>
  database.executeScript("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");
