import memoize from "lodash/memoize";
import { getChartKey, type ChartId } from "../../src/Model/Chart";
import { getPriceLists } from "../../src/Model/StoreApp";
import type { DemoApp } from "./DemoApp";
import { FEATURED_APPS } from "./FeaturedApps";
import { GENERATED_APPS } from "./GeneratedApps";
import { createSeed, sampleNoise, sampleUniform } from "./Noise";
import { getScriptedRank } from "./ScriptedRank";

const listEligibleApps = (apps: DemoApp[], { platform, categoryId, list }: ChartId): DemoApp[] =>
  apps.filter(
    (app) =>
      app.categoryId === categoryId &&
      app.platforms.includes(platform) &&
      (list === "grossing" || getPriceLists(app)[0] === list),
  );

const getPool = memoize(
  (chartId: ChartId) => ({
    generatedApps: listEligibleApps(GENERATED_APPS, chartId),
    featuredApps: listEligibleApps(FEATURED_APPS, chartId),
  }),
  (chartId) => getChartKey({ ...chartId, country: "" }),
);

/** Lower is better. The scale is logarithmic, so equal noise moves an app further the lower it ranks. */
const getScore = (seed: number, popularityIndex: number, day: number): number => {
  const countryBias = 0.9 * sampleUniform(seed, 0);
  const phase = day + 20 * sampleUniform(seed, 1);
  const drift = 0.2 * sampleNoise(seed + 1, phase / 20) + 0.04 * sampleNoise(seed + 2, day * 8);
  // The high power makes most days quiet and a few days large, mainly in the lower half of a chart.
  const dailyNoise = sampleNoise(seed + 3, phase);
  const spikeScale = Math.min(1.2, 0.2 + popularityIndex / 70);
  return Math.log(popularityIndex + 4) + countryBias + drift + 0.1 * dailyNoise + spikeScale * dailyNoise ** 5;
};

/** The index of each featured app in the ranking of a primary category. Equal scripted ranks become adjacent. */
export const placeFeaturedApps = (chartId: ChartId, day: number): Map<DemoApp, number> => {
  const { generatedApps, featuredApps } = getPool(chartId);
  const scriptedRanks = featuredApps
    .map((app) => ({ app, rank: getScriptedRank(app.id, chartId, day) ?? Infinity }))
    .filter(({ rank }) => rank <= generatedApps.length)
    .sort((first, second) => first.rank - second.rank);
  const indexes = new Map<DemoApp, number>();
  let index = -1;
  for (const { app, rank } of scriptedRanks) {
    index = Math.max(index + 1, rank - 1);
    indexes.set(app, index);
  }
  return indexes;
};

/** Every app that is eligible for the chart of a primary category, best first, without a limit on the length. */
export const rankCategoryApps = (chartId: ChartId, day: number): DemoApp[] => {
  const chartSeed = createSeed(getChartKey(chartId));
  const ranking = getPool(chartId)
    .generatedApps.map((app, index) => ({ app, score: getScore(chartSeed + index * 7919, index, day) }))
    .sort((first, second) => first.score - second.score)
    .map(({ app }) => app);
  placeFeaturedApps(chartId, day).forEach((index, app) => ranking.splice(index, 0, app));
  return ranking;
};
