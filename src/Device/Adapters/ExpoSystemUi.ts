import { Image } from "expo-image";
import { hide } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";
import type { SystemUi } from "../SystemUi";

export const systemUi: SystemUi = {
  hideSplashScreen: hide,
  applyAppearance: (appearance, backgroundColor) => {
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
    void setBackgroundColorAsync(backgroundColor);
  },
  clearImageCache: async () => void (await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])),
};
