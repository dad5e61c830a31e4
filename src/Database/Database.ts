export type SqlValue = string | number | null;

/**
 * A synchronous SQLite connection. Synchronous calls cannot interleave, so a transaction needs no lock.
 * Parameters bind to `?` placeholders in order.
 */
export type Database = {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): void;
  execute(sql: string, parameters?: readonly SqlValue[]): void;
  selectAll<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
};

export const selectFirst = <Row>(database: Database, sql: string, parameters?: readonly SqlValue[]): Row | null =>
  database.selectAll<Row>(sql, parameters)[0] ?? null;

/** Runs the synchronous `action` atomically. Calls can nest. */
export const runInTransaction = <Result>(database: Database, action: () => Result): Result => {
  database.executeScript("SAVEPOINT unit_of_work");
  try {
    const result = action();
    database.executeScript("RELEASE unit_of_work");
    return result;
  } catch (error) {
    try {
      database.executeScript("ROLLBACK TO unit_of_work; RELEASE unit_of_work");
    } catch {
      // On a full disk or an I/O error SQLite has already rolled back, and the savepoint no longer exists.
    }
    throw error;
  }
};
