import { createStore } from "zustand/vanilla";
import type { RefreshProgress, RefreshResult } from "../../Model/Refresh";

type RefreshState = {
  /** The refresh in progress, which later calls join. */
  activeRun: { result: Promise<RefreshResult>; abortController: AbortController } | null;
  /** Set while the active run fetches charts. */
  progress: RefreshProgress | null;
  /** The last run that made requests or threw. `error` is set when `result` is null. */
  lastAttempt: { endedAt: number; result: RefreshResult | null; error: unknown } | null;
  /** The apps whose first snapshots are loading. An id repeats when two changes to one app overlap. */
  loadingAppIds: string[];
};

export type RefreshStore = ReturnType<typeof createRefreshStore>;

export const createRefreshStore = () =>
  createStore<RefreshState>(() => ({ activeRun: null, progress: null, lastAttempt: null, loadingAppIds: [] }));
