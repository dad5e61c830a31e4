import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";
import type { PhotoLibrary } from "../PhotoLibrary";

/** From Android 11 on, MediaStore accepts a new image without any permission. */
const FIRST_PERMISSIONLESS_API_LEVEL = 30;

export const photoLibrary: PhotoLibrary = {
  requestAddPermission: async () => {
    if (Platform.OS === "android" && Platform.Version >= FIRST_PERMISSIONLESS_API_LEVEL) return true;
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },
  saveImage: async (fileUri) => void (await Asset.create(fileUri)),
};
