import keyBy from "lodash/keyBy";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { TOP_COUNTRIES } from "../Model/Country";
import { getScanColumns, getScanKey, getScanLists, type ScanTarget } from "../Model/Scan";
import { retrySkippedCountries, scanRanks, stopScan, type ScanScope } from "../Services/Scan/scanRanks";
import { listCountryScans } from "../Services/Scan/ScanResults";
import { useAppContext } from "./useAppContext";
import { useServiceMutation } from "./useServiceMutation";
import { useStoredData } from "./useStoredData";

/** Keyed by country, so a result that did not change keeps its identity and its row does not render again. */
export const useScanResults = (target: ScanTarget) =>
  useStoredData(["scans"], ["scanResults", getScanKey(target)], (context) => {
    const scans = listCountryScans(context, target);
    return { scansByCountry: keyBy(scans, "country"), categoryIds: getScanColumns(target, scans) };
  });

export const useScanRun = (target: ScanTarget) =>
  useStore(useAppContext().scanStore, (runs) => runs[getScanKey(target)]);

export const useIsScanning = (target: ScanTarget): boolean =>
  useStore(useAppContext().scanStore, (runs) => runs[getScanKey(target)]?.isRunning ?? false);

export const useScanActions = (target: ScanTarget) => {
  const context = useAppContext();
  return {
    startScan: useServiceMutation((_context, scope: ScanScope) => scanRanks(context, target, scope)).mutate,
    retrySkipped: useServiceMutation(() => retrySkippedCountries(context, target)).mutate,
    stopScan: () => stopScan(context, target),
  };
};

/** Whenever the target changes, scans the top countries, or else checks the app's own storefront if it has no result. */
export const useInitialScan = (target: ScanTarget, scansTopCountries: boolean): void => {
  const context = useAppContext();
  const { startScan } = useScanActions(target);
  const scanKey = getScanKey(target);

  const startInitialScan = useEffectEvent(() => {
    const isRunning = context.scanStore.getState()[scanKey]?.isRunning;
    if (isRunning || !context.networkMonitor.isOnline() || getScanLists(target).length === 0) return;
    const { country } = target.app;
    if (scansTopCountries) startScan({ countries: TOP_COUNTRIES });
    else if (listCountryScans(context, target, country).length === 0) startScan({ countries: [country] });
  });

  useEffect(() => startInitialScan(), [scanKey]);
};
