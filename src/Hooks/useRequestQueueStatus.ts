import { useStore } from "zustand";
import { useAppContext } from "./useAppContext";

/** The end of the current back-off pause, or null when requests are flowing. */
export const usePausedUntil = (): number | null =>
  useStore(useAppContext().requestQueue.statusStore, (status) => status.pausedUntil);

export const useRequestSpacingMs = (): number =>
  useStore(useAppContext().requestQueue.statusStore, (status) => status.spacingMs);
