import type { ColorSchemeName } from "react-native";
import type { Appearance } from "../Model/Settings";

export type ThemeVariant = "light" | "dark";

export type ThemeColors = {
  background: string;
  surface: string;
  surfaceVariant: string;
  selectedSegment: string;
  text: string;
  secondaryText: string;
  divider: string;
  primary: string;
  onPrimary: string;
  /** Wears the primary colour in the light theme and stays neutral in the dark one. */
  header: string;
  onHeader: string;
  rising: string;
  falling: string;
  /** Field errors and destructive actions. */
  danger: string;
  warning: string;
  warningBackground: string;
  scrim: string;
};

export type Theme = ThemeColors & {
  variant: ThemeVariant;
  series: readonly [string, string, string, string, string];
};

export const THEMES: Record<ThemeVariant, Theme> = {
  light: {
    variant: "light",
    background: "#F2F3F9",
    surface: "#FFFFFF",
    surfaceVariant: "#E9EBF6",
    selectedSegment: "#FFFFFF",
    text: "#171923",
    secondaryText: "#5A6074",
    divider: "#DDE0EC",
    primary: "#3B4BD8",
    onPrimary: "#FFFFFF",
    header: "#3B4BD8",
    onHeader: "#FFFFFF",
    rising: "#0B7A43",
    falling: "#C5283D",
    danger: "#C5283D",
    warning: "#8A5A00",
    warningBackground: "#FFF1D6",
    scrim: "#10121973",
    series: ["#3B4BD8", "#0A7A8C", "#B8500A", "#B82A7A", "#4A5268"],
  },
  dark: {
    variant: "dark",
    background: "#101219",
    surface: "#1B1E29",
    surfaceVariant: "#272B3A",
    selectedSegment: "#3E445C",
    text: "#ECEEF6",
    secondaryText: "#A2A8BC",
    divider: "#303547",
    primary: "#A3AEFF",
    onPrimary: "#111747",
    header: "#1B1E29",
    onHeader: "#FFFFFF",
    rising: "#5ED69A",
    falling: "#FF8D9A",
    danger: "#FF8D9A",
    warning: "#FFCF7A",
    warningBackground: "#3A2D12",
    scrim: "#000000A6",
    series: ["#A3AEFF", "#5FDAD0", "#FFC36B", "#FF8FC7", "#E4E7F2"],
  },
};

export const getTheme = (appearance: Appearance, systemScheme: ColorSchemeName): Theme =>
  (appearance === "system" ? systemScheme : appearance) === "dark" ? THEMES.dark : THEMES.light;

export const getSeriesColor = (theme: Theme, colorIndex: number): string => theme.series[colorIndex] ?? theme.primary;

/** `theme` with the series colour at `colorIndex` as its primary colour. */
export const applyAccent = (theme: Theme, colorIndex: number): Theme => {
  const primary = getSeriesColor(theme, colorIndex);
  return { ...theme, primary, header: theme.variant === "light" ? primary : theme.header };
};

/** Appends an alpha channel to a "#RRGGBB" colour; `opacity` is from 0 to 1. */
export const applyOpacity = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");
