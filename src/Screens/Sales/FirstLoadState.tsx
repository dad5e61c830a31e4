import { StyleSheet, View } from "react-native";
import { Card } from "../../Components/Card";
import { EmptyState, ErrorState } from "../../Components/EmptyState";
import { Skeleton, SkeletonRows } from "../../Components/Skeleton";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useSalesSync } from "../../Hooks/useSales";
import { describeError } from "../../Model/Errors";
import { isCredentialError } from "../../Model/Sales/SalesError";
import { GAP } from "../../Theme/Layout";
import { SyncProgressCard } from "./SyncProgressCard";

const TotalSkeleton = () => (
  <Card style={styles.total}>
    <Skeleton width={76} height={12} />
    <Skeleton width={104} height={26} radius={8} />
  </Card>
);

const FiguresSkeleton = () => (
  <>
    <View style={styles.row}>
      <TotalSkeleton />
      <TotalSkeleton />
    </View>
    <View style={styles.row}>
      <TotalSkeleton />
    </View>
    <Card>
      <Skeleton width="100%" height={40} />
      <Skeleton width="100%" height={190} radius={10} />
    </Card>
    <SkeletonRows rowCount={3} iconSize={36} />
  </>
);

/** The tab while no report has loaded. */
export const FirstLoadState = ({ onReconnect }: { onReconnect(): void }) => {
  const { isRunning, hasAttempted, progress, error, refresh, stop } = useSalesSync();
  const isOnline = useIsOnline();
  const retry = () => void refresh();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You're offline."
        message="Your sales will load when you're back online."
      />
    );
  }
  if (isRunning || !hasAttempted) {
    return (
      <>
        {progress && <SyncProgressCard progress={progress} onStop={stop} />}
        <FiguresSkeleton />
      </>
    );
  }
  if (isCredentialError(error)) {
    return (
      <EmptyState
        icon="key-alert-outline"
        title="Your sales couldn't be loaded."
        message={describeError(error)}
        action={{ label: "Reconnect", onPress: onReconnect }}
      />
    );
  }
  if (error !== null) return <ErrorState title="Your sales couldn't be loaded." error={error} onRetry={retry} />;
  return (
    <EmptyState
      icon="clock-outline"
      title="No reports yet"
      message="Apple publishes each day's report by about 08:00 Pacific Time the next morning."
      action={{ label: "Load reports", icon: "refresh", onPress: retry }}
    />
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
  total: { flex: 1, height: 86, justifyContent: "center" },
});
