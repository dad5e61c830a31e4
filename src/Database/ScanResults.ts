import type { CountryCode } from "../Model/Country";
import { getScanLists, type CountryScan, type ScanTarget } from "../Model/Scan";
import type { Database } from "./Database";

const getTargetColumns = (target: ScanTarget) => [target.app.id, target.platform, getScanLists(target).join()];

export const upsertCountryScan = (database: Database, target: ScanTarget, scan: CountryScan): void =>
  database.execute(
    "INSERT OR REPLACE INTO scan_results (app_id, platform, lists, country, scanned_at, result) VALUES (?, ?, ?, ?, ?, ?)",
    [...getTargetColumns(target), scan.country, scan.scannedAt, JSON.stringify(scan)],
  );

/** The results scanned after `since`, in all countries or in `country`. */
export const selectCountryScans = (
  database: Database,
  target: ScanTarget,
  since: number,
  country: CountryCode | null = null,
): CountryScan[] =>
  database
    .selectAll<{ result: string }>(
      `SELECT result FROM scan_results
       WHERE app_id = ? AND platform = ? AND lists = ? AND scanned_at > ? AND country = coalesce(?, country)`,
      [...getTargetColumns(target), since, country],
    )
    .map((row) => JSON.parse(row.result) as CountryScan);

export const deleteCountryScansBefore = (database: Database, cutoff: number): void =>
  database.execute("DELETE FROM scan_results WHERE scanned_at < ?", [cutoff]);
