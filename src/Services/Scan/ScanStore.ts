import { createStore } from "zustand/vanilla";

export type ScanRun = {
  isRunning: boolean;
  totalCount: number;
  /** Countries finished, skipped ones included. */
  completedCount: number;
  requestsPerCountry: number;
  /** Why the scan ended early, or null when it finished or the user stopped it. */
  error: unknown;
  controller: AbortController;
};

export type ScanStore = ReturnType<typeof createScanStore>;

/** The latest run per scan key. It outlives the screen that started it. */
export const createScanStore = () => createStore<Partial<Record<string, ScanRun>>>(() => ({}));
