import sumBy from "lodash/sumBy";
import { OVERALL_CATEGORY_ID } from "./Category";
import { getScanCategoryIds, getScanLists, type ScanTarget } from "./Scan";

/** The compressed size of a full chart feed. */
const CHART_BYTE_COUNT = 120_000;

/** The requests that one country takes for certain: Overall is fetched on demand unless `isExhaustive`. */
export const countRequestsPerCountry = (target: ScanTarget, isExhaustive: boolean): number =>
  sumBy(getScanLists(target), (list) => {
    const categoryIds = getScanCategoryIds(target, list, isExhaustive);
    return isExhaustive
      ? categoryIds.length
      : Math.max(1, categoryIds.filter((id) => id !== OVERALL_CATEGORY_ID).length);
  });

/** Upper bounds for an exhaustive scan of `countryCount` countries at one request per `spacingMs`. */
export const estimateExhaustiveScan = (target: ScanTarget, countryCount: number, spacingMs: number) => {
  const requestCount = countryCount * countRequestsPerCountry(target, true);
  return { requestCount, durationMs: requestCount * spacingMs, byteCount: requestCount * CHART_BYTE_COUNT };
};
