import {
  ALERT_COOLDOWN_MS,
  type AlertDelivery,
  type AlertEvent,
  type AlertKind,
  type StoredAlert,
} from "../Model/Alert";
import { parseChartKey } from "../Model/Chart";
import { selectFirst, type Database } from "./Database";
import { getSeriesParameters, SERIES_ROW_ID } from "./Series";

type AlertRow = {
  id: number;
  app_id: string;
  name: string;
  icon_url: string | null;
  chart_key: string;
  kind: AlertKind;
  from_rank: number | null;
  to_rank: number | null;
  depth: number;
  fired_at: number;
  delivery: AlertDelivery;
  is_read: number;
};

const SELECT_ALERTS = `
  SELECT alert_events.*, app_id, chart_key, name, icon_url
  FROM alert_events JOIN series ON series.id = series_id JOIN apps ON apps.id = app_id`;

const convertRow = (row: AlertRow): StoredAlert => ({
  id: row.id,
  appId: row.app_id,
  appName: row.name,
  iconUrl: row.icon_url,
  chartId: parseChartKey(row.chart_key),
  kind: row.kind,
  fromRank: row.from_rank,
  toRank: row.to_rank,
  depth: row.depth,
  firedAt: row.fired_at,
  delivery: row.delivery,
  isRead: row.is_read === 1,
});

/** Requires the series from `insertSnapshots`. Keeps an existing event with the same series, kind and time. */
export const insertAlertEvent = (database: Database, event: AlertEvent): void =>
  database.execute(
    `INSERT INTO alert_events (series_id, kind, from_rank, to_rank, depth, fired_at, delivery, is_read)
     VALUES (${SERIES_ROW_ID}, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [
      ...getSeriesParameters(event),
      event.kind,
      event.fromRank,
      event.toRank,
      event.depth,
      event.firedAt,
      event.delivery,
      Number(event.isRead),
    ],
  );

/** Newest first, for all apps unless `appId` is given. A negative `limit` means no limit. */
export const selectAlertEvents = (
  database: Database,
  { appId, limit = -1 }: { appId?: string; limit?: number } = {},
): StoredAlert[] =>
  database
    .selectAll<AlertRow>(
      `${SELECT_ALERTS} ${appId === undefined ? "" : "WHERE app_id = ?"} ORDER BY fired_at DESC LIMIT ?`,
      appId === undefined ? [limit] : [appId, limit],
    )
    .map(convertRow);

export const selectPendingAlertEvents = (database: Database): StoredAlert[] =>
  database.selectAll<AlertRow>(`${SELECT_ALERTS} WHERE delivery = 'pending'`).map(convertRow);

/** True when an event with the same kind, app and country fired less than `ALERT_COOLDOWN_MS` from `event`. */
export const isAlertInCooldown = (database: Database, event: AlertEvent): boolean =>
  selectFirst(
    database,
    `SELECT 1 FROM series JOIN alert_events ON series_id = series.id
     WHERE app_id = ? AND instr(chart_key, ?) AND kind = ? AND fired_at > ? AND fired_at < ? LIMIT 1`,
    [
      event.appId,
      `|${event.chartId.country}|`,
      event.kind,
      event.firedAt - ALERT_COOLDOWN_MS,
      event.firedAt + ALERT_COOLDOWN_MS,
    ],
  ) !== null;

/** The events of one move count once. */
export const countUnreadAlerts = (database: Database): number =>
  selectFirst<{ count: number }>(
    database,
    "SELECT count(*) AS count FROM (SELECT DISTINCT series_id, fired_at FROM alert_events WHERE NOT is_read)",
  )?.count ?? 0;

export const updateAlertDelivery = (database: Database, eventIds: number[], delivery: AlertDelivery): void =>
  database.execute("UPDATE alert_events SET delivery = ? WHERE id IN (SELECT value FROM json_each(?))", [
    delivery,
    JSON.stringify(eventIds),
  ]);

/** For all apps unless `appId` is given. */
export const markAlertEventsRead = (database: Database, appId?: string): void =>
  database.execute(
    `UPDATE alert_events SET is_read = 1
     WHERE NOT is_read AND series_id IN (SELECT id FROM series WHERE app_id = coalesce(?, app_id))`,
    [appId ?? null],
  );

export const deleteAlertEventsOfApp = (database: Database, appId: string): void =>
  database.execute("DELETE FROM alert_events WHERE series_id IN (SELECT id FROM series WHERE app_id = ?)", [appId]);

export const deleteAlertEventsBefore = (database: Database, cutoff: number): void =>
  database.execute("DELETE FROM alert_events WHERE fired_at < ?", [cutoff]);
