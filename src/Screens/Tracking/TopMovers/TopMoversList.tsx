import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../Components/Banner";
import { PageScrollView } from "../../../Components/Page";
import { PullToRefresh } from "../../../Components/PullToRefresh";
import { useNow } from "../../../Hooks/useNow";
import { useManualRefresh } from "../../../Hooks/useRefresh";
import { useTopMovers } from "../../../Hooks/useTopMovers";
import { formatCount, formatNumber } from "../../../Model/Format";
import type { StorePlatform } from "../../../Model/Platform";
import { MOVE_DIRECTIONS, type Mover, type TopMovers } from "../../../Model/TopMovers";
import type { TabProps } from "../../../Navigation/Routes";
import { GAP } from "../../../Theme/Layout";
import { RefreshBanner } from "../../Shared/RefreshBanner";
import { MoverSection } from "./MoverSection";
import { TopMoversPlaceholder } from "./TopMoversPlaceholder";

const describeCoverage = ({ chartCount, comparedChartCount }: TopMovers): string =>
  `Waiting for a change in ${formatNumber(chartCount - comparedChartCount)} of ${formatCount(chartCount, "chart")}.`;

/** `platform` is the Tracking tab's filter; null is all platforms. */
export const TopMoversList = ({ platform }: { platform: StorePlatform | null }) => {
  const navigation = useNavigation<TabProps<"Tracking">["navigation"]>();
  const movers = useTopMovers(platform);
  const { startRefresh, isRefreshing } = useManualRefresh();
  const now = useNow();
  const { chartCount, comparedChartCount } = movers;

  const openApp = ({ appId, chartId: { country, platform, list } }: Mover) =>
    navigation.navigate("AppDetail", { appId, country, platform, list });

  return (
    <PageScrollView refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={startRefresh} />}>
      <View style={styles.content}>
        {chartCount > 0 && <RefreshBanner lastUpdatedAt={movers.lastFetchedAt} />}
        {comparedChartCount === 0 ? (
          <TopMoversPlaceholder
            movers={movers}
            platform={platform}
            now={now}
            onSearch={() => navigation.navigate("Search")}
          />
        ) : (
          <View style={styles.sections}>
            {comparedChartCount < chartCount && <Banner tone="info" message={describeCoverage(movers)} />}
            {MOVE_DIRECTIONS.map((direction) => (
              <MoverSection
                key={direction}
                direction={direction}
                movers={movers[direction]}
                now={now}
                onPressMover={openApp}
              />
            ))}
          </View>
        )}
      </View>
    </PageScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP },
  sections: { gap: GAP },
});
