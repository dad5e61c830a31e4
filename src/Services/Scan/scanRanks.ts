import difference from "lodash/difference";
import union from "lodash/union";
import without from "lodash/without";
import pMap from "p-map";
import { MAX_IN_FLIGHT } from "../../Api/RequestQueue";
import { TOP_COUNTRIES, type CountryCode } from "../../Model/Country";
import { AppStoreError, isAppStoreError } from "../../Model/Errors";
import {
  getScanKey,
  getScanLists,
  sortByMarketSize,
  type InitialScanScope,
  type ScanRun,
  type ScanTarget,
} from "../../Model/Scan";
import { isWithinAge } from "../../Model/Time";
import type { AppContext } from "../AppContext";
import { CHART_MAX_AGE_MS } from "../Charts/getChart";
import { scanCountry } from "./scanCountry";
import { listCountryScans, saveCountryScans } from "./ScanResults";

export type ScanScope = { countries: readonly CountryCode[]; isExhaustive?: boolean };

export const stopScan = ({ scanStore }: AppContext, target: ScanTarget): void =>
  scanStore.getState()[getScanKey(target)]?.controller.abort();

const assertStoreReachable = ({ requestQueue, networkMonitor }: AppContext): void => {
  if (requestQueue.isPersistentlyRefused()) throw new AppStoreError("refused", "The queue reached its pause limit");
  if (!networkMonitor.isOnline()) throw new AppStoreError("offline", "The device went offline during a scan");
};

/**
 * Scans `countries` in order and stores each result as it arrives, replacing any running scan of the same target.
 * Progress and the reason for an early end are in `context.scanStore`. When the App Store cannot be reached, the
 * remaining countries are stored as skipped; when the user stops, they stay unscanned.
 */
export const scanRanks = async (
  context: AppContext,
  target: ScanTarget,
  { countries, isExhaustive = false }: ScanScope,
): Promise<void> => {
  stopScan(context, target);
  const scanKey = getScanKey(target);
  const controller = new AbortController();
  let pendingCountries = countries;

  const updateRun = (changes: Partial<ScanRun>) => {
    const run = context.scanStore.getState()[scanKey];
    if (run?.controller === controller) context.scanStore.setState({ [scanKey]: { ...run, ...changes } });
  };

  const scanAndSave = async (country: CountryCode) => {
    const scan = await scanCountry(context, target, country, { isExhaustive, signal: controller.signal });
    if (controller.signal.aborted) throw new AppStoreError("cancelled", `Scan ${scanKey} was stopped`);
    saveCountryScans(context, target, [scan]);
    pendingCountries = without(pendingCountries, country);
    updateRun({ pendingCountries });
    if (scan.isSkipped) assertStoreReachable(context);
  };

  const skipPendingCountries = () => {
    const skippedScan = { scannedAt: context.clock.getNow(), cells: [], isSkipped: true, isExhaustive };
    saveCountryScans(
      context,
      target,
      pendingCountries.map((country) => ({ ...skippedScan, country })),
    );
  };

  context.scanStore.setState({
    [scanKey]: {
      status: "running",
      totalCount: countries.length,
      pendingCountries,
      isExhaustive,
      error: null,
      controller,
    },
  });
  try {
    await pMap(countries, scanAndSave, { concurrency: MAX_IN_FLIGHT });
    updateRun({ status: "completed" });
  } catch (error) {
    controller.abort();
    if (isAppStoreError(error, "cancelled")) return updateRun({ status: "stopped" });
    updateRun({ status: "failed", error });
    if (error instanceof AppStoreError) skipPendingCountries();
  }
};

/**
 * The scan that App Detail starts by itself. It does nothing while every country has a result younger than
 * `CHART_MAX_AGE_MS`, or while a scan is running. After the user stopped a scan, it checks `country` only.
 */
export const runInitialScan = async (
  context: AppContext,
  target: ScanTarget,
  { country, includesTopCountries }: InitialScanScope,
): Promise<void> => {
  const status = context.scanStore.getState()[getScanKey(target)]?.status;
  if (status === "running" || !context.networkMonitor.isOnline() || getScanLists(target).length === 0) return;

  const countries = includesTopCountries && status !== "stopped" ? union(TOP_COUNTRIES, [country]) : [country];
  const freshCountries = listCountryScans(context, target)
    .filter((scan) => !scan.isSkipped && isWithinAge(scan.scannedAt, context.clock.getNow(), CHART_MAX_AGE_MS))
    .map((scan) => scan.country);
  if (difference(countries, freshCountries).length > 0) await scanRanks(context, target, { countries });
};

/** Scans the skipped countries again. Their charts that did load are still stored, so only the gaps are fetched. */
export const retrySkippedCountries = (context: AppContext, target: ScanTarget): Promise<void> => {
  const skippedScans = sortByMarketSize(listCountryScans(context, target)).filter((scan) => scan.isSkipped);
  return scanRanks(context, target, {
    countries: skippedScans.map((scan) => scan.country),
    isExhaustive: skippedScans.some((scan) => scan.isExhaustive),
  });
};
