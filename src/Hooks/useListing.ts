import { useQuery } from "@tanstack/react-query";
import { selectListing } from "../Database/Listings";
import type { CountryCode } from "../Model/Country";
import { HOUR_MS } from "../Model/Time";
import { findListing } from "../Services/Search/Listings";
import { useAppContext } from "./useAppContext";

const LISTING_STALE_TIME_MS = HOUR_MS;

/**
 * An app's listing in `country` or a default country; `data` is null when none of them sells it.
 * A stored listing shows at once and stays when the lookup fails.
 */
export const useListing = (appId: string, country: CountryCode) => {
  const context = useAppContext();
  return useQuery({
    queryKey: ["listing", appId, country],
    queryFn: ({ signal }) => findListing(context, appId, country, { priority: "interactive", signal }),
    initialData: () => selectListing(context.database, appId, country)?.listing,
    initialDataUpdatedAt: 0,
    staleTime: LISTING_STALE_TIME_MS,
  });
};
