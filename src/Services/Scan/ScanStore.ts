import { createStore } from "zustand/vanilla";

export type ScanStore = ReturnType<typeof createScanStore>;

export const createScanStore = () => createStore(() => ({}));
