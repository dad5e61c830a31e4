import { useSyncExternalStore } from "react";
import { useAppContext } from "./useAppContext";

export const useIsOnline = (): boolean => {
  const { networkMonitor } = useAppContext();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
};
