import { deleteUnreferencedApps, insertApp } from "../../Database/Apps";
import { deleteCompetitorLink, insertCompetitorLink, selectCompetitors } from "../../Database/CompetitorLinks";
import { runInTransaction } from "../../Database/Database";
import { UserError } from "../../Model/Errors";
import type { StoreApp } from "../../Model/StoreApp";
import { findFreePosition, MAX_COMPETITORS, type Competitor } from "../../Model/TrackedApp";
import type { AppContext } from "../AppContext";
import { applyTrackingChange } from "./applyTrackingChange";
import { requireTrackedApp } from "./TrackedApps";

/** The lowest position that none of `competitors` has. Throws a `UserError` when all are taken. */
export const requireFreePosition = (competitors: readonly Competitor[]): number => {
  const position = findFreePosition(competitors.map((competitor) => competitor.position));
  if (position === undefined) {
    throw new UserError(`The limit is ${MAX_COMPETITORS} competitors. Remove one to add another.`);
  }
  return position;
};

/**
 * Links `competitor` at once, with the history that the stored chart versions give, and resolves when its first
 * snapshots have been tried. Adding a competitor twice changes nothing.
 */
export const addCompetitor = async (context: AppContext, ownerAppId: string, competitor: StoreApp): Promise<void> => {
  const { database, clock } = context;
  requireTrackedApp(context, ownerAppId);
  if (competitor.id === ownerAppId) throw new UserError("An app can't be its own competitor.");
  const competitors = selectCompetitors(database, ownerAppId);
  if (competitors.some(({ id }) => id === competitor.id)) return;

  const position = requireFreePosition(competitors);
  await applyTrackingChange(context, competitor.id, () => {
    insertApp(database, competitor, clock.getNow());
    insertCompetitorLink(database, ownerAppId, competitor.id, position);
  });
};

/** Deletes the competitor's history, unless it is tracked itself or is a competitor of another app. */
export const removeCompetitor = (
  { database, dataChanges }: AppContext,
  ownerAppId: string,
  competitorAppId: string,
): void => {
  runInTransaction(database, () => {
    deleteCompetitorLink(database, ownerAppId, competitorAppId);
    deleteUnreferencedApps(database);
  });
  dataChanges.notify("tracking");
};
