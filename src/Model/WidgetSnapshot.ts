export const TRACKED_APP_COLORS = ["series0", "series1", "series2", "series3"] as const;

/** The name of a theme colour, which a widget resolves for the light or the dark scheme. */
export type WidgetColor =
  | "surface"
  | "surfaceVariant"
  | "text"
  | "secondaryText"
  | "primary"
  | "rising"
  | "falling"
  | (typeof TRACKED_APP_COLORS)[number];

export type WidgetPalette = Record<WidgetColor, string>;

/** Display values only. Widget props are stored in UserDefaults, which rejects null, so an absent value is "". */
export type WidgetRow = {
  /** True for a prompt such as "Choose an app", which has only a title, a caption and a URL. */
  isPlaceholder: boolean;
  title: string;
  caption: string;
  flag: string;
  iconUri: string;
  rankText: string;
  rankColor: WidgetColor;
  changeText: string;
  changeColor: WidgetColor;
  asOfText: string;
  accessibilityLabel: string;
  /** The deep link that a tap opens. */
  url: string;
};

export type WidgetList = {
  title: string;
  asOfText: string;
  rows: WidgetRow[];
  /** Shown when `rows` is empty. */
  emptyText: string;
  /** The deep link that a tap outside the rows opens. */
  url: string;
};

/** Everything that the widgets show. `apps` has one row for each slot, and the small widget shows one of them. */
export type WidgetSnapshot = { apps: WidgetList; movers: WidgetList };
