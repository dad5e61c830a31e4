import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { ListCell } from "../../Components/List";
import { PageList } from "../../Components/PageList";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useFailedBadges } from "../../Hooks/useRankBadges";
import { useTrackedApps } from "../../Hooks/useTrackedApps";
import { MAC_FEED_NOTICE } from "../../Model/Chart";
import { joinCountryNames, type CountryCode } from "../../Model/Country";
import { hasDownloadChart, type StoreApp } from "../../Model/StoreApp";
import { CARD_PADDING, GAP } from "../../Theme/Layout";
import { SearchResultRow, type ResultActions } from "./SearchResultRow";

/** FlashList's default `minimumViewTime` would delay every badge by 250 ms. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

type PartialResultBannerProps = { failedCountries: CountryCode[]; onRetrySearch(): void };

type SearchResultListProps = ResultActions & PartialResultBannerProps & { apps: StoreApp[] };

export const SearchResultList = ({ apps, failedCountries, onRetrySearch, ...rowProps }: SearchResultListProps) => {
  const trackedAppIds = useTrackedApps().map((app) => app.id);
  const isOnline = useIsOnline();
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const hasPaidMacApp = apps.some((app) => app.platforms.includes("mac") && !hasDownloadChart(app, "mac"));
  return (
    <PageList
      data={apps}
      keyExtractor={(app) => app.id}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) => setVisibleIndexes(viewableItems.map(({ index }) => index))}
      ListHeaderComponent={
        isOnline ? <PartialResultBanner failedCountries={failedCountries} onRetrySearch={onRetrySearch} /> : null
      }
      ListFooterComponent={
        hasPaidMacApp ? (
          <AppText variant="caption" color="secondaryText" style={styles.footnote}>
            n/a: {MAC_FEED_NOTICE}
          </AppText>
        ) : null
      }
      renderItem={({ item: app, index }) => (
        <ListCell isFirst={index === 0} isLast={index === apps.length - 1}>
          <SearchResultRow
            app={app}
            isTracked={trackedAppIds.includes(app.id)}
            isVisible={visibleIndexes.includes(index)}
            {...rowProps}
          />
        </ListCell>
      )}
    />
  );
};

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
            ? `Results from ${joinCountryNames(failedCountries)} didn't load.`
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
