import type { View } from "react-native";

export type ViewCapture = {
  /** Renders `view` to a temporary PNG of exactly `size` pixels and resolves to its URI. */
  captureView(view: View, size: { width: number; height: number }): Promise<string>;
};
