import throttle from "lodash/throttle";
import { SECOND_MS } from "../../Model/Time";
import type { AppContext } from "../AppContext";
import { getWidgetSnapshot } from "./getWidgetSnapshot";

/** A refresh reports a change every second. */
const MIN_UPDATE_INTERVAL_MS = 2 * SECOND_MS;

export const updateWidgets = async (context: AppContext): Promise<void> => {
  if (context.widgetHost.isSupported) await context.widgetHost.writeSnapshot(getWidgetSnapshot(context));
};

/** Updates the widgets now, and after every change to their slots or data. Returns the function that stops. */
export const startWidgetSync = (context: AppContext): (() => void) => {
  const update = () =>
    void updateWidgets(context).catch((error: unknown) => console.warn("Updating the widgets failed", error));
  const throttledUpdate = throttle(update, MIN_UPDATE_INTERVAL_MS);

  const cleanups = [
    context.dataChanges.subscribe((topic) => topic === "tracking" && throttledUpdate()),
    context.settings.subscribe((settings, previous) => settings.widgetSlots !== previous.widgetSlots && update()),
    throttledUpdate.cancel,
  ];
  update();
  return () => cleanups.forEach((cleanup) => cleanup());
};
