import type { Appearance } from "../Model/Settings";

export type SystemUi = {
  hideSplashScreen(): void;
  /** Makes native views (keyboard, pickers, share sheet) and the window background follow the app's theme. */
  applyAppearance(appearance: Appearance, backgroundColor: string): void;
  clearImageCache(): Promise<void>;
};
