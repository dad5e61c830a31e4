import { createStore } from "zustand/vanilla";
import type { RefreshResult } from "../../Model/Refresh";
import type { TaskProgress } from "../../Model/TaskProgress";

/**
 * "manual" and "background" fetch every chart older than five minutes, since the user or the system chose the time.
 * "automatic" fetches the charts older than the refresh interval in the settings.
 */
export type RefreshTrigger = "manual" | "background" | "automatic";

/** `trigger` changes when a call with a shorter maximum age joins an automatic run. */
export type RefreshRun = { trigger: RefreshTrigger; readonly abortController: AbortController };

type RefreshState = {
  /** The refresh in progress, which later calls join. */
  activeRun: { run: RefreshRun; result: Promise<RefreshResult> } | null;
  /** Set while the active run fetches charts. */
  progress: TaskProgress | null;
  /** The last run that made requests or threw. `error` is set when `result` is null. */
  lastAttempt: { endedAt: number; result: RefreshResult | null; error: unknown } | null;
  /** The apps whose first snapshots are loading. An id repeats when two changes to one app overlap. */
  loadingAppIds: string[];
};

export type RefreshStore = ReturnType<typeof createRefreshStore>;

export const createRefreshStore = () =>
  createStore<RefreshState>(() => ({ activeRun: null, progress: null, lastAttempt: null, loadingAppIds: [] }));
