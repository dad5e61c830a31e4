import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastContainer from "react-native-toast-notifications";
import { PAGE_MARGIN } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";

const DURATION_MS = 3500;

const ToastBody = ({ message }: { message: ReactNode }) => (
  <View style={[styles.body, { backgroundColor: useTheme().text }]}>
    <AppText variant="label" weight="medium" color="background" role="alert">
      {message}
    </AppText>
  </View>
);

const renderBody = ({ message }: { message: ReactNode }) => <ToastBody message={message} />;

type ToastProps = { message: string; tabBarHeight: number; onClose(): void };

/** Shows `message` from when it mounts. Unmount it on close: even when empty, the library's containers take touches. */
export const Toast = ({ message, tabBarHeight, onClose }: ToastProps) => {
  const containerRef = useRef<ToastContainer>(null);
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible && Platform.OS === "android" ? height : 0,
  );
  const offsetBottom = Math.max(insets.bottom + tabBarHeight, keyboardHeight) + PAGE_MARGIN;

  const showMessage = useEffectEvent(
    () => void containerRef.current?.show(message, { duration: DURATION_MS, onClose }),
  );
  useEffect(() => showMessage(), []);

  return (
    <View style={styles.overlay}>
      <ToastContainer ref={containerRef} offsetBottom={offsetBottom} swipeEnabled={false} renderToast={renderBody} />
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  body: { maxWidth: 480, marginHorizontal: PAGE_MARGIN, paddingHorizontal: 16, paddingVertical: 12, borderRadius: 14 },
});
