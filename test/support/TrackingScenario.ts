import { selectAlertEvents } from "../../src/Database/AlertEvents";
import { selectSnapshots } from "../../src/Database/Snapshots";
import type { ChartId } from "../../src/Model/Chart";
import type { StoreApp } from "../../src/Model/StoreApp";
import { HOUR_MS } from "../../src/Model/Time";
import type { AppContext } from "../../src/Services/AppContext";
import { refreshTrackedApps } from "../../src/Services/Tracking/refreshTrackedApps";
import { trackApp, type TrackRequest } from "../../src/Services/Tracking/TrackedApps";
import { createChartId } from "../fakes/ScriptedCatalog";
import type { CatalogApp } from "../fakes/StoreCatalog";
import { createTestContext, runUntilSettled } from "./TestContext";

/** The app as a lookup in the US returns it. */
export const toStoreApp = ({ bundleId, description, ...app }: CatalogApp): StoreApp => ({
  ...app,
  formattedPrice: app.price ? `$${app.price}` : "Free",
  country: "US",
});

/** Tracks `app` on iPhone in the US unless `request` says otherwise, and waits for its first snapshots. */
export const trackCatalogApp = (context: AppContext, app: CatalogApp, request: Partial<TrackRequest> = {}) =>
  runUntilSettled(trackApp(context, toStoreApp(app), { platform: "iphone", countries: ["US"], ...request }));

const TRACKING_TABLES = [
  "apps",
  "tracked_apps",
  "competitor_links",
  "series",
  "snapshots",
  "app_changes",
  "alert_events",
];

export const countTrackingRows = ({ database }: AppContext): number =>
  TRACKING_TABLES.flatMap((table) => database.selectAll(`SELECT 1 FROM ${table}`)).length;

/** Nimbus Weather, tracked at `rank` in the US iPhone free Weather chart. */
export const createTrackingScenario = async (rank: number | null, request: Partial<TrackRequest> = {}) => {
  const { context, fakes, catalog } = await createTestContext();
  const app = catalog.addApp({ name: "Nimbus Weather" });
  catalog.setRank(app, rank);
  await trackCatalogApp(context, app, request);

  const refreshAfter = (durationMs = HOUR_MS) => {
    fakes.clock.advance(durationMs);
    return runUntilSettled(refreshTrackedApps(context, { trigger: "manual" }));
  };

  return {
    context,
    fakes,
    catalog,
    app,
    refreshAfter,
    /** Moves the app in the Weather chart, and refreshes `durationMs` later. */
    moveTo: (nextRank: number | null, durationMs = HOUR_MS) => {
      catalog.setRank(app, nextRank);
      return refreshAfter(durationMs);
    },
    listRanks: (appId = app.id, chart: Partial<ChartId> = {}) =>
      selectSnapshots(context.database, { appId, chartId: createChartId(chart) }).map((snapshot) => snapshot.rank),
    listAlertKinds: () =>
      selectAlertEvents(context.database)
        .map((event) => event.kind)
        .sort(),
    listNotificationTitles: () => fakes.notifier.notifications.map((notification) => notification.title),
  };
};
