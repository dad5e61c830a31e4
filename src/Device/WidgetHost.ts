import type { WidgetSnapshot } from "../Model/WidgetSnapshot";

export type WidgetHost = {
  /** False on Android, for which this Expo SDK has no widgets. */
  isSupported: boolean;
  /** Replaces the content of every widget at once, and resolves when the missing icons have been tried. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
};
