import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** "Jan 8" */
export const formatDay = (timestamp: number): string => format(timestamp, "MMM d");

/** "08:12" on the calendar day of `now`, otherwise "Jan 8, 08:12". */
export const formatTimestamp = (timestamp: number, now: number): string =>
  format(timestamp, isSameDay(timestamp, now) ? "HH:mm" : "MMM d, HH:mm");

/** "just now", "12 min ago", "3 h ago", and the date from 24 hours on. */
export const formatAge = (timestamp: number, now: number): string => {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) return "just now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return formatTimestamp(timestamp, now);
};

/** "4 s" below one minute, otherwise "3 min". Rounds up, so a remaining duration is never "0 s". */
export const formatDuration = (durationMs: number): string => {
  const secondCount = Math.max(1, Math.ceil(durationMs / SECOND_MS));
  return secondCount < 60 ? `${secondCount} s` : `${Math.ceil(secondCount / 60)} min`;
};

/** False for a `timestamp` in the future, so that setting the clock back does not keep stale data fresh. */
export const isWithinAge = (timestamp: number, now: number, maxAgeMs: number): boolean =>
  timestamp <= now && now - timestamp < maxAgeMs;
