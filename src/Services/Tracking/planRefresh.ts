import min from "lodash/min";
import sortBy from "lodash/sortBy";
import { selectRefreshTimes } from "../../Database/Series";
import type { AppContext } from "../AppContext";
import { getChartTargets, type ChartTarget } from "./ChartTargets";

type RefreshPlan = {
  /** Stalest first, so that a run which the system cuts short starves no chart. */
  dueTargets: ChartTarget[];
  /** When the first chart becomes due, or null when no chart is tracked. */
  nextRefreshAt: number | null;
};

/** A chart is due when one of its series has not been refreshed for `maxAgeMs`. */
export const planRefresh = ({ database, clock }: AppContext, maxAgeMs: number): RefreshPlan => {
  const now = clock.getNow();
  const refreshTimes = selectRefreshTimes(database);
  const getRefreshTime = (appId: string, chartKey: string): number => {
    const refreshedAt = refreshTimes.get(appId)?.get(chartKey);
    // A time in the future means that the system clock was set back.
    return refreshedAt === undefined || refreshedAt > now ? 0 : refreshedAt;
  };
  const schedule = [...getChartTargets(database)].map(([chartKey, target]) => ({
    target,
    dueAt: Math.min(...[...target.appIds].map((appId) => getRefreshTime(appId, chartKey))) + maxAgeMs,
  }));
  return {
    dueTargets: sortBy(schedule, "dueAt").flatMap(({ target, dueAt }) => (dueAt <= now ? target : [])),
    nextRefreshAt: min(schedule.map(({ dueAt }) => dueAt)) ?? null,
  };
};
