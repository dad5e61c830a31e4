import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
} from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationPermission, Notifier } from "../Notifier";

const CHANNEL_ID = "rank-alerts";

/** Android 13 and later report "denied" before the first prompt. `canAskAgain` is true until the second refusal. */
const convertPermission = ({ status, canAskAgain }: NotificationPermissionsStatus): NotificationPermission => {
  if (status === "granted") return "granted";
  return canAskAgain ? "undetermined" : "denied";
};

/** Android needs the channel before the permission prompt and before a notification. Repeating the call is harmless. */
const createChannel = async () => {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, { name: "Rank alerts", importance: AndroidImportance.HIGH });
};

export const createNotifier = (): Notifier => {
  // Without a handler, a notification that is posted in the foreground is discarded.
  // Android shows no banner unless `shouldPlaySound` is true.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    requestPermission: async () => {
      await createChannel();
      return convertPermission(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
    },
    postNotification: async ({ title, body, url }) => {
      // iOS rejects the request when the permission is missing.
      if (convertPermission(await getPermissionsAsync()) !== "granted") return;
      await createChannel();
      await scheduleNotificationAsync({
        content: { title, body, data: { url }, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
};
