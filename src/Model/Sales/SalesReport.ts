import type { DaySummary } from "./DaySummary";
import { listWindowDays, shiftDay, type ReportDay } from "./ReportDay";

/** What Apple answered for one day. A day without sales is published, with an empty summary. */
export type SalesReport = { status: "published"; summary: DaySummary } | { status: "pending" };

/** A day that never loaded has no entry. */
export type ReportStatuses = ReadonlyMap<ReportDay, { status: SalesReport["status"] }>;

/** Apple can still correct the reports of this many days. */
const REVISABLE_DAY_COUNT = 3;

const isPublished = (reports: ReportStatuses, day: ReportDay): boolean => reports.get(day)?.status === "published";

/** The 30 days that end with the newest published report, oldest first. Empty when there is none. */
export const getWindowDays = (reports: ReportStatuses): ReportDay[] => {
  const publishedDays = [...reports.keys()].filter((day) => isPublished(reports, day));
  const lastDay = publishedDays.sort().at(-1);
  return lastDay ? listWindowDays(lastDay) : [];
};

/** The days that a refresh requests, newest first: of the 30 before `today`, the newest three and every gap. */
export const planRefresh = (reports: ReportStatuses, today: ReportDay): ReportDay[] =>
  listWindowDays(shiftDay(today, -1))
    .reverse()
    .filter((day, index) => index < REVISABLE_DAY_COUNT || !isPublished(reports, day));

/** The gaps that `planRefresh` does not reach, newest first. They exist when the window ends before yesterday. */
export const planBackfill = (reports: ReportStatuses, today: ReportDay): ReportDay[] => {
  const refreshableDays = listWindowDays(shiftDay(today, -1));
  return getWindowDays(reports)
    .reverse()
    .filter((day) => day < today && !refreshableDays.includes(day) && !isPublished(reports, day));
};
