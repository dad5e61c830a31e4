import { APP_STORE_URL } from "../../src/Api/AppStoreClient";
import { SALES_API_URL } from "../../src/Api/SalesClient";
import type { Clock } from "../../src/Device/Clock";
import type { Dependencies } from "../../src/Services/Dependencies";
import { createFakeAppStore } from "./FakeAppStore";
import {
  createFakeBackgroundScheduler,
  createFakeClipboard,
  createFakeClock,
  createFakeHaptics,
  createFakeLinks,
  createFakeNetworkMonitor,
  createFakeNotifier,
  createFakeStorage,
  createFakeSystemUi,
} from "./FakeDevice";
import { createFakeFileSystem } from "./FakeFiles";
import { createFakeHttp } from "./FakeHttp";
import { createFakeSalesApi } from "./FakeSalesApi";
import { createFakeWidgetHost } from "./FakeWidgetHost";
import { createSqlJsDatabase } from "./SqlJsDatabase";
import type { StoreCatalog } from "./StoreCatalog";

export type FakeDependencies<Catalog extends StoreCatalog = StoreCatalog> = Awaited<
  ReturnType<typeof createFakeDependencies<Catalog>>
>;

/** A new install on a phone in the US. The result also exposes the controls of each fake. */
export const createFakeDependencies = async <Catalog extends StoreCatalog>(
  createCatalog: (clock: Clock) => Catalog,
) => {
  const database = await createSqlJsDatabase();
  const clock = createFakeClock();
  const networkMonitor = createFakeNetworkMonitor();
  const catalog = createCatalog(clock);
  const fakeAppStore = createFakeAppStore(catalog);
  const fakeSalesApi = createFakeSalesApi(clock);
  const locale: Dependencies["locale"] = { regionCode: "US", currencyCode: "USD" };

  const dependencies = {
    appVersion: "1.0.0",
    locale,
    openDatabase: () => database,
    appStoreHttp: createFakeHttp(APP_STORE_URL, fakeAppStore, networkMonitor.isOnline),
    salesHttp: createFakeHttp(SALES_API_URL, fakeSalesApi, networkMonitor.isOnline),
    backgroundScheduler: createFakeBackgroundScheduler(),
    clipboard: createFakeClipboard(),
    clock,
    haptics: createFakeHaptics(),
    keyValueStorage: createFakeStorage(),
    links: createFakeLinks(),
    networkMonitor,
    notifier: createFakeNotifier(),
    secureStorage: createFakeStorage(),
    systemUi: createFakeSystemUi(),
    widgetHost: createFakeWidgetHost(),
    ...createFakeFileSystem(),
  } satisfies Dependencies;

  return { ...dependencies, catalog, fakeAppStore, fakeSalesApi };
};
