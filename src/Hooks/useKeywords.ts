import { queryOptions, useQueries, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { selectListing, type StoredListing } from "../Database/Listings";
import type { CountryCode } from "../Model/Country";
import { extractKeywords } from "../Model/Keywords/extractKeywords";
import { formatKeywordList, type KeywordMatch } from "../Model/Keywords/Keyword";
import type { CompetitorKeywords } from "../Model/Keywords/KeywordGap";
import type { AppListing } from "../Model/StoreApp";
import type { AppContext } from "../Services/AppContext";
import { getListing } from "../Services/Search/Listings";
import { useAppContext } from "./useAppContext";
import { useCompetitors } from "./useCompetitors";
import { useServiceMutation } from "./useServiceMutation";
import { useSubtitles } from "./useSubtitles";

/** Unlike `useListing`, this never substitutes another storefront, whose text would be in another language. */
const createListingQuery = (context: AppContext, appId: string, country: CountryCode) => {
  const readStoredListing = () => {
    const stored = selectListing(context.database, appId, country);
    return stored?.listing.country === country ? stored : undefined;
  };
  return queryOptions({
    queryKey: ["storefrontListing", appId, country],
    queryFn: async ({ signal }): Promise<StoredListing | null> => {
      const listing = await getListing(context, appId, country, { priority: "interactive", signal });
      return listing && (readStoredListing() ?? null);
    },
    initialData: readStoredListing,
    gcTime: 0,
  });
};

const extractListingKeywords = ({ name, description }: AppListing, subtitle: string) =>
  extractKeywords({ title: name, subtitle, description });

/**
 * `stored` is undefined until there is a listing, and null when the app is not sold in `country`.
 * A stored listing shows at once and stays when the lookup fails.
 */
export const useKeywords = (appId: string, country: CountryCode) => {
  const { data: stored, error, isFetching, refetch } = useQuery(createListingQuery(useAppContext(), appId, country));
  const [subtitle = ""] = useSubtitles([appId], country);
  return {
    stored,
    subtitle,
    keywords: stored ? extractListingKeywords(stored.listing, subtitle) : [],
    error: isFetching ? null : error,
    retry: () => void refetch(),
  };
};

// A stable function, so that `useQueries` keeps the identity of the result while no query changes.
const combineListingQueries = (queries: UseQueryResult<StoredListing | null>[]) => ({
  listings: queries.map(({ data }) => data?.listing),
  isLoading: queries.some(({ data, isFetching }) => data === undefined && isFetching),
  failedCount: queries.filter(({ data, isFetching }) => data === undefined && !isFetching).length,
  unsoldCount: queries.filter(({ data }) => data === null).length,
  retry: () => queries.filter(({ isError }) => isError).forEach(({ refetch }) => void refetch()),
});

/** `competitors` holds the ones that have a listing in `country`; the counts explain the rest of `totalCount`. */
export const useCompetitorKeywords = (ownerAppId: string, country: CountryCode) => {
  const context = useAppContext();
  const appIds = useCompetitors(ownerAppId).map(({ id }) => id);
  const subtitles = useSubtitles(appIds, country);
  const { listings, ...status } = useQueries({
    queries: appIds.map((appId) => createListingQuery(context, appId, country)),
    combine: combineListingQueries,
  });
  const competitors: CompetitorKeywords[] = listings.flatMap((listing, index) =>
    listing ? { app: listing, keywords: extractListingKeywords(listing, subtitles[index] ?? "") } : [],
  );
  return { ...status, competitors, totalCount: appIds.length };
};

export type CompetitorKeywordsResult = ReturnType<typeof useCompetitorKeywords>;

export const useCopyKeywords = () =>
  useServiceMutation(({ clipboard }, matches: readonly KeywordMatch[]) => clipboard.setText(formatKeywordList(matches)))
    .mutate;
