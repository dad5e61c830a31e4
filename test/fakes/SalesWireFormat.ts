import type { SalesRow } from "../../src/Model/Sales/DaySummary";
import type { FakeResponse } from "./FakeHttp";

/** One free download in the US unless `overrides` says otherwise. */
export const createSalesRow = (overrides: Partial<SalesRow> = {}): SalesRow => ({
  sku: "NIMBUS",
  title: "Nimbus Weather",
  appleId: "1000000001",
  parentSku: "",
  productType: "1F",
  units: "1",
  unitProceeds: "0",
  currency: "",
  country: "US",
  ...overrides,
});

const COLUMNS: [name: string, getCell: (row: SalesRow) => string][] = [
  ["Provider", () => "APPLE"],
  ["Provider Country", () => "US"],
  ["SKU", (row) => row.sku],
  ["Developer", () => "Fieldnote Labs"],
  ["Title", (row) => row.title],
  ["Version", () => ""],
  ["Product Type Identifier", (row) => row.productType],
  ["Units", (row) => row.units],
  ["Developer Proceeds", (row) => row.unitProceeds],
  // A decoy: a customer can pay in another currency than that of the proceeds.
  ["Customer Currency", () => "XTS"],
  ["Country Code", (row) => row.country],
  ["Currency of Proceeds", (row) => row.currency],
  ["Apple Identifier", (row) => row.appleId],
  ["Promo Code", () => ""],
  ["Parent Identifier", (row) => row.parentSku],
  ["Device", () => "iPhone"],
  ["Order Type", () => ""],
];

/** Tab-separated text without quoting, in which a blank cell is one space. */
export const serializeSalesReport = (rows: SalesRow[]): string =>
  [COLUMNS.map(([name]) => name), ...rows.map((row) => COLUMNS.map(([, getCell]) => getCell(row) || " "))]
    .map((cells) => `${cells.join("\t")}\n`)
    .join("");

export const createErrorResponse = (status: number, code: string, detail: string): FakeResponse => ({
  status,
  headers: { "content-type": "application/json" },
  body: JSON.stringify({ errors: [{ status: String(status), code, title: "The request failed.", detail }] }),
});
