import { focusManager } from "@tanstack/react-query";
import noop from "lodash/noop";
import { useEffect } from "react";
import { MINUTE_MS } from "../Model/Time";
import { refreshIfDue } from "../Services/Tracking/refreshTrackedApps";
import { useAppContext } from "./useAppContext";

const POLL_INTERVAL_MS = MINUTE_MS;

/** Refreshes the due charts on opening, on returning to the foreground, on reconnecting and while the app is open. */
export const useAutoRefresh = (): void => {
  const context = useAppContext();
  useEffect(() => {
    const refreshInForeground = () => {
      // The refresh store keeps a failure, and the Tracking tab shows it.
      if (focusManager.isFocused()) refreshIfDue(context).catch(noop);
    };
    refreshInForeground();
    const interval = setInterval(refreshInForeground, POLL_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(refreshInForeground);
    const unsubscribeFromNetwork = context.networkMonitor.subscribe(refreshInForeground);
    // `refreshIfDue` does nothing while first snapshots load, so a check in that time is repeated when they end.
    const unsubscribeFromBaselines = context.refreshStore.subscribe((state, previousState) => {
      if (state.loadingAppIds.length < previousState.loadingAppIds.length) refreshInForeground();
    });
    return () => {
      clearInterval(interval);
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      unsubscribeFromBaselines();
    };
  }, [context]);
};
