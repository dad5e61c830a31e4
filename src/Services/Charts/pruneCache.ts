import { deleteChartsBefore } from "../../Database/Charts";
import { pruneChartVersions } from "../../Database/ChartVersions";
import { runInTransaction } from "../../Database/Database";
import { deleteListingsBefore } from "../../Database/Listings";
import { deleteCountryScansBefore } from "../../Database/ScanResults";
import { SCAN_RETENTION_MS } from "../../Model/Scan";
import { DAY_MS, HOUR_MS } from "../../Model/Time";
import type { AppContext } from "../AppContext";

const ALL_VERSIONS_RETENTION_MS = 48 * HOUR_MS;
const CACHE_RETENTION_MS = 30 * DAY_MS;

/** Applies the retention limits to everything fetched from the App Store. Rank history is pruned separately. */
export const pruneCache = ({ database, clock }: AppContext): void => {
  const now = clock.getNow();
  runInTransaction(database, () => {
    deleteChartsBefore(database, now - DAY_MS, false);
    deleteChartsBefore(database, now - CACHE_RETENTION_MS, true);
    pruneChartVersions(database, now - ALL_VERSIONS_RETENTION_MS, now - CACHE_RETENTION_MS);
    deleteCountryScansBefore(database, now - SCAN_RETENTION_MS);
    deleteListingsBefore(database, now - CACHE_RETENTION_MS);
  });
};
