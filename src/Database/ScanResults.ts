import type { CountryCode } from "../Model/Country";
import type { CountryScan, ScanTarget } from "../Model/Scan";
import type { Database } from "./Database";

export const upsertCountryScan = (database: Database, { app, platform, metric }: ScanTarget, scan: CountryScan): void =>
  database.execute(
    "INSERT OR REPLACE INTO scan_results (app_id, platform, metric, country, scanned_at, result) VALUES (?, ?, ?, ?, ?, ?)",
    [app.id, platform, metric, scan.country, scan.scannedAt, JSON.stringify(scan)],
  );

/** The results scanned after `since`, in all countries or in `country`. */
export const selectCountryScans = (
  database: Database,
  { app, platform, metric }: ScanTarget,
  since: number,
  country: CountryCode | null = null,
): CountryScan[] =>
  database
    .selectAll<{ result: string }>(
      `SELECT result FROM scan_results
       WHERE app_id = ? AND platform = ? AND metric = ? AND scanned_at > ? AND country = coalesce(?, country)`,
      [app.id, platform, metric, since, country],
    )
    .map((row) => JSON.parse(row.result) as CountryScan);

export const deleteCountryScansBefore = (database: Database, cutoff: number): void =>
  database.execute("DELETE FROM scan_results WHERE scanned_at < ?", [cutoff]);
