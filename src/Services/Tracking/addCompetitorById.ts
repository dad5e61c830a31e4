import { selectCompetitors } from "../../Database/CompetitorLinks";
import type { CountryCode } from "../../Model/Country";
import { UserError } from "../../Model/Errors";
import type { AppContext } from "../AppContext";
import { findListing } from "../Search/Listings";
import { addCompetitor, requireFreePosition } from "./Competitors";

/** Looks the app up in `country`, because a chart entry has no category or price. At the limit, makes no request. */
export const addCompetitorById = async (
  context: AppContext,
  ownerAppId: string,
  { appId, country }: { appId: string; country: CountryCode },
): Promise<void> => {
  requireFreePosition(selectCompetitors(context.database, ownerAppId));
  const listing = await findListing(context, appId, country, { priority: "interactive" });
  if (!listing) throw new UserError("This app is no longer on the App Store.");
  await addCompetitor(context, ownerAppId, listing);
};
