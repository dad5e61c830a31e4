import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ToastProvider } from "react-native-toast-notifications";
import { PAGE_MARGIN } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";

const Toast = ({ message }: { message: ReactNode }) => (
  <View style={[styles.toast, { backgroundColor: useTheme().text }]}>
    <AppText variant="label" weight="medium" color="background" role="alert">
      {message}
    </AppText>
  </View>
);

const renderToast = ({ message }: { message: ReactNode }) => <Toast message={message} />;

/** Each screen has its own host, because a native modal covers any view outside it. */
export const ToastHost = ({ children }: { children: ReactNode }) => (
  <ToastProvider duration={3500} offsetBottom={PAGE_MARGIN} renderToast={renderToast}>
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
