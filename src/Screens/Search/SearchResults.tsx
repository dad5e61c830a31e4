import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { EmptyState, ErrorState } from "../../Components/EmptyState";
import { ListCell } from "../../Components/List";
import { PageScrollView } from "../../Components/Page";
import { PageList } from "../../Components/PageList";
import { SkeletonRows } from "../../Components/Skeleton";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useFailedBadges } from "../../Hooks/useRankBadges";
import { useSearch } from "../../Hooks/useSearch";
import { useTrackedApps } from "../../Hooks/useTrackedApps";
import { MAC_FEED_NOTICE } from "../../Model/Chart";
import { getCountryName, type CountryCode } from "../../Model/Country";
import { isAppStoreError, UserError } from "../../Model/Errors";
import { PLATFORM_NAMES, type StorePlatform } from "../../Model/Platform";
import { CARD_PADDING, GAP } from "../../Theme/Layout";
import { PauseBanner } from "../Shared/PauseBanner";
import { RESULT_ICON_SIZE, RESULT_ROW_HEIGHT, SearchResultRow, type ResultActions } from "./SearchResultRow";

type SearchResultsProps = ResultActions & {
  query: string;
  platform: StorePlatform;
  /** Offered when a search of one country finds nothing. */
  onSearchGlobally?(): void;
};

const listCountryNames = (countries: readonly CountryCode[]): string => countries.map(getCountryName).join(", ");

export const SearchResults = ({ query, platform, onSearchGlobally, ...rowProps }: SearchResultsProps) => {
  const { countries } = rowProps.badgeScope;
  const { listings, isLoading, error, failedCountries, retry } = useSearch(query, platform, countries);
  const trackedAppIds = useTrackedApps().map((app) => app.id);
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
          title={isAppStoreError(error, "refused") ? "Too many searches for now" : "Search didn't work"}
          error={error}
          onRetry={retry}
        />
      );
    }
    return (
      <EmptyState
        icon="magnify-close"
        title="No apps found"
        message={`No ${PLATFORM_NAMES[platform]} app matches in ${listCountryNames(countries)}. Check the spelling or try another platform.`}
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

  const hasPaidMacApp = listings.some((app) => app.platforms.includes("mac") && app.price !== null && app.price > 0);
  return (
    <PageList
      // A new search remounts the list, which resets its scroll offset.
      key={`${query}|${platform}|${countries.join()}`}
      data={listings}
      keyExtractor={(app) => app.id}
      ListHeaderComponent={
        isOnline ? <PartialResultBanner failedCountries={failedCountries} onRetrySearch={retry} /> : null
      }
      ListFooterComponent={
        hasPaidMacApp ? (
          <AppText variant="caption" color="secondaryText" style={styles.footnote}>
            n/a: {MAC_FEED_NOTICE}
          </AppText>
        ) : null
      }
      renderItem={({ item: app, index }) => (
        <ListCell isFirst={index === 0} isLast={index === listings.length - 1}>
          <SearchResultRow app={app} isTracked={trackedAppIds.includes(app.id)} {...rowProps} />
        </ListCell>
      )}
    />
  );
};

type PartialResultBannerProps = { failedCountries: CountryCode[]; onRetrySearch(): void };

const PartialResultBanner = ({ failedCountries, onRetrySearch }: PartialResultBannerProps) => {
  const failedBadges = useFailedBadges();
  if (failedCountries.length === 0 && !failedBadges.hasFailures) return null;

  const retryAll = () => {
    onRetrySearch();
    failedBadges.retry();
  };

  return (
    <View style={styles.banner}>
      <Banner
        message={
          failedCountries.length > 0
            ? `Results from ${listCountryNames(failedCountries)} didn't load.`
            : "Some ranks didn't load."
        }
        action={{ label: "Retry", onPress: retryAll }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { paddingBottom: GAP },
  footnote: { paddingHorizontal: CARD_PADDING, paddingTop: 8 },
});
