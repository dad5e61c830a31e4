import type { RequestOptions } from "../../Api/RequestQueue";
import type { CountryCode } from "../../Model/Country";
import type { StorePlatform } from "../../Model/Platform";
import { parseSearchQuery } from "../../Model/SearchQuery";
import type { AppListing } from "../../Model/StoreApp";
import type { AppContext } from "../AppContext";
import { findListing, lookUpWithFallback, saveListings } from "./Listings";

type SearchRequest = { text: string; platform: StorePlatform; country: CountryCode };

/**
 * Searches one storefront by name, id, bundle id or App Store URL. `text` is normalized and not empty.
 * An id or bundle id identifies one app, which is returned whatever its platform.
 */
export const searchApps = async (
  context: AppContext,
  { text, platform, country }: SearchRequest,
  signal?: AbortSignal,
): Promise<AppListing[]> => {
  const options: RequestOptions = { priority: "interactive", signal };
  const query = parseSearchQuery(text);

  const searchByName = async () => {
    const listings = await context.appStore.searchByTerm(text, platform, country, options);
    saveListings(context, listings);
    return listings.filter((listing) => listing.platforms.includes(platform));
  };

  const lookUpBundleId = async (candidateCountry: CountryCode) => {
    const listings = await context.appStore.lookUpByBundleId(text, candidateCountry, options);
    saveListings(context, listings);
    return listings[0] ?? null;
  };

  if (query.kind === "term") return searchByName();

  if (query.kind === "bundleId") {
    // Names such as "Booking.com" have the syntax of a bundle id, and are likelier when there is only one dot.
    const listing =
      text.split(".").length > 2
        ? await lookUpWithFallback(context, country, lookUpBundleId)
        : await lookUpBundleId(country);
    return listing ? [listing] : searchByName();
  }

  const listing = await findListing(context, query.appId, query.country ?? country, options);
  return listing ? [listing] : [];
};
