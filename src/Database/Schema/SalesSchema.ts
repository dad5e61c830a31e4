/** Sales figures. No credential is stored here. All times are Unix milliseconds. */
export const SALES_SCHEMA = `
  -- At most one row. The keychain item is valid only while it has the same connected_at.
  CREATE TABLE sales_connection (
    connected_at INTEGER PRIMARY KEY,
    synced_at INTEGER
  );

  -- day is a Pacific date. summary is a DaySummary as JSON, or NULL while Apple has not published the report.
  CREATE TABLE sales_reports (
    day TEXT PRIMARY KEY,
    summary TEXT
  );
`;
