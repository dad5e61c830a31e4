import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GAP } from "../Theme/Layout";
import type { Theme } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Overlay, type OverlayProps } from "./Overlay";

type DialogProps = Omit<OverlayProps, "children"> & {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Does not close the dialog, so that it can validate a field first. */
  onConfirm(): void;
  isDestructive?: boolean;
  children?: ReactNode;
};

export const Dialog = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  isDestructive,
  children,
  ...overlayProps
}: DialogProps) => {
  const styles = getStyles(useTheme());
  return (
    <Overlay {...overlayProps} style={styles.overlay}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button label="Cancel" variant="tonal" onPress={overlayProps.onClose} style={styles.action} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      </View>
    </Overlay>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    overlay: { justifyContent: "center", alignItems: "center", paddingHorizontal: 20 },
    dialog: {
      width: "100%",
      maxWidth: 400,
      maxHeight: "85%",
      gap: 20,
      padding: 20,
      borderRadius: 24,
      backgroundColor: theme.surface,
    },
    content: { gap: GAP },
    actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
    action: { flexGrow: 1 },
  });
