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

const LINE_BREAK = "\r\n";

/** Without the byte order mark Excel does not assume UTF-8. */
export const CSV_HEADER = Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMN_NAMES]);

/** "2027-01-10 08:12:00". Spreadsheets parse this as a date, but not the ISO form with "T" and "Z". */
const formatUtcTime = (timestamp: number): string => {
  const isoText = new Date(timestamp).toISOString();
  return `${isoText.slice(0, 10)} ${isoText.slice(11, 19)}`;
};

/** One row per snapshot, each after a line break, with an empty rank when unranked. */
export const formatCsvRows = (app: StoreApp, chartId: ChartId, snapshots: Snapshot[]): string => {
  const seriesCells = [
    app.name,
    app.id,
    chartId.country,
    getCountryName(chartId.country),
    PLATFORM_NAMES[chartId.platform],
    getCategoryName(chartId.categoryId),
    LIST_NAMES[chartId.list],
  ];
  // Escaped once for all rows. The other cells are times and numbers, which need no escaping.
  const seriesText = Papa.unparse([seriesCells], { escapeFormulae: FORMULA_PATTERN });
  return snapshots
    .map(({ takenAt, rank, depth }) => `${LINE_BREAK}${formatUtcTime(takenAt)},${seriesText},${rank ?? ""},${depth}`)
    .join("");
};
