import type { AppStoreClient } from "../Api/AppStoreClient";
import type { RequestQueue } from "../Api/RequestQueue";
import type { Database } from "../Database/Database";
import type { DeviceState } from "../Model/DeviceState";
import type { Settings } from "../Model/Settings";
import type { DataChanges } from "./DataChanges";
import type { Dependencies } from "./Dependencies";
import type { PersistedStore } from "./PersistedStore";
import type { SalesSyncStore } from "./Sales/SalesSyncStore";
import type { ScanStore } from "./Scan/ScanStore";
import type { RefreshStore } from "./Tracking/RefreshStore";

/** The first argument of every service: the dependencies, plus the state that exists once per process. */
export type AppContext = Dependencies & {
  database: Database;
  settings: PersistedStore<Settings>;
  deviceState: PersistedStore<DeviceState>;
  requestQueue: RequestQueue;
  appStore: AppStoreClient;
  dataChanges: DataChanges;
  scanStore: ScanStore;
  refreshStore: RefreshStore;
  salesSyncStore: SalesSyncStore;
};
