import mapValues from "lodash/mapValues";
import { Inflate } from "pako";
import { formatByteCount } from "../Model/Format";
import type { SalesRow } from "../Model/Sales/DaySummary";
import { SalesError } from "../Model/Sales/SalesError";

/** Uncompressed; about 300,000 rows. */
const MAX_REPORT_BYTE_COUNT = 50_000_000;

const DECIMAL_PATTERN = /^-?(\d{1,15}(\.\d{0,10})?|\.\d{1,10})$/;

/** The columns that the app reads, and the form of their trimmed cells. */
const COLUMNS: Record<keyof SalesRow, { name: string; pattern?: RegExp }> = {
  sku: { name: "SKU" },
  title: { name: "Title" },
  appleId: { name: "Apple Identifier" },
  parentSku: { name: "Parent Identifier" },
  productType: { name: "Product Type Identifier", pattern: /\S/ },
  units: { name: "Units", pattern: DECIMAL_PATTERN },
  unitProceeds: { name: "Developer Proceeds", pattern: DECIMAL_PATTERN },
  currency: { name: "Currency of Proceeds", pattern: /^([A-Z]{3})?$/ },
  country: { name: "Country Code", pattern: /^[A-Z]{2}$/ },
};

const createReportError = (detail: string) => new SalesError("malformedReport", detail);

const decompressReport = (bytes: Uint8Array): string => {
  const inflator = new Inflate();
  let byteCount = 0;
  inflator.onData = (chunk) => {
    byteCount += chunk.length;
    if (byteCount > MAX_REPORT_BYTE_COUNT) {
      throw createReportError(`It is larger than ${formatByteCount(MAX_REPORT_BYTE_COUNT)}.`);
    }
    Inflate.prototype.onData.call(inflator, chunk);
  };
  if (!inflator.push(bytes, true)) throw createReportError("The download is damaged or incomplete.");
  return new TextDecoder().decode(inflator.result);
};

const createRowParser = (headerLine: string) => {
  const headerNames = headerLine.split("\t").map((name) => name.trim());
  const missingColumn = Object.values(COLUMNS).find(({ name }) => !headerNames.includes(name));
  if (missingColumn) throw createReportError(`It has no “${missingColumn.name}” column.`);

  return (line: string, lineNumber: number): SalesRow => {
    const cells = line.split("\t");
    if (cells.length !== headerNames.length) {
      throw createReportError(`Line ${lineNumber} doesn't have ${headerNames.length} columns.`);
    }
    const readCell = ({ name, pattern }: (typeof COLUMNS)[keyof SalesRow]): string => {
      const cell = cells[headerNames.indexOf(name)]?.trim() ?? "";
      if (pattern?.test(cell) === false) throw createReportError(`Line ${lineNumber} has no valid “${name}”.`);
      return cell;
    };
    const row = mapValues(COLUMNS, readCell);
    if (row.currency === "" && Number(row.unitProceeds) !== 0) {
      throw createReportError(`Line ${lineNumber} has proceeds but no “${COLUMNS.currency.name}”.`);
    }
    return row;
  };
};

/**
 * Parses tab-separated text without quoting. One malformed row rejects the whole report with a `SalesError`, since
 * the remaining rows would give a wrong total.
 */
export const parseReportText = (text: string): SalesRow[] => {
  const [headerLine = "", ...lines] = text.split(/\r\n?|\n/);
  const parseRow = createRowParser(headerLine);
  return lines.flatMap((line, index) => (line.trim() === "" ? [] : [parseRow(line, index + 2)]));
};

/** `bytes` is gzip of one or more members. */
export const parseCompressedReport = (bytes: Uint8Array): SalesRow[] => parseReportText(decompressReport(bytes));
