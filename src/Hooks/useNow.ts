import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { SECOND_MS } from "../Model/Time";
import { useAppContext } from "./useAppContext";

const DEFAULT_INTERVAL_MS = 20 * SECOND_MS;

/** The current time for display, updated every `intervalMs` and on return to the foreground. */
export const useNow = (intervalMs = DEFAULT_INTERVAL_MS): number => {
  const { clock } = useAppContext();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const interval = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, intervalMs]);
  return now;
};
