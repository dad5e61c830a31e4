import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import { getChartKey, type ChartEntry, type ChartId, type ChartVersion } from "../Model/Chart";
import { convertVersionRow, type VersionRow } from "./ChartVersions";
import { selectFirst, type Database } from "./Database";

type LastVersions = { chartId: ChartId; fetchedAt: number; current: ChartVersion; previous: ChartVersion | undefined };

/**
 * The current version of each stored chart and the one before it, in one query. A version after the chart's `changed_at` was
 * stored while the system clock was ahead, and is skipped.
 */
export const selectLastVersions = (database: Database, chartIds: readonly ChartId[]): LastVersions[] => {
  const rows = database.selectAll<VersionRow & { chart_key: string; fetched_at: number }>(
    `SELECT charts.chart_key, fetched_at, taken_at, app_ids
     FROM charts JOIN chart_versions ON chart_versions.rowid IN (
       SELECT rowid FROM chart_versions WHERE chart_key = charts.chart_key AND taken_at <= changed_at
       ORDER BY taken_at DESC LIMIT 2
     )
     WHERE charts.chart_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(chartIds.map(getChartKey))],
  );
  const rowsByChartKey = groupBy(rows, "chart_key");
  return chartIds.flatMap((chartId) => {
    const [current, previous] = orderBy(rowsByChartKey[getChartKey(chartId)], "taken_at", "desc");
    if (!current) return [];
    return {
      chartId,
      fetchedAt: current.fetched_at,
      current: convertVersionRow(current),
      previous: previous && convertVersionRow(previous),
    };
  });
};

/** One app's entry, without transferring the whole chart. `rank` is its current rank, or null if it just departed. */
export const selectChartEntry = (
  database: Database,
  chartId: ChartId,
  appId: string,
  rank: number | null,
): ChartEntry | null => {
  const row =
    rank === null
      ? selectFirst<{ entry: string }>(
          database,
          "SELECT value AS entry FROM charts, json_each(departed_entries) WHERE chart_key = ? AND value ->> 'appId' = ?",
          [getChartKey(chartId), appId],
        )
      : selectFirst<{ entry: string }>(database, "SELECT entries -> ? AS entry FROM charts WHERE chart_key = ?", [
          `$[${rank - 1}]`,
          getChartKey(chartId),
        ]);
  return row && (JSON.parse(row.entry) as ChartEntry);
};
