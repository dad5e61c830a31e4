import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { StoreApp } from "../Model/StoreApp";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

type AppHeaderProps = { app: Pick<StoreApp, "name" | "iconUrl">; caption: string };

const COMPACT_WINDOW_HEIGHT = 700;

/** An app's icon, name and caption, for the `hero` of a `ModalScreen`. */
export const AppHeader = ({ app, caption }: AppHeaderProps) => {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={styles.row}>
      <AppIcon app={app} size={isCompact ? 44 : 64} />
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
  text: { flex: 1, gap: 2 },
});
