import range from "lodash/range";
import { StyleSheet, View } from "react-native";
import { Banner, OfflineBanner } from "../../Components/Banner";
import { Card } from "../../Components/Card";
import { EmptyState, ErrorState } from "../../Components/EmptyState";
import { PageScrollView } from "../../Components/Page";
import { Skeleton } from "../../Components/Skeleton";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useNow } from "../../Hooks/useNow";
import { getCountryName, type CountryCode } from "../../Model/Country";
import { describeError } from "../../Model/Errors";
import { formatTimestamp } from "../../Model/Time";
import { GAP } from "../../Theme/Layout";
import { PauseBanner } from "../Shared/PauseBanner";
import { KeywordSkeleton } from "./KeywordRow";

type LookupFailure = { error: Error | null; onRetry(): void };

/** Renders nothing while the listing is current. */
export const StaleListingBanner = ({ fetchedAt, error, onRetry }: LookupFailure & { fetchedAt: number }) => {
  const now = useNow();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineBanner lastUpdatedAt={fetchedAt} now={now} />;
  if (!error) return null;
  return (
    <Banner
      message={`${describeError(error)} Last updated ${formatTimestamp(fetchedAt, now)}.`}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
};

type MissingListingProps = LookupFailure & { country: CountryCode; isUnsold: boolean };

export const MissingListing = (props: MissingListingProps) => (
  <PageScrollView>
    <MissingListingContent {...props} />
  </PageScrollView>
);

const MissingListingContent = ({ country, isUnsold, error, onRetry }: MissingListingProps) => {
  const isOnline = useIsOnline();
  if (isUnsold) {
    return (
      <EmptyState
        icon="earth-off"
        title={`Not sold in ${getCountryName(country)}`}
        message="Choose another country above to see this app's keywords."
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You're offline."
        message={`The ${getCountryName(country)} listing isn't saved on this phone. It will load when you're back online.`}
      />
    );
  }
  if (error) return <ErrorState title="This listing didn't load." error={error} onRetry={onRetry} />;
  return <ListingSkeleton />;
};

const ListingSkeleton = () => (
  <>
    <PauseBanner />
    <Card>
      <View style={styles.row}>
        <Skeleton width={48} height={48} radius={11} />
        <Skeleton width="55%" height={16} />
      </View>
      <Skeleton width="40%" height={14} />
      <Skeleton width="100%" height={48} radius={12} />
      <Skeleton width="80%" height={12} />
    </Card>
    <View style={styles.row}>
      {range(4).map((index) => (
        <Skeleton key={index} width={`${14 + 5 * index}%`} height={36} />
      ))}
    </View>
    <KeywordSkeleton />
  </>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
});
