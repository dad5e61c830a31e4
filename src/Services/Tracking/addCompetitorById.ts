import type { CountryCode } from "../../Model/Country";
import { UserError } from "../../Model/Errors";
import type { AppContext } from "../AppContext";
import { findListing } from "../Search/Listings";
import { addCompetitor } from "./Competitors";

/** Looks the app up in `country` first, because a chart entry has no category or price. */
export const addCompetitorById = async (
  context: AppContext,
  ownerAppId: string,
  { appId, country }: { appId: string; country: CountryCode },
): Promise<void> => {
  const listing = await findListing(context, appId, country, { priority: "interactive" });
  if (!listing) throw new UserError("This app is no longer on the App Store.");
  await addCompetitor(context, ownerAppId, listing);
};
