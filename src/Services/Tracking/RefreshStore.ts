import { createStore } from "zustand/vanilla";

export type RefreshStore = ReturnType<typeof createRefreshStore>;

export const createRefreshStore = () => createStore(() => ({}));
