/** The user's own data. All times are Unix milliseconds, and list columns hold JSON arrays. */
export const TRACKING_SCHEMA = `
  -- Every app with history: tracked apps and their competitors.
  CREATE TABLE apps (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    seller TEXT NOT NULL,
    icon_url TEXT,
    platforms TEXT NOT NULL,
    category_id INTEGER NOT NULL,
    subgenre_ids TEXT NOT NULL,
    price REAL,
    formatted_price TEXT,
    version TEXT,
    country TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );

  CREATE TABLE tracked_apps (
    app_id TEXT PRIMARY KEY REFERENCES apps ON DELETE CASCADE,
    platforms TEXT NOT NULL,
    countries TEXT NOT NULL,
    tracks_grossing INTEGER NOT NULL,
    alerts_top50 INTEGER NOT NULL,
    alerts_top10 INTEGER NOT NULL,
    alerts_jump INTEGER NOT NULL,
    jump_threshold INTEGER NOT NULL,
    color_index INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE competitor_links (
    owner_app_id TEXT NOT NULL REFERENCES tracked_apps ON DELETE CASCADE,
    competitor_app_id TEXT NOT NULL REFERENCES apps ON DELETE CASCADE,
    position INTEGER NOT NULL CHECK (position BETWEEN 1 AND 4),
    PRIMARY KEY (owner_app_id, competitor_app_id),
    UNIQUE (owner_app_id, position)
  );

  CREATE TABLE series (
    id INTEGER PRIMARY KEY,
    app_id TEXT NOT NULL REFERENCES apps ON DELETE CASCADE,
    chart_key TEXT NOT NULL,
    refreshed_at INTEGER NOT NULL,
    UNIQUE (app_id, chart_key)
  );

  CREATE TABLE snapshots (
    series_id INTEGER NOT NULL REFERENCES series ON DELETE CASCADE,
    taken_at INTEGER NOT NULL,
    rank INTEGER,
    depth INTEGER NOT NULL,
    PRIMARY KEY (series_id, taken_at)
  ) WITHOUT ROWID;

  CREATE TABLE app_changes (
    app_id TEXT NOT NULL REFERENCES apps ON DELETE CASCADE,
    changed_at INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('version', 'price')),
    value TEXT NOT NULL,
    PRIMARY KEY (app_id, changed_at, kind)
  );

  CREATE TABLE alert_events (
    id INTEGER PRIMARY KEY,
    series_id INTEGER NOT NULL REFERENCES series ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('top10', 'top50', 'jump')),
    from_rank INTEGER,
    to_rank INTEGER,
    depth INTEGER NOT NULL,
    fired_at INTEGER NOT NULL,
    delivery TEXT NOT NULL CHECK (delivery IN ('pending', 'posted', 'suppressed')),
    is_read INTEGER NOT NULL,
    UNIQUE (series_id, kind, fired_at)
  );

  CREATE INDEX alert_events_by_time ON alert_events (fired_at);

  -- No reference to apps: a subtitle can be pasted for an app that is not tracked.
  CREATE TABLE subtitles (
    app_id TEXT NOT NULL,
    country TEXT NOT NULL,
    subtitle TEXT NOT NULL,
    PRIMARY KEY (app_id, country)
  );
`;
