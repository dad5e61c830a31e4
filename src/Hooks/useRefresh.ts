import { useStore } from "zustand";
import { describeError } from "../Model/Errors";
import { describeDeclinedRefresh, describeSkippedCharts } from "../Model/Refresh";
import { refreshTrackedApps, stopRefresh } from "../Services/Tracking/refreshTrackedApps";
import { useAppContext } from "./useAppContext";
import { useServiceMutation } from "./useServiceMutation";
import { useShowToast } from "./useShowToast";
import type { TaskProgress } from "../Model/TaskProgress";

/**
 * A refresh that the user asks for. Inside the five-minute limit, a toast says when the next one is possible.
 * `isRefreshing` covers only that refresh, as a `RefreshControl` expects.
 */
export const useManualRefresh = () => {
  const showToast = useShowToast();
  const { mutate, isPending } = useServiceMutation(async (context) => {
    const result = await refreshTrackedApps(context, { trigger: "manual" });
    const message = describeDeclinedRefresh(result, context.clock.getNow());
    if (message !== null) showToast(message);
  });
  return { startRefresh: () => mutate(), isRefreshing: isPending };
};

export const useStopRefresh = () => {
  const context = useAppContext();
  return () => stopRefresh(context);
};

/** Null unless a refresh is fetching charts, whatever started it. */
export const useRefreshProgress = (): TaskProgress | null =>
  useStore(useAppContext().refreshStore, (state) => state.progress);

/** A sentence about what the last refresh failed to do, or null when it was complete or another has started. */
export const useRefreshProblem = (): string | null =>
  useStore(useAppContext().refreshStore, ({ lastAttempt, progress }) => {
    if (lastAttempt === null || progress !== null) return null;
    return lastAttempt.result ? describeSkippedCharts(lastAttempt.result) : describeError(lastAttempt.error);
  });

/** True while the app's first snapshots, or those of a country or platform just added, are loading. */
export const useIsLoadingRanks = (appId: string): boolean =>
  useStore(useAppContext().refreshStore, (state) => state.loadingAppIds.includes(appId));
