import mapValues from "lodash/mapValues";
import { Inflate } from "pako";
import { formatByteCount } from "../Model/Format";
import type { SalesRow } from "../Model/Sales/DaySummary";
import { SalesError } from "../Model/Sales/SalesError";

/** Uncompressed; about 300,000 rows. */
const MAX_REPORT_BYTE_COUNT = 50_000_000;

const DECIMAL_PATTERN = /^-?(\d{1,15}(\.\d{0,10})?|\.\d{1,10})$/;

/** `pattern` is the form of a trimmed cell. */
type Column = { name: string; pattern?: RegExp };

const COLUMNS: Record<keyof SalesRow, Column> = {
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

const createCellReader = (headerNames: string[], { name, pattern }: Column) => {
  const columnIndex = headerNames.indexOf(name);
  if (columnIndex === -1) throw createReportError(`It has no “${name}” column.`);

  return (cells: string[], lineNumber: number): string => {
    const cell = cells[columnIndex]?.trim() ?? "";
    if (pattern?.test(cell) === false) throw createReportError(`Line ${lineNumber} has no valid “${name}”.`);
    return cell;
  };
};

const createRowParser = (headerLine: string) => {
  const headerNames = headerLine.split("\t").map((name) => name.trim());
  const cellReaders = mapValues(COLUMNS, (column) => createCellReader(headerNames, column));

  return (line: string, lineNumber: number): SalesRow => {
    const cells = line.split("\t");
    if (cells.length !== headerNames.length) {
      throw createReportError(`Line ${lineNumber} doesn't have ${headerNames.length} columns.`);
    }
    // An object literal, because assigning computed keys for each row is several times slower.
    const row: SalesRow = {
      sku: cellReaders.sku(cells, lineNumber),
      title: cellReaders.title(cells, lineNumber),
      appleId: cellReaders.appleId(cells, lineNumber),
      parentSku: cellReaders.parentSku(cells, lineNumber),
      productType: cellReaders.productType(cells, lineNumber),
      units: cellReaders.units(cells, lineNumber),
      unitProceeds: cellReaders.unitProceeds(cells, lineNumber),
      currency: cellReaders.currency(cells, lineNumber),
      country: cellReaders.country(cells, lineNumber),
    };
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
  const rows: SalesRow[] = [];
  lines.forEach((line, index) => {
    if (line.trim() !== "") rows.push(parseRow(line, index + 2));
  });
  return rows;
};

/** `bytes` is gzip of one or more members. */
export const parseCompressedReport = (bytes: Uint8Array): SalesRow[] => parseReportText(decompressReport(bytes));
