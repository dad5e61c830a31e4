import memoize from "lodash/memoize";
import range from "lodash/range";
import { listCategoryIds, OVERALL_CATEGORY_ID } from "../../src/Model/Category";
import { getChartKey, type ChartId } from "../../src/Model/Chart";
import { getAppCategoryIds } from "../../src/Model/StoreApp";
import { getChartSize } from "./ChartSize";
import { createSeed, sampleNoise } from "./Noise";

/** About how many apps a category has in an Overall chart. */
const CATEGORY_SHARES: Partial<Record<number, number>> = {
  6001: 3.7,
  6002: 6,
  6005: 8,
  6007: 8,
  6008: 7,
  6014: 24,
  6015: 7,
  6016: 9,
  6024: 7,
};
const DEFAULT_CATEGORY_SHARE = 2.7;

const getCategoryShare = (categoryId: number): number => CATEGORY_SHARES[categoryId] ?? DEFAULT_CATEGORY_SHARE;

/** The most apps that a category has in an Overall chart. */
export const getMaxSlotCount = (categoryId: number): number => Math.ceil(getCategoryShare(categoryId) * 1.5);

const listCandidateSlots = memoize(
  (overallId: ChartId) =>
    listCategoryIds(overallId.platform)
      .filter((categoryId) => categoryId !== OVERALL_CATEGORY_ID)
      .filter((categoryId) =>
        getAppCategoryIds({ categoryId, subgenreIds: [] }, overallId.platform, overallId.list).includes(
          OVERALL_CATEGORY_ID,
        ),
      )
      .flatMap((categoryId) => {
        const share = getCategoryShare(categoryId);
        const seed = createSeed(`${overallId.country}/${categoryId}`);
        const slotCount = Math.min(getMaxSlotCount(categoryId), getChartSize({ ...overallId, categoryId }));
        return range(slotCount).map((index) => ({ categoryId, index, seed, baseScore: (index + 0.6) / share }));
      }),
  getChartKey,
);

/**
 * The Overall chart as references into the category charts, best first. It keeps the order of each category, so an
 * app in Overall is always in its category's chart.
 */
export const listOverallSlots = (overallId: ChartId, day: number): { categoryId: number; index: number }[] =>
  listCandidateSlots(overallId)
    .map(({ categoryId, index, seed, baseScore }) => ({
      categoryId,
      index,
      score: baseScore * (1 + 0.12 * sampleNoise(seed, day / 2)),
    }))
    .sort((first, second) => first.score - second.score)
    .slice(0, getChartSize(overallId));
