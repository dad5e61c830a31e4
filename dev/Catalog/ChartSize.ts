import { getChartKey, type ChartId } from "../../src/Model/Chart";
import { TOP_COUNTRIES } from "../../src/Model/Country";
import { createSeed, sampleUniform } from "./Noise";

const MEDIUM_MARKETS = "AR BG CL CO CZ EE EG GR HR HU IS KE KZ LT LU LV NG PE PK RO SI SK UA UY".split(" ");

/** The most entries that a chart has: 86 to 100 in a top country, 60 to 85 in a medium one, otherwise 0 to 40. */
export const getChartSize = (chartId: ChartId): number => {
  const sample = sampleUniform(createSeed(getChartKey(chartId)), 0);
  if (TOP_COUNTRIES.includes(chartId.country)) return 100 - Math.floor(15 * sample ** 3);
  if (MEDIUM_MARKETS.includes(chartId.country)) return 60 + Math.floor(26 * sample);
  return Math.floor(41 * sample ** 2);
};
