import { selectTrackedApp, selectTrackedApps } from "../Database/TrackedApps";
import { MAC_FEED_NOTICE } from "../Model/Chart";
import { PLATFORM_NAMES, type StorePlatform } from "../Model/Platform";
import { hasDownloadChart, resolvePlatform, resolveTrackedPlatform, type StoreApp } from "../Model/StoreApp";
import type { TrackedApp, TrackingOptions } from "../Model/TrackedApp";
import type { TrackingSummary } from "../Model/TrackingSummary";
import { listTrackingSummaries } from "../Services/Tracking/listTrackingSummaries";
import { trackApp, untrackApp, updateTrackedApp, type TrackRequest } from "../Services/Tracking/TrackedApps";
import { useServiceMutation } from "./useServiceMutation";
import { useShowToast } from "./useShowToast";
import { useStoredData } from "./useStoredData";

/** In the order in which they were tracked. */
export const useTrackedApps = (): TrackedApp[] =>
  useStoredData(["tracking"], ["trackedApps"], ({ database }) => selectTrackedApps(database));

/** Null when the app is not tracked. */
export const useTrackedApp = (appId: string): TrackedApp | null =>
  useStoredData(["tracking"], ["trackedApp", appId], ({ database }) => selectTrackedApp(database, appId));

/** The cards of the Tracking list; a null `platform` is all platforms. */
export const useTrackingSummaries = (platform: StorePlatform | null): TrackingSummary[] =>
  useStoredData(["tracking"], ["trackingSummaries", platform], (context) => listTrackingSummaries(context, platform));

/** The app is tracked at once; the mutation succeeds later, when its first snapshots have been tried. */
export const useTrackApp = () => {
  const showToast = useShowToast();
  return useServiceMutation((context, { app, ...request }: TrackRequest & { app: StoreApp }) => {
    context.haptics.playFeedback("success");
    if (!hasDownloadChart(app, resolvePlatform(app, request.platform))) {
      showToast(`Tracking on ${PLATFORM_NAMES[resolveTrackedPlatform(app, request.platform)]}. ${MAC_FEED_NOTICE}`);
    }
    return trackApp(context, app, request);
  }).mutate;
};

/** The change is stored at once; the mutation succeeds later, when new series have tried their first snapshot. */
export const useUpdateTrackedApp = (appId: string) =>
  useServiceMutation((context, changes: Partial<TrackingOptions>) => updateTrackedApp(context, appId, changes)).mutate;

export const useUntrackApp = () =>
  useServiceMutation((context, appId: string) => {
    untrackApp(context, appId);
    context.haptics.playFeedback("warning");
  }).mutate;
