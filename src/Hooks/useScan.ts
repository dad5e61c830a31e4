import keyBy from "lodash/keyBy";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { getScanColumns, getScanKey, type InitialScanScope, type ScanTarget } from "../Model/Scan";
import { retrySkippedCountries, runInitialScan, scanRanks, stopScan, type ScanScope } from "../Services/Scan/scanRanks";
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
  useStore(useAppContext().scanStore, (runs) => runs[getScanKey(target)]?.status === "running");

export const useScanActions = (target: ScanTarget) => {
  const context = useAppContext();
  return {
    startScan: useServiceMutation((_context, scope: ScanScope) => scanRanks(context, target, scope)).mutate,
    retrySkipped: useServiceMutation(() => retrySkippedCountries(context, target)).mutate,
    stopScan: () => stopScan(context, target),
  };
};

/** Calls `runInitialScan` on mount and whenever the target changes. */
export const useInitialScan = (target: ScanTarget, scope: InitialScanScope): void => {
  const { mutate } = useServiceMutation((context, scanTarget: ScanTarget) =>
    runInitialScan(context, scanTarget, scope),
  );
  const startInitialScan = useEffectEvent(() => mutate(target));
  const scanKey = getScanKey(target);
  useEffect(() => startInitialScan(), [scanKey]);
};
