import minBy from "lodash/minBy";
import type { RequestOptions } from "../../Api/RequestQueue";
import { getChartAppIds } from "../../Model/Chart";
import type { CountryCode } from "../../Model/Country";
import type { StorePlatform } from "../../Model/Platform";
import { findPosition } from "../../Model/Rank";
import type { KnownRank } from "../../Model/RankBadge";
import { getScanLists, summarizeScans } from "../../Model/Scan";
import { getAppCategoryIds, type StoreApp } from "../../Model/StoreApp";
import type { AppContext } from "../AppContext";
import { getChart } from "../Charts/getChart";
import { listCountryScans } from "../Scan/ScanResults";

/** The app's download rank in its own category in `country`, or null when it is unranked there. */
export const getCategoryRank = async (
  context: AppContext,
  app: StoreApp,
  { platform, country }: { platform: StorePlatform; country: CountryCode },
  options: RequestOptions,
): Promise<KnownRank | null> => {
  const chartIds = getScanLists({ app, platform, metric: "downloads" }).flatMap((list) =>
    getAppCategoryIds(app, platform, list)
      .slice(0, 1)
      .map((categoryId) => ({ platform, country, categoryId, list })),
  );
  const charts = await Promise.all(chartIds.map((chartId) => getChart(context, chartId, options)));
  const rank = minBy(
    charts.map((chart) => findPosition(getChartAppIds(chart), app.id)),
    "rank",
  )?.rank;
  return rank ? { rank, country } : null;
};

/** The best rank in the app's own category that a scan of the last 24 hours found. */
export const getBestScannedRank = (context: AppContext, app: StoreApp, platform: StorePlatform): KnownRank | null => {
  const scans = listCountryScans(context, { app, platform, metric: "downloads" }).map((scan) => ({
    ...scan,
    cells: scan.cells.filter((cell) => cell.categoryId === app.categoryId),
  }));
  return summarizeScans(scans).bestRanks[0] ?? null;
};
