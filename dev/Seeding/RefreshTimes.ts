import range from "lodash/range";
import { DAY_MS, MINUTE_MS } from "../../src/Model/Time";
import { PUBLICATION_INTERVAL_MS } from "../Catalog/DemoCatalog";

export const LAST_REFRESH_AGE_MS = 12 * MINUTE_MS;

const PUBLICATIONS_PER_DAY = DAY_MS / PUBLICATION_INTERVAL_MS;

/** Older history is sparser, which keeps seeding fast. */
const getRefreshesPerDay = (ageInDays: number): number => {
  if (ageInDays <= 2) return PUBLICATIONS_PER_DAY;
  return ageInDays <= 30 ? 2 : 1;
};

export type HistorySpan = {
  /** Days of history before the last refresh; 0 gives a single snapshot. */
  dayCount: number;
  /** No refresh happened strictly between these two ages. */
  gap?: { fromDaysAgo: number; toDaysAgo: number };
};

/** Oldest first: every publication in the last two days, then two a day up to 30 days, then one a day. */
export const listRefreshTimes = (now: number, { dayCount, gap }: HistorySpan): number[] =>
  range(Math.floor(dayCount * PUBLICATIONS_PER_DAY), -1, -1)
    .map((publicationCount) => publicationCount / PUBLICATIONS_PER_DAY)
    .filter((ageInDays) => Number.isInteger(ageInDays * getRefreshesPerDay(ageInDays)))
    .filter((ageInDays) => !gap || ageInDays >= gap.fromDaysAgo || ageInDays <= gap.toDaysAgo)
    .map((ageInDays) => now - LAST_REFRESH_AGE_MS - ageInDays * DAY_MS);
