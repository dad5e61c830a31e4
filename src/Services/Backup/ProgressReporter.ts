import { yieldToEventLoop } from "./yieldToEventLoop";

export type SnapshotProgress = { completedCount: number; totalCount: number };

export type ProgressListener = (progress: SnapshotProgress) => void;

const CHUNK_SNAPSHOT_COUNT = 10_000;

/**
 * Returns the function that counts processed snapshots. After each chunk, and at `totalCount`, it calls `onProgress`
 * and yields to the event loop.
 */
export const createProgressReporter = (totalCount: number, onProgress?: ProgressListener) => {
  let completedCount = 0;
  let reportedCount = 0;
  onProgress?.({ completedCount, totalCount });
  return async (snapshotCount: number): Promise<void> => {
    completedCount += snapshotCount;
    if (completedCount - reportedCount < CHUNK_SNAPSHOT_COUNT && completedCount !== totalCount) return;
    reportedCount = completedCount;
    onProgress?.({ completedCount, totalCount });
    await yieldToEventLoop();
  };
};
