import { View, type StyleProp, type ViewStyle } from "react-native";
import { Banner, OfflineBanner } from "../../Components/Banner";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useNow } from "../../Hooks/useNow";
import { useManualRefresh, useRefreshProblem } from "../../Hooks/useRefresh";

type RefreshBannerProps = { lastUpdatedAt: number | null; style?: StyleProp<ViewStyle> };

/** Says why the tracked ranks may be out of date, or renders nothing. */
export const RefreshBanner = ({ lastUpdatedAt, style }: RefreshBannerProps) => {
  const isOnline = useIsOnline();
  const problem = useRefreshProblem();
  const { startRefresh } = useManualRefresh();
  const now = useNow();
  if (isOnline && problem === null) return null;
  return (
    <View style={style}>
      {isOnline && problem !== null ? (
        <Banner message={problem} action={{ label: "Retry", onPress: startRefresh }} />
      ) : (
        <OfflineBanner lastUpdatedAt={lastUpdatedAt} now={now} />
      )}
    </View>
  );
};
