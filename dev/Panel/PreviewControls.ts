import { createStore } from "zustand/vanilla";
import type { LocalNotification } from "../../src/Device/Notifier";
import type { StoreFault } from "../../test/fakes/FakeAppStore";
import type { FakeDependencies } from "../../test/fakes/FakeDependencies";

type PreviewState = {
  isOnline: boolean;
  /** Null leaves the fake App Store as the scenario set it. */
  storeFault: StoreFault | null;
  clockOffsetMs: number;
  areNotificationsDenied: boolean;
  arePhotosDenied: boolean;
  /** Oldest first. */
  notifications: LocalNotification[];
};

export type PreviewControls = ReturnType<typeof createPreviewControls>;

/**
 * What the panel can do to the fakes of a running app. `enterForeground` tells the app that the user has returned to
 * it, which is when a phone shows it a later time or a changed permission.
 */
export const createPreviewControls = (fakes: FakeDependencies, enterForeground: () => void) => {
  const { clock, fakeAppStore, links, networkMonitor, notifier, photoLibrary } = fakes;
  const store = createStore<PreviewState>(() => ({
    isOnline: networkMonitor.isOnline(),
    storeFault: null,
    clockOffsetMs: 0,
    areNotificationsDenied: notifier.permission === "denied",
    arePhotosDenied: !photoLibrary.isPermitted,
    notifications: [...notifier.notifications],
  }));

  networkMonitor.subscribe((isOnline) => store.setState({ isOnline }));

  const getScenarioFault = fakeAppStore.getFault;
  fakeAppStore.getFault = (request) => store.getState().storeFault ?? getScenarioFault(request);

  const { postNotification } = notifier;
  notifier.postNotification = async (notification) => {
    await postNotification(notification);
    store.setState({ notifications: [...notifier.notifications] });
  };

  return {
    store,
    setOnline: networkMonitor.setOnline,
    deliverLink: links.receiveUrl,
    setStoreFault: (storeFault: StoreFault | null) => store.setState({ storeFault }),
    advanceClock: (durationMs: number) => {
      clock.advance(durationMs);
      store.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
      enterForeground();
    },
    setNotificationsDenied: (isDenied: boolean) => {
      notifier.permission = isDenied ? "denied" : "granted";
      store.setState({ areNotificationsDenied: isDenied });
      enterForeground();
    },
    setPhotosDenied: (isDenied: boolean) => {
      photoLibrary.isPermitted = !isDenied;
      store.setState({ arePhotosDenied: isDenied });
    },
  };
};
