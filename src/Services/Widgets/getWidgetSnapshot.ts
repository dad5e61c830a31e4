import min from "lodash/min";
import type { Database } from "../../Database/Database";
import { selectTrackedApp } from "../../Database/TrackedApps";
import {
  getAppLink,
  getTrackedAppLink,
  TOP_MOVERS_LINK,
  TRACKING_LINK,
  WIDGET_SETTINGS_LINK,
} from "../../Model/DeepLinks";
import { getRankChange } from "../../Model/Rank";
import type { Settings } from "../../Model/Settings";
import { getSeriesChange } from "../../Model/Snapshot";
import type { Mover } from "../../Model/TopMovers";
import { listTrackedChartIds } from "../../Model/TrackedApp";
import { createAppRow, createPlaceholderRow, createRankRow, formatAsOf } from "../../Model/WidgetRows";
import { TRACKED_APP_COLORS, type WidgetList, type WidgetRow, type WidgetSnapshot } from "../../Model/WidgetSnapshot";
import type { AppContext } from "../AppContext";
import { getTopMovers } from "../Movers/getTopMovers";
import { findWidgetSeries } from "./WidgetSlots";

const MOVER_ROW_COUNT = 3;

type WidgetSlot = Settings["widgetSlots"][number];

const describeSlot = (database: Database, slot: WidgetSlot): { row: WidgetRow; asOf?: number } => {
  const app = slot && selectTrackedApp(database, slot.appId);
  if (!app) return { row: createPlaceholderRow("Choose an app", "From the apps you track", WIDGET_SETTINGS_LINK) };
  if (!app.countries.includes(slot.country)) {
    return { row: createPlaceholderRow("Choose a country", app.name, WIDGET_SETTINGS_LINK) };
  }

  const series = findWidgetSeries(database, app, [slot.country]);
  if (!series) {
    const caption = listTrackedChartIds(app).length === 0 ? "No chart published" : "Not checked yet";
    return { row: createAppRow(app, slot.country, caption, getTrackedAppLink(app.id)) };
  }

  const { chartId, latest, refreshedAt } = series;
  const ranking = { chartId, position: latest, change: getSeriesChange(series), asOf: refreshedAt };
  const color = TRACKED_APP_COLORS[app.colorIndex] ?? "primary";
  return { row: createRankRow(app, ranking, color, getTrackedAppLink(app.id, chartId)), asOf: refreshedAt };
};

const getAppList = ({ database, settings }: AppContext): WidgetList => {
  const slots = settings.getState().widgetSlots.map((slot) => describeSlot(database, slot));
  return {
    title: "My Apps",
    // The oldest time, so that no row looks fresher than it is.
    asOfText: formatAsOf(min(slots.map((slot) => slot.asOf))),
    rows: slots.map((slot) => slot.row),
    emptyText: "",
    url: TRACKING_LINK,
  };
};

const createMoverRow = (mover: Mover): WidgetRow => {
  const { appId, chartId, from, to, toTakenAt, isTracked } = mover;
  const ranking = { chartId, position: to, change: getRankChange(from, to), asOf: toTakenAt };
  const url = isTracked ? getTrackedAppLink(appId, chartId) : getAppLink(appId, chartId);
  return createRankRow(mover, ranking, isTracked ? "primary" : "text", url);
};

/** The largest rises, with the last row for the largest fall. One direction fills the rows that the other leaves. */
const getMoverList = (context: AppContext): WidgetList => {
  const { rising, falling, chartCount } = getTopMovers(context, { limit: MOVER_ROW_COUNT });
  const risingCount = falling.length > 0 ? MOVER_ROW_COUNT - 1 : MOVER_ROW_COUNT;
  const movers = [...rising.slice(0, risingCount), ...falling].slice(0, MOVER_ROW_COUNT);
  return {
    title: "Top Movers",
    asOfText: formatAsOf(min(movers.map((mover) => mover.toTakenAt))),
    rows: movers.map(createMoverRow),
    emptyText:
      chartCount === 0
        ? "Track an app to see what moves in its charts."
        : "Movers appear when a chart you track changes.",
    url: TOP_MOVERS_LINK,
  };
};

export const getWidgetSnapshot = (context: AppContext): WidgetSnapshot => ({
  apps: getAppList(context),
  movers: getMoverList(context),
});
