import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import type { BackgroundTaskOptions } from "expo-background-task";
import { defineTask, getTaskOptionsAsync } from "expo-task-manager";
import type { BackgroundScheduler } from "../BackgroundScheduler";

const TASK_NAME = "refresh-tracked-apps";

/** Call at module scope: Android runs the task without mounting any component. */
export const defineBackgroundRefresh = (runRefresh: () => Promise<void>): void =>
  defineTask(TASK_NAME, () =>
    runRefresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

export const backgroundScheduler: BackgroundScheduler = {
  scheduleRefresh: async (intervalMinutes) => {
    const options = await getTaskOptionsAsync<BackgroundTaskOptions | null>(TASK_NAME);
    // Registering again restarts the interval, so frequent launches would postpone the task indefinitely.
    if (options?.minimumInterval === intervalMinutes) return;
    // registerTaskAsync ignores the options of a task that is already registered.
    await unregisterTaskAsync(TASK_NAME);
    await registerTaskAsync(TASK_NAME, { minimumInterval: intervalMinutes });
  },
};
