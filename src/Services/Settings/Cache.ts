import attempt from "lodash/attempt";
import { deleteCache, selectCacheByteCount, shrinkDatabaseFile } from "../../Database/Cache";
import type { Database } from "../../Database/Database";
import type { AppContext } from "../AppContext";
import { getChartTargets } from "../Tracking/ChartTargets";

/** Top Movers and a new competitor's history read the versions of these charts, which cannot be fetched again. */
const listTrackedChartKeys = (database: Database): string[] => [...getChartTargets(database).keys()];

/** Excludes images, because the image cache does not report its size. */
export const getCacheByteCount = ({ database }: AppContext): number =>
  selectCacheByteCount(database, listTrackedChartKeys(database));

/** Deletes listings, scan results, images and the charts that no tracked series reads. */
export const clearCache = async ({ database, dataChanges, systemUi }: AppContext): Promise<void> => {
  deleteCache(database, listTrackedChartKeys(database));
  dataChanges.notify("charts");
  dataChanges.notify("scans");
  await systemUi.clearImageCache();
  // On a full disk the file keeps its size, and SQLite reuses the freed pages.
  attempt(shrinkDatabaseFile, database);
};
