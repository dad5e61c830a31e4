/** What was fetched from the App Store. All times are Unix milliseconds. */
export const CHART_SCHEMA = `
  -- The JSON columns come last, so reading the scalar columns touches no overflow page.
  -- entries is JSONB, from which Top Movers reads one element without parsing the others.
  CREATE TABLE charts (
    chart_key TEXT PRIMARY KEY,
    fetched_at INTEGER NOT NULL,
    changed_at INTEGER NOT NULL,
    keeps_versions INTEGER NOT NULL DEFAULT 0,
    departed_entries TEXT NOT NULL,
    entries BLOB NOT NULL
  );

  CREATE TABLE chart_versions (
    chart_key TEXT NOT NULL REFERENCES charts ON DELETE CASCADE,
    taken_at INTEGER NOT NULL,
    app_ids TEXT NOT NULL,
    PRIMARY KEY (chart_key, taken_at)
  );

  CREATE TABLE listings (
    app_id TEXT NOT NULL,
    country TEXT NOT NULL,
    fetched_at INTEGER NOT NULL,
    listing TEXT NOT NULL,
    PRIMARY KEY (app_id, country)
  );

  CREATE TABLE scan_results (
    app_id TEXT NOT NULL,
    platform TEXT NOT NULL,
    lists TEXT NOT NULL,
    country TEXT NOT NULL,
    scanned_at INTEGER NOT NULL,
    result TEXT NOT NULL,
    PRIMARY KEY (app_id, platform, lists, country)
  );
`;
