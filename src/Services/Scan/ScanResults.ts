import { runInTransaction } from "../../Database/Database";
import { selectCountryScans, upsertCountryScan } from "../../Database/ScanResults";
import type { CountryCode } from "../../Model/Country";
import { mergeCountryScans, SCAN_RETENTION_MS, type CountryScan, type ScanTarget } from "../../Model/Scan";
import type { AppContext } from "../AppContext";

/** The target's results of the last 24 hours, in all countries or in `country`. */
export const listCountryScans = (context: AppContext, target: ScanTarget, country?: CountryCode): CountryScan[] =>
  selectCountryScans(context.database, target, context.clock.getNow() - SCAN_RETENTION_MS, country);

export const saveCountryScans = (context: AppContext, target: ScanTarget, scans: CountryScan[]): void => {
  runInTransaction(context.database, () => {
    for (const scan of scans) {
      const [previous] = listCountryScans(context, target, scan.country);
      upsertCountryScan(context.database, target, mergeCountryScans(scan, previous));
    }
  });
  context.dataChanges.notify("scans");
};
