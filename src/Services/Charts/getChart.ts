import differenceBy from "lodash/differenceBy";
import isEqual from "lodash/isEqual";
import type { RequestOptions } from "../../Api/RequestQueue";
import { selectChart, upsertChart, type StoredChart } from "../../Database/Charts";
import { insertChartVersion } from "../../Database/ChartVersions";
import { runInTransaction } from "../../Database/Database";
import { getChartAppIds, getChartKey, type Chart, type ChartEntry, type ChartId } from "../../Model/Chart";
import { AppStoreError } from "../../Model/Errors";
import { isWithinAge, MINUTE_MS } from "../../Model/Time";
import type { AppContext } from "../AppContext";

export const CHART_MAX_AGE_MS = 30 * MINUTE_MS;

/** A chart that had this many entries does not become empty; an empty response for it is a feed fault. */
const ESTABLISHED_ENTRY_COUNT = 10;

type ChartOptions = RequestOptions & {
  /** A stored copy younger than this is returned without a request. */
  maxAgeMs?: number;
  /** Set for tracked and browsed charts: from then on every distinct order is stored as a `ChartVersion`. */
  keepsVersions?: boolean;
};

const saveChart = ({ database, dataChanges }: AppContext, chart: StoredChart): StoredChart => {
  runInTransaction(database, () => {
    upsertChart(database, chart);
    if (chart.keepsVersions) {
      insertChartVersion(database, chart.id, { takenAt: chart.changedAt, appIds: getChartAppIds(chart) });
    }
  });
  dataChanges.notify("charts");
  return chart;
};

const saveFetchedEntries = (context: AppContext, chartId: ChartId, entries: ChartEntry[]): StoredChart => {
  const fetchedAt = context.clock.getNow();
  const previous = selectChart(context.database, chartId);
  if (previous && entries.length === 0 && previous.entries.length >= ESTABLISHED_ENTRY_COUNT) {
    throw new AppStoreError(
      "malformed",
      `Chart ${getChartKey(chartId)} is empty but last had ${previous.entries.length} entries`,
    );
  }
  if (previous && isEqual(getChartAppIds(previous), getChartAppIds({ entries }))) {
    return saveChart(context, { ...previous, entries, fetchedAt });
  }
  return saveChart(context, {
    id: chartId,
    entries,
    fetchedAt,
    changedAt: fetchedAt,
    departedEntries: differenceBy(previous?.entries, entries, "appId"),
    keepsVersions: previous?.keepsVersions ?? false,
  });
};

/**
 * The only way to obtain a chart: a fresh stored copy, the request already queued for it, or a new request.
 * Rejects with an `AppStoreError` when the chart did not load, and then stores nothing.
 */
export const getChart = async (context: AppContext, chartId: ChartId, options: ChartOptions): Promise<Chart> => {
  const { maxAgeMs = CHART_MAX_AGE_MS, keepsVersions = false, ...requestOptions } = options;
  const stored = selectChart(context.database, chartId);
  const chart =
    stored && isWithinAge(stored.fetchedAt, context.clock.getNow(), maxAgeMs)
      ? stored
      : await context.appStore.fetchChart(
          chartId,
          (entries) => saveFetchedEntries(context, chartId, entries),
          requestOptions,
        );
  return keepsVersions && !chart.keepsVersions ? saveChart(context, { ...chart, keepsVersions }) : chart;
};
