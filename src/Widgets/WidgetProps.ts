import type { WidgetList, WidgetPalette } from "../Model/WidgetSnapshot";

/** Both fields are absent in the placeholder that iOS renders while it loads a widget. */
export type WidgetProps = { list?: WidgetList; palettes?: Record<"light" | "dark", WidgetPalette> };
