import { isSameDay } from "date-fns/isSameDay";
import { subDays } from "date-fns/subDays";
import type { Chart, ChartEntry, ChartVersion } from "./Chart";
import { findPosition, getChartDepth, getRankChange, type RankChange } from "./Rank";
import { formatDay } from "./Time";

export const DAILY_ROW_LIMIT = 100;

export type DailyRow = ChartEntry & {
  /** Null when there is no baseline. */
  change: RankChange | null;
  isTracked: boolean;
};

export type DailyChart = {
  rows: DailyRow[];
  fetchedAt: number;
  /** When the list that the changes refer to was fetched, or null when no earlier day is stored. */
  baselineTakenAt: number | null;
};

/** An empty list can be an undetected feed fault, and comparing with it would make every app an entry. */
export const isValidBaseline = (version: ChartVersion | undefined): version is ChartVersion =>
  version !== undefined && version.appIds.length > 0;

export const createDailyChart = (
  { entries, fetchedAt }: Pick<Chart, "entries" | "fetchedAt">,
  baseline: ChartVersion | null,
  trackedAppIds: readonly string[],
): DailyChart => {
  const depth = getChartDepth(entries.length);
  return {
    rows: entries.slice(0, DAILY_ROW_LIMIT).map((entry) => ({
      ...entry,
      change: baseline && getRankChange(findPosition(baseline.appIds, entry.appId), { rank: entry.rank, depth }),
      isTracked: trackedAppIds.includes(entry.appId),
    })),
    fetchedAt,
    baselineTakenAt: baseline?.takenAt ?? null,
  };
};

export const describeBaseline = (baselineTakenAt: number | null, now: number): string => {
  if (baselineTakenAt === null) return "No earlier day to compare";
  return `Change since ${isSameDay(baselineTakenAt, subDays(now, 1)) ? "yesterday" : formatDay(baselineTakenAt)}`;
};
