import { endOfDay } from "date-fns/endOfDay";
import { isSameDay } from "date-fns/isSameDay";
import { startOfDay } from "date-fns/startOfDay";
import clamp from "lodash/clamp";
import uniqBy from "lodash/uniqBy";
import type { AppChange } from "../AppChange";
import { joinCaption } from "../Format";
import type { TimeSpan } from "./TimeAxis";

export type Marker = { time: number; label: string };

/** "v3.2 · $2.99": the version and price changes on the calendar day of `time`, or "" when there are none. */
export const formatDayChanges = (changes: readonly AppChange[], time: number): string =>
  joinCaption(
    ...changes
      .filter(({ changedAt }) => isSameDay(changedAt, time))
      .map(({ kind, value }) => (kind === "version" ? value.replace(/^(?=\d)/, "v") : value)),
  );

/**
 * One marker for each calendar day of `span` that has a change, at the time of its first, clamped to `span`. The lookup
 * that finds a new price runs just after the old chart's last fetch, and just before the new chart's first.
 */
export const listMarkers = (changes: readonly AppChange[], { from, to }: TimeSpan): Marker[] =>
  uniqBy(
    changes.map(({ changedAt }) => changedAt).filter((time) => time >= +startOfDay(from) && time <= +endOfDay(to)),
    (time) => +startOfDay(time),
  ).map((time) => ({ time: clamp(time, from, to), label: formatDayChanges(changes, time) }));
