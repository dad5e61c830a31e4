import { selectCompetitors } from "../Database/CompetitorLinks";
import type { StoreApp } from "../Model/StoreApp";
import type { Competitor } from "../Model/TrackedApp";
import { addCompetitor, removeCompetitor } from "../Services/Tracking/Competitors";
import { useServiceMutation } from "./useServiceMutation";
import { useStoredData } from "./useStoredData";

/** Ordered by position. */
export const useCompetitors = (ownerAppId: string): Competitor[] =>
  useStoredData(["tracking"], ["competitors", ownerAppId], ({ database }) => selectCompetitors(database, ownerAppId));

/** Shows the limit as a toast when there are already four. */
export const useAddCompetitor = (ownerAppId: string) =>
  useServiceMutation((context, competitor: StoreApp) => addCompetitor(context, ownerAppId, competitor)).mutate;

export const useRemoveCompetitor = (ownerAppId: string) =>
  useServiceMutation((context, competitorAppId: string) => removeCompetitor(context, ownerAppId, competitorAppId))
    .mutate;
