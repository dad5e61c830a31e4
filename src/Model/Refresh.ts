import { formatCount } from "./Format";
import { formatDuration, MINUTE_MS } from "./Time";

export const MIN_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export type RefreshResult =
  /** No chart was requested. `nextRefreshAt` is when the first one becomes due, or null when none is tracked. */
  | { kind: "upToDate"; nextRefreshAt: number | null }
  | { kind: "offline" }
  /** `skippedCount` counts the charts that failed or were not reached. */
  | { kind: "finished" | "stopped" | "refused"; chartCount: number; skippedCount: number };

export const describeUpToDate = (nextRefreshAt: number, now: number): string =>
  `Up to date. You can refresh again in ${formatDuration(nextRefreshAt - now)}.`;

/** Why a requested refresh fetched nothing, or null when it ran. */
export const describeDeclinedRefresh = (result: RefreshResult, now: number): string | null => {
  if (result.kind === "offline") return "You're offline. Ranks will refresh when you reconnect.";
  if (result.kind !== "upToDate") return null;
  if (result.nextRefreshAt === null) return "There are no charts to refresh.";
  return describeUpToDate(result.nextRefreshAt, now);
};

/** What a refresh left out, or null when it is complete. */
export const describeSkippedCharts = (result: RefreshResult): string | null => {
  if (result.kind === "upToDate" || result.kind === "offline" || result.skippedCount === 0) return null;
  const skipped = `Skipped ${result.skippedCount} of ${formatCount(result.chartCount, "chart")}`;
  if (result.kind === "refused") return `${skipped}. The App Store is limiting requests.`;
  if (result.kind === "stopped") return `${skipped}. The refresh was stopped.`;
  return `${skipped} that didn't load.`;
};
