import { EmptyState, ErrorState } from "../../Components/EmptyState";
import { PageScrollView } from "../../Components/Page";
import { SkeletonRows } from "../../Components/Skeleton";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useSearch } from "../../Hooks/useSearch";
import { joinCountryNames } from "../../Model/Country";
import { isAppStoreError, UserError } from "../../Model/Errors";
import { PLATFORM_NAMES, type StorePlatform } from "../../Model/Platform";
import { parseSearchQuery } from "../../Model/SearchQuery";
import { PauseBanner } from "../Shared/PauseBanner";
import { SearchResultList } from "./SearchResultList";
import { RESULT_ICON_SIZE, RESULT_ROW_HEIGHT, type ResultActions } from "./SearchResultRow";

type SearchResultsProps = ResultActions & {
  query: string;
  platform: StorePlatform;
  /** Offered when a search of one country finds nothing. */
  onSearchGlobally?(): void;
};

export const SearchResults = ({ query, platform, onSearchGlobally, ...rowProps }: SearchResultsProps) => {
  const { countries } = rowProps.badgeScope;
  const { listings, isLoading, error, failedCountries, retry } = useSearch(query, platform, countries);
  const isOnline = useIsOnline();

  const renderPlaceholder = () => {
    if (!isOnline)
      return (
        <EmptyState
          icon="cloud-off-outline"
          title="You're offline."
          message="This search will run when you reconnect."
        />
      );
    if (isLoading) return <SkeletonRows rowCount={6} iconSize={RESULT_ICON_SIZE} rowHeight={RESULT_ROW_HEIGHT} />;
    if (error instanceof UserError) return <EmptyState icon="link-variant-off" title={error.message} />;
    if (error) {
      return (
        <ErrorState
          title={isAppStoreError(error, "refused") ? "Too many searches for now" : "Search didn't work."}
          error={error}
          onRetry={retry}
        />
      );
    }
    if (parseSearchQuery(query).kind === "id") {
      return (
        <EmptyState
          icon="store-search-outline"
          title="No app with this ID"
          message="It isn't listed in this country or in your default countries. A new app can take a day to appear."
          action={{ label: "Check again", icon: "refresh", onPress: retry }}
        />
      );
    }
    return (
      <EmptyState
        icon="magnify-close"
        title="No apps found"
        message={`No ${PLATFORM_NAMES[platform]} app matches in ${joinCountryNames(countries)}. Check the spelling or try another platform.`}
        action={onSearchGlobally && { label: "Search globally", icon: "earth", onPress: onSearchGlobally }}
      />
    );
  };

  if (listings.length === 0) {
    return (
      <PageScrollView>
        {isLoading && <PauseBanner />}
        {renderPlaceholder()}
      </PageScrollView>
    );
  }

  return (
    <SearchResultList
      // A new search remounts the list, which resets its scroll offset.
      key={`${query}|${platform}|${countries.join()}`}
      apps={listings}
      failedCountries={failedCountries}
      onRetrySearch={retry}
      {...rowProps}
    />
  );
};
