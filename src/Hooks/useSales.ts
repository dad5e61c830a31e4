import { useEffect } from "react";
import { useStore } from "zustand";
import { isConnectionError } from "../Model/Sales/SalesError";
import { disconnectSales } from "../Services/Sales/Connection";
import { getSalesOverview, type SalesOverview } from "../Services/Sales/getSalesOverview";
import { stopSalesSync, syncSalesReports, syncStaleSalesReports } from "../Services/Sales/syncSalesReports";
import { useAppContext } from "./useAppContext";
import { useIsOnline } from "./useIsOnline";
import { useNow } from "./useNow";
import { useServiceMutation } from "./useServiceMutation";
import { useStoredData } from "./useStoredData";

export type { SalesOverview };

export const useSalesOverview = (): SalesOverview | null => {
  // As part of the key, it makes the render that shows the end of a refresh also show its figures.
  const attemptedAt = useStore(useAppContext().salesSyncStore, (state) => state.attemptedAt);
  return useStoredData(["sales"], ["salesOverview", attemptedAt], getSalesOverview);
};

export const useSalesSync = () => {
  const context = useAppContext();
  const { run, progress, error, attemptedAt } = useStore(context.salesSyncStore);
  return {
    isRunning: run !== null,
    hasAttempted: attemptedAt !== null,
    progress,
    error,
    refresh: () => syncSalesReports(context),
    stop: () => stopSalesSync(context),
  };
};

/** While `isEnabled`, refreshes stale figures, and retries a refresh that lost its connection. */
export const useAutoSalesSync = (connectedAt: number, isEnabled: boolean): void => {
  const context = useAppContext();
  const isActive = useIsOnline() && isEnabled;
  const now = useNow();

  useEffect(() => {
    if (isActive && isConnectionError(context.salesSyncStore.getState().error)) void syncSalesReports(context);
  }, [context, isActive]);

  useEffect(() => {
    if (isActive) void syncStaleSalesReports(context);
  }, [context, isActive, connectedAt, now]);
};

export const useDisconnectSales = () =>
  useServiceMutation(async (context) => {
    await disconnectSales(context);
    context.haptics.playFeedback("warning");
  }).mutate;
