import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { ToastProvider } from "react-native-toast-notifications";
import { PAGE_MARGIN } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { usePageBottomPadding } from "./usePageBottomPadding";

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

/** The toast library avoids the safe area and the keyboard on iOS only, and Android draws behind both. */
const useToastOffset = (): number => {
  const pagePadding = usePageBottomPadding();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return Platform.OS === "android" ? Math.max(pagePadding, keyboardHeight - tabBarHeight + PAGE_MARGIN) : PAGE_MARGIN;
};

/** Each screen has its own host, because a native modal covers any view outside it. */
export const ToastHost = ({ children }: { children: ReactNode }) => (
  <ToastProvider duration={3500} offsetTop={OFFSCREEN_OFFSET} offsetBottom={useToastOffset()} renderToast={renderToast}>
    {children}
  </ToastProvider>
);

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
