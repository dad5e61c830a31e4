import { createStore } from "zustand/vanilla";
import type { ScanRun } from "../../Model/Scan";

export type ScanStore = ReturnType<typeof createScanStore>;

/** The latest run per scan key. It outlives the screen that started it. */
export const createScanStore = () => createStore<Partial<Record<string, ScanRun>>>(() => ({}));
