import { hoursToMinutes } from "date-fns/hoursToMinutes";
import { useEffect } from "react";
import { useAppContext } from "./useAppContext";
import { useSettings } from "./useSettings";

/** Keeps the background task's interval equal to the setting. A failure is retried at the next launch. */
export const useBackgroundSchedule = (): void => {
  const { backgroundScheduler } = useAppContext();
  const { refreshHours } = useSettings();
  useEffect(() => {
    backgroundScheduler
      .scheduleRefresh(hoursToMinutes(refreshHours))
      .catch((error: unknown) => console.warn("Scheduling the background refresh failed", error));
  }, [backgroundScheduler, refreshHours]);
};
