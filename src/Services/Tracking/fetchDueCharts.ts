import once from "lodash/once";
import throttle from "lodash/throttle";
import pMap from "p-map";
import { MAX_IN_FLIGHT } from "../../Api/RequestQueue";
import type { Database } from "../../Database/Database";
import { selectLatestSnapshot } from "../../Database/Snapshots";
import { getChartAppIds, getChartKey, type Chart } from "../../Model/Chart";
import { AppStoreError } from "../../Model/Errors";
import { MIN_REFRESH_INTERVAL_MS, type RefreshResult } from "../../Model/Refresh";
import { SECOND_MS } from "../../Model/Time";
import type { AppContext } from "../AppContext";
import { getChart } from "../Charts/getChart";
import type { ChartTarget } from "./ChartTargets";
import { planRefresh } from "./planRefresh";
import { recordChart } from "./recordChart";
import type { RefreshRun } from "./RefreshStore";
import { updateAppDetails } from "./updateAppDetails";

/** Every mounted screen repeats its queries on a notification, and a refresh commits at least five charts a second. */
const MIN_NOTIFY_INTERVAL_MS = SECOND_MS;

/** True when one of `appIds` is ranked in its latest snapshot and absent from `chart`. */
const hasAppLeftChart = (database: Database, chart: Chart, appIds: Set<string>): boolean => {
  const chartAppIds = getChartAppIds(chart);
  return [...appIds].some(
    (appId) =>
      !chartAppIds.includes(appId) &&
      selectLatestSnapshot(database, { appId, chartId: chart.id }, chart.fetchedAt)?.rank,
  );
};

/** Fetches and records each due chart once, including those that become due during `run`. */
export const fetchDueCharts = async (context: AppContext, run: RefreshRun): Promise<RefreshResult> => {
  const { database, dataChanges, refreshStore, requestQueue, networkMonitor, clock } = context;
  const { signal } = run.abortController;
  const chartOptions = { priority: "refresh", signal, keepsVersions: true, maxAgeMs: MIN_REFRESH_INTERVAL_MS } as const;
  const notifyScreens = throttle(() => dataChanges.notify("tracking"), MIN_NOTIFY_INTERVAL_MS);
  const updateDetailsOnce = once(() => updateAppDetails(context, MIN_REFRESH_INTERVAL_MS, signal));
  const startedAt = clock.getNow();
  const plannedChartKeys = new Set<string>();
  const storageErrors: unknown[] = [];
  let completedCount = 0;
  let recordedCount = 0;
  let isRefused = false;

  const publishProgress = () =>
    refreshStore.setState({ progress: { startedAt, completedCount, totalCount: plannedChartKeys.size } });

  const refreshTarget = async ({ chartId, appIds }: ChartTarget) => {
    if (signal.aborted) return;
    try {
      const chart = await getChart(context, chartId, chartOptions);
      // A new price or category moves an app to other charts, and that exit must not fire an alert.
      if (hasAppLeftChart(database, chart, appIds)) {
        await updateDetailsOnce();
        if (signal.aborted) return;
      }
      recordChart(database, chart, appIds, { firesAlerts: true });
      recordedCount += 1;
      notifyScreens();
    } catch (error) {
      if (!(error instanceof AppStoreError)) storageErrors.push(error);
      isRefused ||= requestQueue.isPersistentlyRefused();
      if (isRefused || storageErrors.length > 0 || !networkMonitor.isOnline()) run.abortController.abort();
    }
    completedCount += 1;
    publishProgress();
  };

  // The plan grows when a manual refresh joins an automatic one, and when a lookup moves an app to other charts.
  let targets: ChartTarget[];
  do {
    const { dueTargets } = planRefresh(context, run.trigger);
    targets = dueTargets.filter(({ chartId }) => !plannedChartKeys.has(getChartKey(chartId)));
    targets.forEach(({ chartId }) => plannedChartKeys.add(getChartKey(chartId)));
    publishProgress();
    // The limit also bounds the number of stored charts that are in memory at once.
    await pMap(targets, refreshTarget, { concurrency: MAX_IN_FLIGHT });
  } while (targets.length > 0 && !signal.aborted);
  notifyScreens.flush();

  if (storageErrors.length > 0) throw storageErrors[0];
  const counts = { chartCount: plannedChartKeys.size, skippedCount: plannedChartKeys.size - recordedCount };
  if (isRefused) return { kind: "refused", ...counts };
  return { kind: signal.aborted ? "stopped" : "finished", ...counts };
};
