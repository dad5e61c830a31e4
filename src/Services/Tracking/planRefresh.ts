import min from "lodash/min";
import sortBy from "lodash/sortBy";
import { selectRefreshTimes } from "../../Database/Series";
import { MIN_REFRESH_INTERVAL_MS } from "../../Model/Refresh";
import { HOUR_MS } from "../../Model/Time";
import type { AppContext } from "../AppContext";
import { getChartTargets, type ChartTarget } from "./ChartTargets";
import type { RefreshTrigger } from "./RefreshStore";

type RefreshPlan = {
  /** Stalest first, so that the charts that an interrupted run missed come first in the next. */
  dueTargets: ChartTarget[];
  /** When the first chart becomes due, or null when no chart is tracked. */
  nextRefreshAt: number | null;
};

/** A chart is due when one of its series is older than the maximum age for `trigger`. */
export const planRefresh = ({ database, clock, settings }: AppContext, trigger: RefreshTrigger): RefreshPlan => {
  const maxAgeMs = trigger === "automatic" ? settings.getState().refreshHours * HOUR_MS : MIN_REFRESH_INTERVAL_MS;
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
