import { selectChart } from "../Database/Charts";
import type { ChartEntry, ChartId } from "../Model/Chart";
import type { CountryCode } from "../Model/Country";
import { listNeighbors } from "../Model/History/Neighbors";
import { addCompetitorById } from "../Services/Tracking/addCompetitorById";
import { useServiceMutation } from "./useServiceMutation";
import { useStoredData } from "./useStoredData";

/** The apps around `appId` in the stored copy of the chart. */
export const useNeighbors = (appId: string, chartId: ChartId): ChartEntry[] =>
  useStoredData(["charts", "tracking"], ["neighbors", appId, chartId], ({ database }) =>
    listNeighbors(selectChart(database, chartId)?.entries ?? [], appId),
  );

/** `mutate(appId)` adds an app of a chart in `country` as a competitor. */
export const useAddNeighbor = (ownerAppId: string, country: CountryCode) =>
  useServiceMutation((context, appId: string) => addCompetitorById(context, ownerAppId, { appId, country }));
