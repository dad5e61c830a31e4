import { createStore } from "zustand/vanilla";

export type RefreshProgress = { startedAt: number; chartCount: number; settledCount: number };

export type RefreshResult =
  /** No request was made. `nextRefreshAt` is when the first chart becomes due, or null when none is tracked. */
  | { kind: "upToDate"; nextRefreshAt: number | null }
  | { kind: "offline" }
  /** `skippedCount` counts the charts that failed or were not reached. */
  | { kind: "finished" | "stopped" | "refused"; chartCount: number; skippedCount: number };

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
