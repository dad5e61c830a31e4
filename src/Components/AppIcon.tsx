import { Image } from "expo-image";
import { useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { resizeIconUrl, type StoreApp } from "../Model/StoreApp";
import { applyOpacity } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";

type AppIconProps = {
  app: Pick<StoreApp, "name" | "iconUrl">;
  size: number;
  /** The image size to request. The default suits the screen, in one of two sizes so that rows share the cache. */
  pixelSize?: number;
  /** Called when the image is displayed or has failed. Not called for an app without an icon URL. */
  onSettled?(): void;
};

export const ICON_RADIUS_RATIO = 0.225;

/** An app's icon, or the first character of its name when there is none or it fails to load. */
export const AppIcon = ({ app, size, pixelSize, onSettled }: AppIconProps) => {
  const theme = useTheme();
  // A URL and not a flag, because FlashList recycles this component for other apps.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const requestedSize = pixelSize ?? (size * PixelRatio.get() > 180 ? 256 : 180);
  const url = app.iconUrl === null ? null : resizeIconUrl(app.iconUrl, requestedSize);
  const frame = { width: size, height: size, borderRadius: size * ICON_RADIUS_RATIO };

  const handleError = () => {
    setFailedUrl(url);
    onSettled?.();
  };

  return (
    <View aria-hidden style={[styles.icon, frame, { backgroundColor: theme.surfaceVariant }]}>
      {url === null || url === failedUrl ? (
        <AppText
          weight="bold"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
        >
          {[...app.name.trim()][0]?.toUpperCase()}
        </AppText>
      ) : (
        <Image
          testID="app-icon"
          source={url}
          recyclingKey={url}
          onDisplay={onSettled}
          onError={handleError}
          style={frame}
        />
      )}
      {/* Outlines a white icon on a white card. */}
      <View style={[styles.outline, frame, { borderColor: applyOpacity(theme.text, 0.1) }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  outline: { position: "absolute", borderWidth: StyleSheet.hairlineWidth },
});
