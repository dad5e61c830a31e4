import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StoreApp } from "../Model/StoreApp";
import { GAP } from "../Theme/Layout";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type AppRowProps = {
  app: Pick<StoreApp, "name" | "iconUrl">;
  caption?: ReactNode;
  iconSize?: number;
  leading?: ReactNode;
  /** Under the caption. */
  children?: ReactNode;
  /** Passive content at the trailing edge, part of the row's touch target. */
  trailing?: ReactNode;
  /** A control of its own at the trailing edge. */
  action?: ReactNode;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  onPress?(): void;
};

/** The row of every list of apps. Place it in a `ListCell` or a `ListSection`. */
export const AppRow = (props: AppRowProps) => {
  const { app, caption, iconSize = 48, leading, children, trailing, action, accessibilityLabel, onPress } = props;
  const Content = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Content accessible aria-label={accessibilityLabel} onPress={onPress} style={styles.content}>
        {leading}
        <AppIcon app={app} size={iconSize} />
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={1}>
            {app.name}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {caption}
            </AppText>
          )}
          {children}
        </View>
        {trailing}
      </Content>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 10 },
  text: { flex: 1 },
});
