import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from "expo-notifications";
import { Linking } from "react-native";
import type { Links } from "../Links";

/**
 * The native module stores a notification tap before it emits the event, and on a cold start it does both.
 * Reading and clearing the stored tap in both paths delivers its URL exactly once.
 */
const consumeNotificationUrl = (): string | null => {
  const url = getLastNotificationResponse()?.notification.request.content.data?.url;
  clearLastNotificationResponse();
  return typeof url === "string" ? url : null;
};

export const links: Links = {
  getInitialUrl: async () => {
    const launchUrl = await Linking.getInitialURL();
    return consumeNotificationUrl() ?? launchUrl;
  },
  subscribe: (listener) => {
    const subscriptions = [
      Linking.addEventListener("url", ({ url }) => listener(url)),
      addNotificationResponseReceivedListener(() => {
        const url = consumeNotificationUrl();
        if (url !== null) listener(url);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  openUrl: async (url) => void (await Linking.openURL(url)),
  openSystemSettings: () => Linking.openSettings(),
};
