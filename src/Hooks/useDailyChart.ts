import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { getChartKey, isChartPublished, type ChartId } from "../Model/Chart";
import { describeUpToDate, MIN_REFRESH_INTERVAL_MS } from "../Model/Refresh";
import { isWithinAge } from "../Model/Time";
import type { AppContext } from "../Services/AppContext";
import { CHART_MAX_AGE_MS, getChart } from "../Services/Charts/getChart";
import { getDailyChart } from "../Services/Charts/getDailyChart";
import { useAppContext } from "./useAppContext";
import { useIsOnline } from "./useIsOnline";
import { useServiceMutation } from "./useServiceMutation";
import { useShowToast } from "./useShowToast";
import { useStoredData } from "./useStoredData";

type ChartRequest = { chartId: ChartId; storedAt: number | null; maxAgeMs: number };

/**
 * Holds only the state of the request; the rows come from the database, and `getChart` decides what is fresh.
 * `storedAt` is in the key so that an error is dropped as soon as any caller stores a newer copy.
 */
const getRequestOptions = (context: AppContext, { chartId, storedAt, maxAgeMs }: ChartRequest) =>
  queryOptions({
    queryKey: ["chartRequest", getChartKey(chartId), storedAt],
    queryFn: async ({ signal }) => {
      const chart = await getChart(context, chartId, {
        priority: "interactive",
        keepsVersions: true,
        maxAgeMs,
        signal,
      });
      return chart.fetchedAt;
    },
    gcTime: 0,
  });

/**
 * The stored copy of a chart at once, or null. A missing or stale one is requested whenever `isActive` becomes true,
 * the connection returns or the app comes to the foreground.
 */
export const useDailyChart = (chartId: ChartId, isActive: boolean) => {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const showToast = useShowToast();

  const chart = useStoredData(["charts", "tracking"], ["dailyChart", getChartKey(chartId)], () =>
    getDailyChart(context, chartId),
  );
  const storedAt = chart?.fetchedAt ?? null;

  const { isFetching, error } = useQuery({
    ...getRequestOptions(context, { chartId, storedAt, maxAgeMs: CHART_MAX_AGE_MS }),
    enabled: isActive && isOnline && isChartPublished(chartId),
  });

  const manualRefresh = useServiceMutation(async ({ clock }) => {
    const now = clock.getNow();
    if (!isOnline) return showToast("You're offline. This chart will refresh when you reconnect.");
    // An empty first response can be a feed fault, so it can be retried at once.
    const maxAgeMs = chart?.rows.length ? MIN_REFRESH_INTERVAL_MS : 0;
    if (storedAt !== null && isWithinAge(storedAt, now, maxAgeMs)) {
      return showToast(describeUpToDate(storedAt + maxAgeMs, now));
    }
    // A failure becomes the error of the query above, which has the same key.
    await queryClient.prefetchQuery(getRequestOptions(context, { chartId, storedAt, maxAgeMs }));
  });

  return {
    chart,
    isFetching,
    /** Null while offline, where the connection is the whole explanation. */
    error: isOnline && !isFetching ? error : null,
    startRefresh: () => manualRefresh.mutate(),
    isRefreshing: manualRefresh.isPending,
  };
};
