import { useQuery } from "@tanstack/react-query";
import { selectListing } from "../Database/Listings";
import type { CountryCode } from "../Model/Country";
import { findListing } from "../Services/Search/Listings";
import { useAppContext } from "./useAppContext";

/**
 * An app's listing in `country` or a default country; `data` is null when none of them sells it.
 * A stored listing shows at once and stays when the lookup fails. `findListing` decides what is fresh.
 */
export const useListing = (appId: string, country: CountryCode) => {
  const context = useAppContext();
  return useQuery({
    queryKey: ["listing", appId, country],
    queryFn: ({ signal }) => findListing(context, appId, country, { priority: "interactive", signal }),
    initialData: () => selectListing(context.database, appId, country)?.listing,
  });
};
