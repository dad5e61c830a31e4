export type NotificationPermission = "undetermined" | "granted" | "denied";

export type LocalNotification = {
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
};

export type Notifier = {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt when the permission is undetermined. */
  requestPermission(): Promise<NotificationPermission>;
  postNotification(notification: LocalNotification): Promise<void>;
};
