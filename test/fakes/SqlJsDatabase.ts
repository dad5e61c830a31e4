import once from "lodash/once";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";
import type { Database } from "../../src/Database/Database";

const loadSqlJs = once(() => initSqlJs());

/** An empty in-memory SQLite database that runs the same SQL as expo-sqlite. */
export const createSqlJsDatabase = async (): Promise<Database> => {
  const connection = new (await loadSqlJs()).Database();
  return {
    executeScript: (sql) => void connection.exec(sql),
    execute: (sql, parameters = []) => void connection.run(sql, [...parameters]),
    selectAll: <Row>(sql: string, parameters: Parameters<Database["selectAll"]>[1] = []) => {
      const statement = connection.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
};

/** Makes every write that needs a new page fail with SQLITE_FULL. */
export const simulateFullDisk = (database: Database): void => database.executeScript("PRAGMA max_page_count = 1");
