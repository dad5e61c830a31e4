import { THEMES, type ThemeVariant } from "./Theme";

export type CardPalette = {
  /** From the top to the bottom. */
  gradient: readonly [string, string];
  text: string;
  secondaryText: string;
  rank: string;
  trend: string;
};

/** The colours of a share card, which is chosen independently of the app's own appearance. */
export const CARD_PALETTES: Record<ThemeVariant, CardPalette> = {
  light: {
    gradient: ["#FFFFFF", "#D9DEFF"],
    text: THEMES.light.text,
    secondaryText: "#4A5268",
    rank: THEMES.light.primary,
    trend: THEMES.light.primary,
  },
  dark: {
    gradient: ["#2B37AB", "#10123A"],
    text: "#FFFFFF",
    secondaryText: "#D0D4F2",
    rank: "#FFFFFF",
    trend: THEMES.dark.primary,
  },
};
