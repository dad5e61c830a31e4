import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";
import { PAGE_MARGIN } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";

/** The library always mounts a container for top toasts. It is empty here, but its safe area padding takes touches. */
const OFFSCREEN_OFFSET = -1000;

const Toast = ({ message }: { message: ReactNode }) => (
  <View style={[styles.toast, { backgroundColor: useTheme().text }]}>
    <AppText variant="label" weight="medium" color="background" role="alert">
      {message}
    </AppText>
  </View>
);

const renderToast = ({ message }: { message: ReactNode }) => <Toast message={message} />;

type ToastHostProps = { tabBarHeight?: number; children: ReactNode };

/** The tabs share one host. Each modal has its own, because a native modal covers any view outside it. */
export const ToastHost = ({ tabBarHeight = 0, children }: ToastHostProps) => {
  const insets = useSafeAreaInsets();
  // The toast library avoids the keyboard on iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible && Platform.OS === "android" ? height : 0,
  );
  const offsetBottom = Math.max(insets.bottom + tabBarHeight, keyboardHeight) + PAGE_MARGIN;
  return (
    <ToastProvider duration={3500} offsetTop={OFFSCREEN_OFFSET} offsetBottom={offsetBottom} renderToast={renderToast}>
      {children}
    </ToastProvider>
  );
};

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    marginHorizontal: PAGE_MARGIN,
    marginTop: 6,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 14,
  },
});
