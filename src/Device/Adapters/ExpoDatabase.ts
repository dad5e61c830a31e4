import { openDatabaseSync } from "expo-sqlite";
import type { Database, SqlValue } from "../../Database/Database";

/**
 * On iOS every number binds as REAL, so SQL that divides a parameter or
 * converts it to text must CAST it to INTEGER first.
 */
export const openDatabase = (): Database => {
  const connection = openDatabaseSync("chartcrest.db");
  // Commits run on the JavaScript thread, and write-ahead logging needs fewer disk syncs for each.
  connection.execSync("PRAGMA journal_mode = WAL");
  return {
    executeScript: (sql) => connection.execSync(sql),
    execute: (sql, parameters = []) => void connection.runSync(sql, [...parameters]),
    selectAll: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      connection.getAllSync<Row>(sql, [...parameters]),
  };
};
