import { getChartKey, type Chart, type ChartEntry, type ChartId } from "../Model/Chart";
import { selectFirst, type Database } from "./Database";

export type StoredChart = Chart & {
  /** Entries of the previous version that this version lacks. Versions hold only ids, so these supply the names. */
  departedEntries: ChartEntry[];
  /** True once the chart is tracked or browsed. */
  keepsVersions: boolean;
};

type ChartRow = {
  fetched_at: number;
  changed_at: number;
  keeps_versions: number;
  departed_entries: string;
  entries: string;
};

export const selectChart = (database: Database, chartId: ChartId): StoredChart | null => {
  const row = selectFirst<ChartRow>(
    database,
    `SELECT fetched_at, changed_at, keeps_versions, departed_entries, json(entries) AS entries
     FROM charts WHERE chart_key = ?`,
    [getChartKey(chartId)],
  );
  return (
    row && {
      id: chartId,
      entries: JSON.parse(row.entries) as ChartEntry[],
      departedEntries: JSON.parse(row.departed_entries) as ChartEntry[],
      fetchedAt: row.fetched_at,
      changedAt: row.changed_at,
      keepsVersions: row.keeps_versions === 1,
    }
  );
};

export const upsertChart = (database: Database, chart: StoredChart): void =>
  database.execute(
    `INSERT INTO charts (chart_key, fetched_at, changed_at, keeps_versions, departed_entries, entries)
     VALUES (?, ?, ?, ?, ?, jsonb(?))
     ON CONFLICT DO UPDATE SET fetched_at = excluded.fetched_at, changed_at = excluded.changed_at,
       keeps_versions = excluded.keeps_versions, departed_entries = excluded.departed_entries,
       entries = excluded.entries`,
    [
      getChartKey(chart.id),
      chart.fetchedAt,
      chart.changedAt,
      Number(chart.keepsVersions),
      JSON.stringify(chart.departedEntries),
      JSON.stringify(chart.entries),
    ],
  );

/** Deletes the charts fetched before `cutoff` whose `keepsVersions` equals the argument, with their versions. */
export const deleteChartsBefore = (database: Database, cutoff: number, keepsVersions: boolean): void =>
  database.execute("DELETE FROM charts WHERE fetched_at < ? AND keeps_versions = ?", [cutoff, Number(keepsVersions)]);
