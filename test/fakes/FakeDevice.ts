import type { BackgroundScheduler } from "../../src/Device/BackgroundScheduler";
import type { Clipboard } from "../../src/Device/Clipboard";
import type { Clock } from "../../src/Device/Clock";
import type { Haptics } from "../../src/Device/Haptics";
import type { Links } from "../../src/Device/Links";
import type { NetworkMonitor } from "../../src/Device/NetworkMonitor";
import type { LocalNotification, NotificationPermission, Notifier } from "../../src/Device/Notifier";
import type { SecureStorage } from "../../src/Device/SecureStorage";
import type { SystemUi } from "../../src/Device/SystemUi";
import type { Appearance } from "../../src/Model/Settings";

const createEmitter = <Value>() => {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};

/** The system clock plus an offset. `advance` moves the time without running timers. */
export const createFakeClock = () => {
  let offsetMs = 0;
  return {
    getNow: () => Date.now() + offsetMs,
    advance: (durationMs: number) => void (offsetMs += durationMs),
  } satisfies Clock & Record<string, unknown>;
};

/** Serves as `KeyValueStorage` and as `SecureStorage`. Set `writeError` to make writes fail. */
export const createFakeStorage = () => {
  const storage: SecureStorage & { items: Map<string, string>; writeError: Error | null } = {
    items: new Map(),
    writeError: null,
    getItem: async (key) => storage.items.get(key) ?? null,
    setItem: async (key, value) => {
      if (storage.writeError) throw storage.writeError;
      storage.items.set(key, value);
    },
    deleteItem: async (key) => void storage.items.delete(key),
  };
  return storage;
};

export const createFakeNetworkMonitor = (): NetworkMonitor & { setOnline(isOnline: boolean): void } => {
  const { emit, subscribe } = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe,
    setOnline: (value) => {
      isOnline = value;
      emit(value);
    },
  };
};

export const createFakeNotifier = () => {
  const notifier: Notifier & {
    permission: NotificationPermission;
    /** What the user answers to the system prompt. */
    promptResult: NotificationPermission;
    notifications: LocalNotification[];
  } = {
    permission: "undetermined",
    promptResult: "granted",
    notifications: [],
    getPermission: async () => notifier.permission,
    requestPermission: async () => {
      if (notifier.permission === "undetermined") notifier.permission = notifier.promptResult;
      return notifier.permission;
    },
    postNotification: async (notification) => {
      if (notifier.permission === "granted") notifier.notifications.push(notification);
    },
  };
  return notifier;
};

export const createFakeLinks = () => {
  const { emit, subscribe } = createEmitter<string>();
  const links: Links & {
    initialUrl: string | null;
    /** Delivers a deep link to the running app, as a tap on a widget or a notification does. */
    receiveUrl(url: string): void;
    openedUrls: string[];
  } = {
    initialUrl: null,
    receiveUrl: emit,
    openedUrls: [],
    getInitialUrl: async () => links.initialUrl,
    subscribe,
    openUrl: async (url) => void links.openedUrls.push(url),
    openSystemSettings: () => links.openUrl("app-settings:"),
  };
  return links;
};

export const createFakeBackgroundScheduler = () => {
  const scheduler: BackgroundScheduler & { intervalMinutes: number | null } = {
    intervalMinutes: null,
    scheduleRefresh: async (intervalMinutes) => void (scheduler.intervalMinutes = intervalMinutes),
  };
  return scheduler;
};

export const createFakeClipboard = () => {
  const clipboard: Clipboard & { text: string } = {
    text: "",
    getText: async () => clipboard.text,
    setText: async (text) => void (clipboard.text = text),
  };
  return clipboard;
};

export const createFakeHaptics = (): Haptics & { feedbackKinds: string[] } => {
  const feedbackKinds: string[] = [];
  return { feedbackKinds, playFeedback: (kind) => void feedbackKinds.push(kind) };
};

export const createFakeSystemUi = () => {
  const systemUi: SystemUi & { isSplashVisible: boolean; appearance: Appearance; imageCacheClearCount: number } = {
    isSplashVisible: true,
    appearance: "system",
    imageCacheClearCount: 0,
    hideSplashScreen: () => void (systemUi.isSplashVisible = false),
    applyAppearance: (appearance) => void (systemUi.appearance = appearance),
    clearImageCache: async () => void (systemUi.imageCacheClearCount += 1),
  };
  return systemUi;
};
