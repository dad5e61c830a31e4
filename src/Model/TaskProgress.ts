/** `completedCount` includes the items that failed. */
export type TaskProgress = { startedAt: number; completedCount: number; totalCount: number };

/** Extrapolates from the items completed so far; null before the first one. */
export const estimateRemainingMs = (
  { startedAt, completedCount, totalCount }: TaskProgress,
  now: number,
): number | null =>
  completedCount === 0 ? null : (Math.max(0, now - startedAt) / completedCount) * (totalCount - completedCount);
