import { StyleSheet, View } from "react-native";
import { Banner, OfflineBanner } from "../../Components/Banner";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useRefreshProblem } from "../../Hooks/useRefresh";
import { GAP } from "../../Theme/Layout";

type RefreshBannerProps = { lastUpdatedAt: number | null; now: number; onRetry(): void };

/** Says why the ranks below may be out of date, or renders nothing. */
export const RefreshBanner = ({ lastUpdatedAt, now, onRetry }: RefreshBannerProps) => {
  const isOnline = useIsOnline();
  const problem = useRefreshProblem();
  if (isOnline && problem === null) return null;
  return (
    <View style={styles.container}>
      {isOnline && problem !== null ? (
        <Banner message={problem} action={{ label: "Retry", onPress: onRetry }} />
      ) : (
        <OfflineBanner lastUpdatedAt={lastUpdatedAt} now={now} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingBottom: GAP },
});
