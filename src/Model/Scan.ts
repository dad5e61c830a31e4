import minBy from "lodash/minBy";
import orderBy from "lodash/orderBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";
import { listCategoryIds } from "./Category";
import { isListPublished, type ChartList } from "./Chart";
import { ALL_COUNTRIES, getCountryName, type CountryCode } from "./Country";
import type { StorePlatform } from "./Platform";
import { getEffectiveRank, type ChartPosition } from "./Rank";
import { getAppCategoryIds, getPriceLists, type StoreApp } from "./StoreApp";
import { DAY_MS } from "./Time";

export const SCAN_RETENTION_MS = DAY_MS;

/** "downloads" is the free or the paid list, as the app's price dictates. */
export type ScanMetric = "downloads" | "grossing";

export type ScanTarget = { app: StoreApp; platform: StorePlatform; metric: ScanMetric };

export type ScanCell = ChartPosition & { categoryId: number; list: ChartList };

export type CountryScan = {
  country: CountryCode;
  /** The fetch time of the oldest chart behind `cells`. */
  scannedAt: number;
  /** One per chart that loaded. A chart that failed has none, so it can never read as unranked. */
  cells: ScanCell[];
  /** True when at least one chart failed or was not reached. */
  isSkipped: boolean;
  /** True when the scan requested every category. */
  isExhaustive: boolean;
};

export type InitialScanScope = { country: CountryCode; includesTopCountries: boolean };

export type ScanRun = {
  /** "stopped" is by the user, and "failed" by `error`. */
  status: "running" | "completed" | "stopped" | "failed";
  totalCount: number;
  /** The countries without a result from this run, in scan order. A skipped country has a result. */
  pendingCountries: readonly CountryCode[];
  isExhaustive: boolean;
  error: unknown;
  controller: AbortController;
};

export type CountryRank = ScanCell & { rank: number; country: CountryCode; scannedAt: number };

/** Empty when Apple has no feed for the target. */
export const getScanLists = ({ app, platform, metric }: ScanTarget): ChartList[] =>
  (metric === "grossing" ? (["grossing"] as const) : getPriceLists(app)).filter((list) =>
    isListPublished(platform, list),
  );

/** Names the lists and not the metric, so that a price change does not relabel free ranks as paid ones. */
export const getScanKey = (target: ScanTarget): string =>
  `${target.app.id}|${target.platform}|${getScanLists(target).join()}`;

export const getScanCategoryIds = ({ app, platform }: ScanTarget, list: ChartList, isExhaustive: boolean): number[] =>
  uniq([...getAppCategoryIds(app, platform, list), ...(isExhaustive ? listCategoryIds(platform) : [])]);

/** A skipped result keeps the cells of `previous` that it failed to replace, and with them their age. */
export const mergeCountryScans = (current: CountryScan, previous: CountryScan | undefined): CountryScan => {
  if (!current.isSkipped || !previous) return current;
  const cells = uniqBy([...current.cells, ...previous.cells], (cell) => `${cell.categoryId}|${cell.list}`);
  return cells.length === current.cells.length ? current : { ...current, cells, scannedAt: previous.scannedAt };
};

/** The table's columns: the app's own categories, then any other in which it was found. */
export const getScanColumns = (target: ScanTarget, scans: readonly CountryScan[]): number[] =>
  uniq([
    ...getScanLists(target).flatMap((list) => getScanCategoryIds(target, list, false)),
    ...scans.flatMap((scan) => scan.cells.filter((cell) => cell.rank !== null).map((cell) => cell.categoryId)),
  ]);

/** The best of the category's cells. Null when it is unknown: none is ranked, and one of `listCount` lists is missing. */
export const findCategoryCell = (scan: CountryScan, categoryId: number, listCount: number): ScanCell | null => {
  const cells = scan.cells.filter((cell) => cell.categoryId === categoryId);
  const rankedCell = minBy(cells, "rank");
  return rankedCell ?? (cells.length >= listCount ? (minBy(cells, getEffectiveRank) ?? null) : null);
};

const findBestRank = ({ cells, country, scannedAt }: CountryScan): CountryRank | null => {
  const cell = minBy(cells, "rank");
  return cell && cell.rank !== null ? { ...cell, rank: cell.rank, country, scannedAt } : null;
};

const MARKET_INDEXES = new Map(ALL_COUNTRIES.map((country, index) => [country, index]));

export const sortByMarketSize = <Item extends { country: CountryCode }>(items: readonly Item[]): Item[] =>
  sortBy(items, (item) => MARKET_INDEXES.get(item.country));

export type ScanSummary = {
  /** Each ranked country's best rank, best first; the larger market wins a tie. */
  bestRanks: CountryRank[];
  top10Count: number;
  unrankedCountries: CountryCode[];
  skippedCountries: CountryCode[];
  /** The time of the oldest result, or null when no chart has loaded. */
  scannedAt: number | null;
};

export const summarizeScans = (scans: readonly CountryScan[]): ScanSummary => {
  const orderedScans = sortByMarketSize(scans);
  const bestRanks = sortBy(
    orderedScans.flatMap((scan) => findBestRank(scan) ?? []),
    "rank",
  );
  const listCountries = (predicate: (scan: CountryScan) => boolean) =>
    orderedScans.filter(predicate).map((scan) => scan.country);
  return {
    bestRanks,
    top10Count: bestRanks.filter(({ rank }) => rank <= 10).length,
    unrankedCountries: listCountries((scan) => !scan.isSkipped && findBestRank(scan) === null),
    skippedCountries: listCountries((scan) => scan.isSkipped),
    scannedAt:
      minBy(
        scans.filter((scan) => scan.cells.length > 0),
        "scannedAt",
      )?.scannedAt ?? null,
  };
};

/** `column` is a category id, or "country" for the country's name. */
export type ScanSort = { column: number | "country"; direction: "asc" | "desc" };

/** The countries with a rank, ordered by `sort`. Those without a rank in the sorted column come last either way. */
export const sortRankedScans = (scans: readonly CountryScan[], { column, direction }: ScanSort): CountryScan[] => {
  const rankedScans = sortByMarketSize(scans).filter((scan) => findBestRank(scan) !== null);
  if (column === "country")
    return orderBy(rankedScans, (scan) => getCountryName(scan.country).toLowerCase(), direction);
  const getColumnRank = (scan: CountryScan) => findCategoryCell(scan, column, 1)?.rank ?? null;
  return orderBy(
    rankedScans,
    [(scan) => getColumnRank(scan) === null, getColumnRank, (scan) => findBestRank(scan)?.rank],
    ["asc", direction, "asc"],
  );
};
