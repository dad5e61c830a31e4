import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { ViewCapture } from "../ViewCapture";

export const viewCapture: ViewCapture = {
  captureView: async (view, { width, height }) => {
    if (Platform.OS === "android") return captureRef(view, { format: "png", width, height });
    // iOS takes the size in points and returns a path without a scheme.
    const scale = PixelRatio.get();
    return `file://${await captureRef(view, { format: "png", width: width / scale, height: height / scale })}`;
  },
};
