import sortBy from "lodash/sortBy";
import type { ChartEntry } from "../Chart";

const NEIGHBOR_COUNT = 8;

/** The entries nearest to `appId`, in chart order. An app that is not in the chart counts as just below its end. */
export const listNeighbors = (entries: readonly ChartEntry[], appId: string): ChartEntry[] => {
  const appRank = entries.find((entry) => entry.appId === appId)?.rank ?? entries.length + 1;
  const otherEntries = entries.filter((entry) => entry.appId !== appId);
  return sortBy(sortBy(otherEntries, ({ rank }) => Math.abs(rank - appRank)).slice(0, NEIGHBOR_COUNT), "rank");
};
