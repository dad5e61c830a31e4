import { createAppStoreClient } from "../Api/AppStoreClient";
import { createRequestQueue } from "../Api/RequestQueue";
import { migrateDatabase } from "../Database/Migrations";
import { DEFAULT_DEVICE_STATE, deviceStateSchema } from "../Model/DeviceState";
import { getDefaultSettings, settingsSchema } from "../Model/Settings";
import type { AppContext } from "./AppContext";
import { createDataChanges } from "./DataChanges";
import type { Dependencies } from "./Dependencies";
import { loadPersistedStore } from "./PersistedStore";
import { createSalesSyncStore } from "./Sales/SalesSyncStore";
import { createScanStore } from "./Scan/ScanStore";
import { createRefreshStore } from "./Tracking/RefreshStore";

const createAppContext = async (dependencies: Dependencies): Promise<AppContext> => {
  const { keyValueStorage, locale, clock, appStoreHttp } = dependencies;
  const database = dependencies.openDatabase();
  migrateDatabase(database);
  const [settings, deviceState] = await Promise.all([
    loadPersistedStore(keyValueStorage, "settings", settingsSchema.shape, getDefaultSettings(locale.regionCode)),
    loadPersistedStore(keyValueStorage, "device", deviceStateSchema.shape, DEFAULT_DEVICE_STATE),
  ]);
  const requestQueue = createRequestQueue(clock.getNow);
  return {
    ...dependencies,
    database,
    settings,
    deviceState,
    requestQueue,
    appStore: createAppStoreClient(appStoreHttp, requestQueue),
    dataChanges: createDataChanges(),
    scanStore: createScanStore(),
    refreshStore: createRefreshStore(),
    salesSyncStore: createSalesSyncStore(),
  };
};

const contexts = new WeakMap<Dependencies, Promise<AppContext>>();

/**
 * Returns one context per `dependencies` object, so the screens and the background task share the request queue and
 * the refresh lock. A failed load is not cached and can be retried.
 */
export const loadAppContext = (dependencies: Dependencies): Promise<AppContext> => {
  const context =
    contexts.get(dependencies) ??
    createAppContext(dependencies).catch((error: unknown) => {
      contexts.delete(dependencies);
      throw error;
    });
  contexts.set(dependencies, context);
  return context;
};
