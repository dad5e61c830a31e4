import { format } from "date-fns/format";
import { describeChart, formatFeed } from "./ChartLabel";
import type { ChartId } from "./Chart";
import { getCountryFlag } from "./Country";
import { describeRankChange, formatPosition, type ChartPosition, type RankChange } from "./Rank";
import { resizeIconUrl, type StoreApp } from "./StoreApp";
import type { WidgetColor, WidgetRow } from "./WidgetSnapshot";

/** Three times the largest icon in a widget, rounded up. A widget extension has little memory for images. */
const ICON_PIXEL_SIZE = 100;

/** Always with the date, because a widget keeps its text past midnight. */
export const formatAsOf = (timestamp: number | undefined): string =>
  timestamp === undefined ? "" : `As of ${format(timestamp, "MMM d, HH:mm")}`;

const formatChange = (change: RankChange | null): Pick<WidgetRow, "changeText" | "changeColor"> => {
  if (change === null || change.kind === "unranked") return { changeText: "", changeColor: "secondaryText" };
  if (change.kind === "entered") return { changeText: "NEW", changeColor: "primary" };
  if (change.kind === "left") return { changeText: "↓Out", changeColor: "falling" };
  if (change.delta === 0) return { changeText: "0", changeColor: "secondaryText" };
  return change.delta > 0
    ? { changeText: `↑${change.delta}`, changeColor: "rising" }
    : { changeText: `↓${-change.delta}`, changeColor: "falling" };
};

export const createPlaceholderRow = (title: string, caption: string, url: string): WidgetRow => ({
  isPlaceholder: true,
  title,
  caption,
  flag: "",
  iconUri: "",
  rankText: "",
  rankColor: "secondaryText",
  ...formatChange(null),
  asOfText: "",
  accessibilityLabel: `${title}, ${caption}`,
  url,
});

type RowApp = Pick<StoreApp, "name" | "iconUrl">;

/** An app with no rank to show; `caption` says why. */
export const createAppRow = (app: RowApp, country: string, caption: string, url: string): WidgetRow => ({
  ...createPlaceholderRow(app.name, caption, url),
  isPlaceholder: false,
  flag: getCountryFlag(country),
  iconUri: app.iconUrl === null ? "" : resizeIconUrl(app.iconUrl, ICON_PIXEL_SIZE),
  rankText: "—",
});

type Ranking = { chartId: ChartId; position: ChartPosition; change: RankChange | null; asOf: number };

export const createRankRow = (app: RowApp, ranking: Ranking, color: WidgetColor, url: string): WidgetRow => {
  const { chartId, position, change, asOf } = ranking;
  const rankText = formatPosition(position);
  const asOfText = formatAsOf(asOf);
  return {
    ...createAppRow(app, chartId.country, formatFeed(chartId), url),
    rankText,
    rankColor: position.rank === null ? "secondaryText" : color,
    ...formatChange(change),
    asOfText,
    accessibilityLabel: [app.name, rankText, change && describeRankChange(change), describeChart(chartId), asOfText]
      .filter(Boolean)
      .join(", "),
  };
};
