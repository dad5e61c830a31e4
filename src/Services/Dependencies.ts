import type { AxiosInstance } from "axios";
import type { Database } from "../Database/Database";
import type { BackgroundScheduler } from "../Device/BackgroundScheduler";
import type { Clipboard } from "../Device/Clipboard";
import type { Clock } from "../Device/Clock";
import type { Files } from "../Device/Files";
import type { Haptics } from "../Device/Haptics";
import type { KeyValueStorage } from "../Device/KeyValueStorage";
import type { Links } from "../Device/Links";
import type { NetworkMonitor } from "../Device/NetworkMonitor";
import type { Notifier } from "../Device/Notifier";
import type { PhotoLibrary } from "../Device/PhotoLibrary";
import type { SecureStorage } from "../Device/SecureStorage";
import type { SystemUi } from "../Device/SystemUi";
import type { ViewCapture } from "../Device/ViewCapture";
import type { WidgetHost } from "../Device/WidgetHost";

/** Everything outside the process. An entry point builds this object and passes it to `App`. */
export type Dependencies = {
  appVersion: string;
  locale: { regionCode: string | null; currencyCode: string | null };
  openDatabase(): Database;
  /** Has the base URL of the public feeds. */
  appStoreHttp: AxiosInstance;
  /** Has the base URL of App Store Connect. */
  salesHttp: AxiosInstance;
  backgroundScheduler: BackgroundScheduler;
  clipboard: Clipboard;
  clock: Clock;
  files: Files;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  links: Links;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  photoLibrary: PhotoLibrary;
  secureStorage: SecureStorage;
  systemUi: SystemUi;
  viewCapture: ViewCapture;
  widgetHost: WidgetHost;
};
