import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import range from "lodash/range";
import { formatCount } from "../Format";
import { formatDay } from "../Time";

/** A calendar day in Pacific Time as "YYYY-MM-DD". Days compare as strings. */
export type ReportDay = string;

const WINDOW_DAY_COUNT = 30;

const DAY_PATTERN = "yyyy-MM-dd";
const NO_BREAK_SPACE = "\u00A0";

const pacificDateFormat = new Intl.DateTimeFormat("en-US", {
  timeZone: "America/Los_Angeles",
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

export const getPacificDay = (timestamp: number): ReportDay =>
  format(parse(pacificDateFormat.format(timestamp), "MM/dd/yyyy", timestamp), DAY_PATTERN);

export const shiftDay = (day: ReportDay, dayCount: number): ReportDay =>
  format(addDays(parseISO(day), dayCount), DAY_PATTERN);

/** The 30 days that end with `lastDay`, oldest first. */
export const listWindowDays = (lastDay: ReportDay): ReportDay[] =>
  range(1 - WINDOW_DAY_COUNT, 1).map((offset) => shiftDay(lastDay, offset));

/** "Jan 8" */
export const formatReportDay = (day: ReportDay): string => formatDay(parseISO(day).getTime());

/** "Jan 8", "Jan 8 and Jan 9", and from three days on their count. */
export const formatReportDays = (days: ReportDay[]): string =>
  days.length > 2
    ? formatCount(days.length, "day")
    : days.map((day) => formatReportDay(day).replace(" ", NO_BREAK_SPACE)).join(" and ");

/** "Fri, Jan 8" */
export const formatReportWeekday = (day: ReportDay): string => format(parseISO(day), "EEE, MMM d");
