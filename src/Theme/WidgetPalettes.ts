import type { WidgetPalette } from "../Model/WidgetSnapshot";
import { THEMES, type Theme, type ThemeVariant } from "./Theme";

const createPalette = (theme: Theme): WidgetPalette => {
  const { surface, surfaceVariant, text, secondaryText, primary, rising, falling, series } = theme;
  const [series0, series1, series2, series3] = series;
  return { surface, surfaceVariant, text, secondaryText, primary, rising, falling, series0, series1, series2, series3 };
};

/** A widget runs outside the app and cannot import the theme, so it receives these colours as props. */
export const WIDGET_PALETTES: Record<ThemeVariant, WidgetPalette> = {
  light: createPalette(THEMES.light),
  dark: createPalette(THEMES.dark),
};
