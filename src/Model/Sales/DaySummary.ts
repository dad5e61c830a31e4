import Big from "big.js";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import sumBy from "lodash/sumBy";
import type { CountryCode } from "../Country";

/** One line of a daily report. `units` and `unitProceeds` are decimals as Apple wrote them. */
export type SalesRow = {
  sku: string;
  title: string;
  appleId: string;
  /** The app's SKU on an in-app purchase row, otherwise empty. */
  parentSku: string;
  productType: string;
  /** Negative on a refund. */
  units: string;
  /** Positive on a refund too. */
  unitProceeds: string;
  /** Empty only when `unitProceeds` is zero. */
  currency: string;
  country: CountryCode;
};

/** The exact `amount` earned in one currency, and the number of paid units behind it. */
export type Proceeds = { currency: string; amount: string; unitCount: number };

export type SalesTotals = { downloads: number; updates: number; proceeds: Proceeds[] };

/** `identity` is null when only the app's in-app purchases were sold, since their rows name the app by SKU alone. */
export type AppSales = SalesTotals & { sku: string; identity: { appleId: string; title: string } | null };

/** All that the dashboard needs from one report. Its size depends on apps and territories, not on the row count. */
export type DaySummary = SalesTotals & { apps: AppSales[]; downloadsByCountry: Record<CountryCode, number> };

// Every other product type, known or not, counts toward proceeds only.
const DOWNLOAD_TYPES = new Set(["1", "1F", "1T", "F1", "1E", "1EP", "1EU", "1-B", "F1-B"]);
const UPDATE_TYPES = new Set(["7", "7F", "7T", "F7"]);

const sumUnits = (rows: SalesRow[], productTypes: Set<string>): number =>
  sumBy(rows, (row) => (productTypes.has(row.productType) ? Number(row.units) : 0));

const sumProceeds = (entries: Proceeds[]): Proceeds[] =>
  Object.entries(groupBy(entries, "currency")).map(([currency, currencyEntries]) => ({
    currency,
    amount: currencyEntries.reduce((sum, entry) => sum.plus(entry.amount), new Big(0)).toFixed(),
    unitCount: sumBy(currencyEntries, "unitCount"),
  }));

export const sumTotals = (totals: SalesTotals[]): SalesTotals => ({
  downloads: sumBy(totals, "downloads"),
  updates: sumBy(totals, "updates"),
  proceeds: sumProceeds(totals.flatMap((total) => total.proceeds)),
});

const getRowProceeds = ({ currency, units, unitProceeds }: SalesRow): Proceeds => ({
  currency,
  amount: new Big(units).times(unitProceeds).toFixed(),
  unitCount: Number(units),
});

const getAppSku = (row: SalesRow): string => row.parentSku || row.sku;

const summarizeApp = (sku: string, rows: SalesRow[]): AppSales => {
  const appRow = rows.find((row) => row.parentSku === "");
  return {
    sku,
    identity: appRow ? { appleId: appRow.appleId, title: appRow.title } : null,
    downloads: sumUnits(rows, DOWNLOAD_TYPES),
    updates: sumUnits(rows, UPDATE_TYPES),
    proceeds: sumProceeds(rows.filter((row) => Number(row.unitProceeds) !== 0).map(getRowProceeds)),
  };
};

export const summarizeDay = (rows: SalesRow[]): DaySummary => {
  const apps = Object.entries(groupBy(rows, getAppSku)).map(([sku, appRows]) => summarizeApp(sku, appRows));
  return {
    ...sumTotals(apps),
    apps,
    downloadsByCountry: mapValues(groupBy(rows, "country"), (countryRows) => sumUnits(countryRows, DOWNLOAD_TYPES)),
  };
};
