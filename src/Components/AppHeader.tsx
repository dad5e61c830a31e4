import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { StoreApp } from "../Model/StoreApp";
import { applyOpacity } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppIcon, ICON_RADIUS_RATIO } from "./AppIcon";
import { AppText } from "./AppText";

type AppHeaderProps = { app: Pick<StoreApp, "name" | "iconUrl">; caption: string };

const COMPACT_WINDOW_HEIGHT = 700;
const RING_WIDTH = 1.5;

/** An app's icon, name and caption, for the `hero` of a `ModalScreen`. */
export const AppHeader = ({ app, caption }: AppHeaderProps) => {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const iconSize = isCompact ? 42 : 61;
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.ring,
          { borderRadius: iconSize * ICON_RADIUS_RATIO + RING_WIDTH, borderColor: applyOpacity(theme.onHeader, 0.3) },
        ]}
      >
        <AppIcon app={app} size={iconSize} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading" role="heading" color="onHeader" numberOfLines={isCompact ? 1 : 2}>
          {app.name}
        </AppText>
        <AppText variant="caption" color="onHeader" numberOfLines={isCompact ? 1 : 2}>
          {caption}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  // Separates an icon from a header of the same colour.
  ring: { borderWidth: RING_WIDTH },
  text: { flex: 1, gap: 2 },
});
