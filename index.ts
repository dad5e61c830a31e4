import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { APP_STORE_URL } from "./src/Api/AppStoreClient";
import { SALES_API_URL } from "./src/Api/SalesClient";
import { App } from "./src/App";
import { backgroundScheduler, defineBackgroundRefresh } from "./src/Device/Adapters/ExpoBackgroundScheduler";
import { clipboard } from "./src/Device/Adapters/ExpoClipboard";
import { openDatabase } from "./src/Device/Adapters/ExpoDatabase";
import { files } from "./src/Device/Adapters/ExpoFiles";
import { haptics } from "./src/Device/Adapters/ExpoHaptics";
import { links } from "./src/Device/Adapters/ExpoLinks";
import { createNotifier } from "./src/Device/Adapters/ExpoNotifier";
import { photoLibrary } from "./src/Device/Adapters/ExpoPhotoLibrary";
import { secureStorage } from "./src/Device/Adapters/ExpoSecureStorage";
import { systemUi } from "./src/Device/Adapters/ExpoSystemUi";
import { createNetworkMonitor } from "./src/Device/Adapters/NetInfoNetworkMonitor";
import { viewCapture } from "./src/Device/Adapters/ViewShotCapture";
import { runBackgroundRefresh } from "./src/Services/Background/runBackgroundRefresh";
import type { Dependencies } from "./src/Services/Dependencies";
import { createWidgetHost } from "./src/Widgets/ExpoWidgetHost";

const [{ regionCode, currencyCode }] = getLocales();

const dependencies: Dependencies = {
  appVersion: Constants.expoConfig?.version ?? "",
  locale: { regionCode, currencyCode },
  openDatabase,
  appStoreHttp: axios.create({ baseURL: APP_STORE_URL }),
  // Keeps sales reports out of the system's HTTP cache, where they would outlive Disconnect.
  salesHttp: axios.create({ baseURL: SALES_API_URL, headers: { "Cache-Control": "no-store" } }),
  backgroundScheduler,
  clipboard,
  clock: { getNow: Date.now },
  files,
  haptics,
  keyValueStorage: AsyncStorage,
  links,
  networkMonitor: createNetworkMonitor(),
  notifier: createNotifier(),
  photoLibrary,
  secureStorage,
  systemUi,
  viewCapture,
  widgetHost: createWidgetHost(),
};

defineBackgroundRefresh(() => runBackgroundRefresh(dependencies));
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
