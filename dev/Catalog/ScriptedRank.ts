import clamp from "lodash/clamp";
import type { ChartId } from "../../src/Model/Chart";
import { createSeed, sampleNoise, sampleUniform } from "./Noise";
import { RANK_SCRIPTS } from "./RankScripts";

const interpolateTrend = (trend: [number, number][], day: number): number => {
  const [startDay, startOffset] = trend.findLast(([keyDay]) => keyDay <= day) ?? trend[0] ?? [0, 0];
  const [endDay, endOffset] = trend.find(([keyDay]) => keyDay > day) ?? [startDay, startOffset];
  if (endDay === startDay) return startOffset;
  return startOffset + ((endOffset - startOffset) * (day - startDay)) / (endDay - startDay);
};

/** The rank that the script of `appId` asks for in its primary category on `day`, or null when it has none there. */
export const getScriptedRank = (appId: string, { platform, country, list }: ChartId, day: number): number | null => {
  const script = RANK_SCRIPTS[appId];
  const countryRanks = script?.ranks[platform];
  const baseRank = countryRanks?.[country];
  if (!script || !countryRanks || baseRank === undefined) return null;

  const seed = createSeed(`${appId}/${platform}/${country}`);
  const trendScale = Object.keys(countryRanks)[0] === country ? 1 : 0.6 + 0.7 * sampleUniform(seed, -1);
  const offset = trendScale * interpolateTrend(script.trend, day);
  // A rise that would pass #1 is compressed; clamping it would give a flat line.
  const maxRise = -trendScale * Math.min(...script.trend.map(([, rankOffset]) => rankOffset));
  const trendRank = baseRank + (offset < 0 ? offset * Math.min(1, (baseRank - 1) / (maxRise + 1)) : offset);
  // The noise fades out around day 0, so that the current and the previous rank are exactly the scripted ones.
  const noiseScale = clamp(Math.abs(day) - 0.125, 0, 1) * 0.5 * Math.sqrt(trendRank);
  const rank = trendRank + noiseScale * (sampleNoise(seed, day) + 0.3 * sampleNoise(seed + 1, day * 8));
  return Math.max(1, Math.round(list === "grossing" ? rank * 1.8 + 6 : rank));
};
