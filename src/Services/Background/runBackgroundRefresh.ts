import type { Dependencies } from "../Dependencies";
import { loadAppContext } from "../loadAppContext";
import { refreshTrackedApps } from "../Tracking/refreshTrackedApps";
import { updateWidgets } from "../Widgets/updateWidgets";

/** The background task's handler. It needs no mounted component, and shares its context with any that is mounted. */
export const runBackgroundRefresh = async (dependencies: Dependencies): Promise<void> => {
  const context = await loadAppContext(dependencies);
  try {
    await refreshTrackedApps(context, { trigger: "background" });
    await context.deviceState.update({ lastBackgroundRunAt: context.clock.getNow() });
  } finally {
    // A refresh commits chart by chart, so one that failed can still have changed the ranks.
    await updateWidgets(context);
  }
};
