import pMap from "p-map";
import { MAX_IN_FLIGHT } from "../../Api/RequestQueue";
import type { CountryCode } from "../../Model/Country";
import { AppStoreError, isAppStoreError } from "../../Model/Errors";
import { getScanKey, sortByMarketSize, type ScanTarget } from "../../Model/Scan";
import { countRequestsPerCountry } from "../../Model/ScanCost";
import type { AppContext } from "../AppContext";
import { scanCountry } from "./scanCountry";
import { listCountryScans, saveCountryScans } from "./ScanResults";
import type { ScanRun } from "./ScanStore";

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
  const pendingCountries = new Set(countries);

  const updateRun = (changes: Partial<ScanRun>) => {
    const run = context.scanStore.getState()[scanKey];
    if (run?.controller === controller) context.scanStore.setState({ [scanKey]: { ...run, ...changes } });
  };

  const scanAndSave = async (country: CountryCode) => {
    const scan = await scanCountry(context, target, country, { isExhaustive, signal: controller.signal });
    if (controller.signal.aborted) throw new AppStoreError("cancelled", `Scan ${scanKey} was stopped`);
    saveCountryScans(context, target, [scan]);
    pendingCountries.delete(country);
    updateRun({ completedCount: countries.length - pendingCountries.size });
    if (scan.isSkipped) assertStoreReachable(context);
  };

  const skipPendingCountries = () => {
    const skippedScan = { scannedAt: context.clock.getNow(), cells: [], isSkipped: true, isExhaustive };
    saveCountryScans(
      context,
      target,
      [...pendingCountries].map((country) => ({ ...skippedScan, country })),
    );
  };

  const requestsPerCountry = countRequestsPerCountry(target, isExhaustive);
  context.scanStore.setState({
    [scanKey]: {
      isRunning: true,
      totalCount: countries.length,
      completedCount: 0,
      requestsPerCountry,
      error: null,
      controller,
    },
  });
  try {
    await pMap(countries, scanAndSave, { concurrency: MAX_IN_FLIGHT });
  } catch (error) {
    controller.abort();
    if (isAppStoreError(error, "cancelled")) return;
    updateRun({ error });
    if (error instanceof AppStoreError) skipPendingCountries();
  } finally {
    updateRun({ isRunning: false });
  }
};

/** Scans the skipped countries again. Their charts that did load are still stored, so only the gaps are fetched. */
export const retrySkippedCountries = (context: AppContext, target: ScanTarget): Promise<void> => {
  const skippedScans = sortByMarketSize(listCountryScans(context, target)).filter((scan) => scan.isSkipped);
  return scanRanks(context, target, {
    countries: skippedScans.map((scan) => scan.country),
    isExhaustive: skippedScans.some((scan) => scan.isExhaustive),
  });
};
