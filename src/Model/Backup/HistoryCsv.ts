import Papa from "papaparse";
import { getCategoryName } from "../Category";
import { LIST_NAMES, type ChartId } from "../Chart";
import { getCountryName } from "../Country";
import { PLATFORM_NAMES } from "../Platform";
import type { Snapshot } from "../Snapshot";
import type { StoreApp } from "../StoreApp";

const COLUMN_NAMES = [
  "Time (UTC)",
  "App",
  "App ID",
  "Country code",
  "Country",
  "Platform",
  "Category",
  "List",
  "Rank",
  "Chart depth",
];

// Papa Parse's default pattern misses a formula that follows whitespace or contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** "2027-01-10 08:12:00". Spreadsheets parse this as a date, but not the ISO form with "T" and "Z". */
const formatUtcTime = (timestamp: number): string => new Date(timestamp).toISOString().slice(0, 19).replace("T", " ");

/** One row per snapshot, with an empty rank when unranked. Without the byte order mark Excel does not assume UTF-8. */
export const formatHistoryCsv = (app: StoreApp, seriesList: { chartId: ChartId; snapshots: Snapshot[] }[]): string => {
  const rows = seriesList.flatMap(({ chartId, snapshots }) => {
    const seriesCells = [
      app.name,
      app.id,
      chartId.country,
      getCountryName(chartId.country),
      PLATFORM_NAMES[chartId.platform],
      getCategoryName(chartId.categoryId),
      LIST_NAMES[chartId.list],
    ];
    return snapshots.map(({ takenAt, rank, depth }) => [formatUtcTime(takenAt), ...seriesCells, rank, depth]);
  });
  return Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PATTERN });
};
