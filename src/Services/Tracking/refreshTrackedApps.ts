import pMap from "p-map";
import { AppStoreError } from "../../Model/Errors";
import type { RefreshResult } from "../../Model/Refresh";
import { HOUR_MS, isWithinAge, MINUTE_MS } from "../../Model/Time";
import type { AppContext } from "../AppContext";
import { getChart } from "../Charts/getChart";
import { pruneCache } from "../Charts/pruneCache";
import { deliverPendingAlerts } from "./Alerts";
import type { ChartTarget } from "./ChartTargets";
import { planRefresh } from "./planRefresh";
import { pruneHistory } from "./pruneHistory";
import { recordChart } from "./recordChart";
import { updateAppDetails } from "./updateAppDetails";

export const MIN_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
/** Equal to the request queue's limit. Bounds the number of stored charts that are in memory at once. */
const CHART_CONCURRENCY = 5;

/**
 * "manual" and "background" fetch every chart older than five minutes, since the user or the system chose the time.
 * "automatic" fetches the charts older than the refresh interval in the settings.
 */
type RefreshTrigger = "manual" | "background" | "automatic";

const getMaxAgeMs = ({ settings }: AppContext, trigger: RefreshTrigger): number =>
  trigger === "automatic" ? settings.getState().refreshHours * HOUR_MS : MIN_REFRESH_INTERVAL_MS;

const fetchCharts = async (
  context: AppContext,
  targets: ChartTarget[],
  abortController: AbortController,
): Promise<RefreshResult> => {
  const { refreshStore, requestQueue, networkMonitor, clock } = context;
  const { signal } = abortController;
  const progress = { startedAt: clock.getNow(), chartCount: targets.length, settledCount: 0 };
  const storageErrors: unknown[] = [];
  let recordedCount = 0;
  let isRefused = false;

  const refreshTarget = async ({ chartId, appIds }: ChartTarget) => {
    if (signal.aborted) return;
    try {
      const options = { priority: "refresh", signal, keepsVersions: true, maxAgeMs: MIN_REFRESH_INTERVAL_MS } as const;
      recordChart(context, await getChart(context, chartId, options), appIds, { firesAlerts: true });
      recordedCount += 1;
    } catch (error) {
      if (!(error instanceof AppStoreError)) storageErrors.push(error);
      isRefused ||= requestQueue.isPersistentlyRefused();
      if (isRefused || storageErrors.length > 0 || !networkMonitor.isOnline()) abortController.abort();
    }
    progress.settledCount += 1;
    refreshStore.setState({ progress: { ...progress } });
  };

  refreshStore.setState({ progress: { ...progress } });
  await pMap(targets, refreshTarget, { concurrency: CHART_CONCURRENCY });
  if (storageErrors.length > 0) throw storageErrors[0];
  const counts = { chartCount: targets.length, skippedCount: targets.length - recordedCount };
  if (isRefused) return { kind: "refused", ...counts };
  return { kind: signal.aborted ? "stopped" : "finished", ...counts };
};

const refreshDueCharts = async (
  context: AppContext,
  trigger: RefreshTrigger,
  abortController: AbortController,
): Promise<RefreshResult> => {
  const { refreshStore, networkMonitor, clock } = context;
  if (!networkMonitor.isOnline()) return { kind: "offline" };

  // First, because a new price or category changes which charts an app is in.
  await updateAppDetails(context, abortController.signal);
  const { dueTargets, nextRefreshAt } = planRefresh(context, getMaxAgeMs(context, trigger));
  if (dueTargets.length === 0) {
    // Nothing is left to retry, so the last failure no longer applies.
    refreshStore.setState({ lastAttempt: null });
    return { kind: "upToDate", nextRefreshAt };
  }

  const result = await fetchCharts(context, dueTargets, abortController);
  pruneHistory(context);
  pruneCache(context);
  refreshStore.setState({ lastAttempt: { endedAt: clock.getNow(), result, error: null } });
  return result;
};

const runRefresh = async (context: AppContext, trigger: RefreshTrigger, abortController: AbortController) => {
  const { refreshStore, clock } = context;
  try {
    return await refreshDueCharts(context, trigger, abortController).finally(() => deliverPendingAlerts(context));
  } catch (error) {
    refreshStore.setState({ lastAttempt: { endedAt: clock.getNow(), result: null, error } });
    throw error;
  } finally {
    refreshStore.setState({ activeRun: null, progress: null });
  }
};

/** The charts fetched so far stay committed, and their alerts are posted. */
export const stopRefresh = ({ refreshStore }: AppContext): void =>
  refreshStore.getState().activeRun?.abortController.abort();

/**
 * Fetches each due chart once for all apps, commits chart by chart, and posts the alerts. A call during a refresh
 * joins it. App Store failures are counted in the result; only a storage failure, such as a full disk, rejects.
 */
export const refreshTrackedApps = (
  context: AppContext,
  { trigger, signal }: { trigger: RefreshTrigger; signal?: AbortSignal },
): Promise<RefreshResult> => {
  const { activeRun } = context.refreshStore.getState();
  const abortController = activeRun?.abortController ?? new AbortController();
  const abortRun = () => abortController.abort();
  if (signal?.aborted) abortRun();
  signal?.addEventListener("abort", abortRun);

  const result = activeRun?.result ?? runRefresh(context, trigger, abortController);
  context.refreshStore.setState({ activeRun: { result, abortController } });
  return result.finally(() => signal?.removeEventListener("abort", abortRun));
};

/** Runs an automatic refresh when a chart is due, and otherwise only posts pending alerts. Can be called at any rate. */
export const refreshIfDue = async (context: AppContext): Promise<void> => {
  const { refreshStore, clock } = context;
  const { activeRun, lastAttempt, loadingAppIds } = refreshStore.getState();
  // Without this delay, a chart that keeps failing would be requested on every call.
  const isRetryDelayed = lastAttempt && isWithinAge(lastAttempt.endedAt, clock.getNow(), MIN_REFRESH_INTERVAL_MS);
  if (activeRun || loadingAppIds.length > 0 || isRetryDelayed) return;
  if (planRefresh(context, getMaxAgeMs(context, "automatic")).dueTargets.length > 0) {
    await refreshTrackedApps(context, { trigger: "automatic" });
  } else {
    await deliverPendingAlerts(context);
  }
};
