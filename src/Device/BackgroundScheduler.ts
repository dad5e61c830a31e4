export type BackgroundScheduler = {
  /** Replaces the schedule of the background refresh. The system treats the interval as a minimum. */
  scheduleRefresh(intervalMinutes: number): Promise<void>;
};
