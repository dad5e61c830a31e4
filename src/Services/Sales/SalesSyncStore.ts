import { createStore } from "zustand/vanilla";
import type { TaskProgress } from "../../Model/TaskProgress";

type SalesSyncState = {
  /** The refresh that is running, if any. */
  run: { controller: AbortController; completion: Promise<void> } | null;
  progress: TaskProgress | null;
  /** Why the last refresh was incomplete, or null. */
  error: unknown;
  /** When the last refresh of this process ended, with any outcome. */
  attemptedAt: number | null;
};

export type SalesSyncStore = ReturnType<typeof createSalesSyncStore>;

export const createSalesSyncStore = () =>
  createStore<SalesSyncState>(() => ({ run: null, progress: null, error: null, attemptedAt: null }));
