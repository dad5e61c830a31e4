import { createContext, use, type ReactNode } from "react";
import { applyAccent, THEMES, type Theme } from "./Theme";

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);

/** Gives its children a tracked app's colour as their primary and header colour. */
export const AccentTheme = ({ colorIndex, children }: { colorIndex: number; children: ReactNode }) => (
  <ThemeContext value={applyAccent(useTheme(), colorIndex)}>{children}</ThemeContext>
);
