import { MIN_REFRESH_INTERVAL_MS, type RefreshResult } from "../../Model/Refresh";
import { DAY_MS, isWithinAge } from "../../Model/Time";
import type { AppContext } from "../AppContext";
import { pruneCache } from "../Charts/pruneCache";
import { deliverPendingAlerts } from "./Alerts";
import { fetchDueCharts } from "./fetchDueCharts";
import { planRefresh } from "./planRefresh";
import { pruneHistory } from "./pruneHistory";
import type { RefreshRun, RefreshTrigger } from "./RefreshStore";
import { updateAppDetails } from "./updateAppDetails";

const refreshDueCharts = async (context: AppContext, run: RefreshRun): Promise<RefreshResult> => {
  const { refreshStore, networkMonitor, clock } = context;
  if (!networkMonitor.isOnline()) return { kind: "offline" };

  // First, because a new price or category changes which charts an app is in.
  await updateAppDetails(context, DAY_MS, run.abortController.signal);
  const { dueTargets, nextRefreshAt } = planRefresh(context, run.trigger);
  if (dueTargets.length === 0) {
    // Nothing is left to retry, so the last failure no longer applies.
    refreshStore.setState({ lastAttempt: null });
    return { kind: "upToDate", nextRefreshAt };
  }

  const result = await fetchDueCharts(context, run);
  pruneHistory(context);
  pruneCache(context);
  refreshStore.setState({ lastAttempt: { endedAt: clock.getNow(), result, error: null } });
  return result;
};

const runRefresh = async (context: AppContext, run: RefreshRun) => {
  const { refreshStore, clock } = context;
  try {
    return await refreshDueCharts(context, run).finally(() => deliverPendingAlerts(context));
  } catch (error) {
    refreshStore.setState({ lastAttempt: { endedAt: clock.getNow(), result: null, error } });
    throw error;
  } finally {
    refreshStore.setState({ activeRun: null, progress: null });
  }
};

/** The charts fetched so far stay committed, and their alerts are posted. */
export const stopRefresh = ({ refreshStore }: AppContext): void =>
  refreshStore.getState().activeRun?.run.abortController.abort();

/**
 * Fetches each due chart once for all apps, commits chart by chart, and posts the alerts. A call during a refresh
 * joins it and adds the charts that are due for `trigger`. App Store failures are counted in the result; only a
 * storage failure, such as a full disk, rejects.
 */
export const refreshTrackedApps = (
  context: AppContext,
  { trigger }: { trigger: RefreshTrigger },
): Promise<RefreshResult> => {
  const { activeRun } = context.refreshStore.getState();
  const run = activeRun?.run ?? { trigger, abortController: new AbortController() };
  if (run.trigger === "automatic") run.trigger = trigger;

  const result = activeRun?.result ?? runRefresh(context, run);
  context.refreshStore.setState({ activeRun: { run, result } });
  return result;
};

/** Runs an automatic refresh when a chart is due, and otherwise only posts pending alerts. Can be called at any rate. */
export const refreshIfDue = async (context: AppContext): Promise<void> => {
  const { refreshStore, clock } = context;
  const { activeRun, lastAttempt, loadingAppIds } = refreshStore.getState();
  // Without this delay, a chart that keeps failing would be requested on every call.
  const isRetryDelayed = lastAttempt && isWithinAge(lastAttempt.endedAt, clock.getNow(), MIN_REFRESH_INTERVAL_MS);
  if (activeRun || loadingAppIds.length > 0 || isRetryDelayed) return;
  if (planRefresh(context, "automatic").dueTargets.length > 0) {
    await refreshTrackedApps(context, { trigger: "automatic" });
  } else {
    await deliverPendingAlerts(context);
  }
};
