import union from "lodash/union";
import { OVERALL_CATEGORY_ID } from "../../Model/Category";
import { getChartAppIds, type ChartList } from "../../Model/Chart";
import type { CountryCode } from "../../Model/Country";
import { AppStoreError } from "../../Model/Errors";
import { findPosition } from "../../Model/Rank";
import { getScanCategoryIds, getScanLists, type CountryScan, type ScanTarget } from "../../Model/Scan";
import type { AppContext } from "../AppContext";
import { getChart } from "../Charts/getChart";
import { listCountryScans } from "./ScanResults";

type CountryScanOptions = { isExhaustive: boolean; signal: AbortSignal };

/**
 * Finds the app's ranks in one country. An app charts only in its own category and subgenres, and is in Overall only
 * when it is in its category, so the other charts need no request unless `isExhaustive` or the stored result has
 * a rank in them.
 * The first chart that fails ends the country as skipped, with the cells found until then.
 */
export const scanCountry = async (
  context: AppContext,
  target: ScanTarget,
  country: CountryCode,
  { isExhaustive, signal }: CountryScanOptions,
): Promise<CountryScan> => {
  const { app, platform } = target;
  const scan: CountryScan = { country, scannedAt: context.clock.getNow(), cells: [], isSkipped: false, isExhaustive };

  const [previousScan] = listCountryScans(context, target, country);
  const rankedCategoryIds = (previousScan?.cells ?? []).flatMap((cell) => (cell.rank === null ? [] : cell.categoryId));
  const infersOverall = !isExhaustive && !rankedCategoryIds.includes(OVERALL_CATEGORY_ID);

  const findCellPosition = async (categoryId: number, list: ChartList) => {
    const primaryCell = scan.cells.find((cell) => cell.categoryId === app.categoryId && cell.list === list);
    if (categoryId === OVERALL_CATEGORY_ID && infersOverall && primaryCell?.rank === null) {
      return { rank: null, depth: primaryCell.depth };
    }
    const chart = await getChart(context, { platform, country, categoryId, list }, { priority: "scan", signal });
    scan.scannedAt = Math.min(scan.scannedAt, chart.fetchedAt);
    return findPosition(getChartAppIds(chart), app.id);
  };

  try {
    for (const list of getScanLists(target)) {
      for (const categoryId of union(getScanCategoryIds(target, list, isExhaustive), rankedCategoryIds)) {
        scan.cells.push({ categoryId, list, ...(await findCellPosition(categoryId, list)) });
      }
    }
    return scan;
  } catch (error) {
    if (error instanceof AppStoreError && error.kind !== "cancelled") return { ...scan, isSkipped: true };
    throw error;
  }
};
