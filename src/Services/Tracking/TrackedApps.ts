import { deleteAlertEventsOfApp } from "../../Database/AlertEvents";
import { deleteUnreferencedApps, insertApp } from "../../Database/Apps";
import { runInTransaction } from "../../Database/Database";
import { deleteSeriesExcept } from "../../Database/Series";
import { deleteTrackedApp, selectTrackedApp, selectTrackedApps, upsertTrackedApp } from "../../Database/TrackedApps";
import type { CountryCode } from "../../Model/Country";
import { UserError } from "../../Model/Errors";
import type { StorePlatform } from "../../Model/Platform";
import { resolveTrackedPlatform, type StoreApp } from "../../Model/StoreApp";
import {
  DEFAULT_TRACKING_OPTIONS,
  getNextColorIndex,
  validateTrackingOptions,
  type TrackedApp,
  type TrackingOptions,
} from "../../Model/TrackedApp";
import type { AppContext } from "../AppContext";
import { requestPermissionOnce } from "../Settings/NotificationPermission";
import { applyTrackingChange } from "./applyTrackingChange";
import { getChartTargets } from "./ChartTargets";

export type TrackRequest = { platform: StorePlatform; countries?: CountryCode[] };

/** Throws a `UserError` when `appId` is not tracked. */
export const requireTrackedApp = ({ database }: AppContext, appId: string): TrackedApp => {
  const app = selectTrackedApp(database, appId);
  if (!app) throw new UserError("This app is no longer tracked.");
  return app;
};

/**
 * Commits `changes` at once, and resolves when the added series have tried to take their first snapshot.
 * A series that is no longer tracked keeps its history.
 */
export const updateTrackedApp = async (
  context: AppContext,
  appId: string,
  changes: Partial<TrackingOptions>,
): Promise<void> => {
  const app = requireTrackedApp(context, appId);
  const options = validateTrackingOptions({ ...app, ...changes });
  await applyTrackingChange(context, appId, () => upsertTrackedApp(context.database, { ...app, ...options }));
};

/**
 * Tracks `app` at once, in the default countries unless `countries` is given, and resolves when its first snapshots
 * have been tried. For an app that is already tracked, adds `platform` and replaces the countries with `countries`.
 */
export const trackApp = async (
  context: AppContext,
  app: StoreApp,
  { platform, countries }: TrackRequest,
): Promise<void> => {
  const { database, settings, clock } = context;
  const now = clock.getNow();
  const current: TrackedApp = selectTrackedApp(database, app.id) ?? {
    ...app,
    ...DEFAULT_TRACKING_OPTIONS,
    trackedPlatforms: [],
    countries: settings.getState().defaultCountries,
    colorIndex: getNextColorIndex(selectTrackedApps(database)),
    createdAt: now,
  };
  const options = validateTrackingOptions({
    ...current,
    trackedPlatforms: [...current.trackedPlatforms, resolveTrackedPlatform(app, platform)],
    countries: countries ?? current.countries,
  });
  const baselines = applyTrackingChange(context, app.id, () => {
    insertApp(database, app, now);
    upsertTrackedApp(database, { ...current, ...options });
  });
  await Promise.all([baselines, requestPermissionOnce(context)]);
};

/** Deletes the app's history, alerts and competitors, except what another tracked app still needs. */
export const untrackApp = ({ database, dataChanges }: AppContext, appId: string): void => {
  runInTransaction(database, () => {
    deleteTrackedApp(database, appId);
    deleteAlertEventsOfApp(database, appId);
    const retainedChartKeys = [...getChartTargets(database)].flatMap(([chartKey, { appIds }]) =>
      appIds.has(appId) ? chartKey : [],
    );
    deleteSeriesExcept(database, appId, retainedChartKeys);
    deleteUnreferencedApps(database);
  });
  dataChanges.notify("tracking");
};
