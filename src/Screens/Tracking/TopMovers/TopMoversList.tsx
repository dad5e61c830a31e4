import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../../Components/Banner";
import { PageScrollView } from "../../../Components/Page";
import { PullToRefresh } from "../../../Components/PullToRefresh";
import { useManualRefresh } from "../../../Hooks/useRefresh";
import { useTopMovers } from "../../../Hooks/useTopMovers";
import { formatCount, formatNumber } from "../../../Model/Format";
import type { StorePlatform } from "../../../Model/Platform";
import { MOVE_DIRECTIONS, type Mover } from "../../../Model/TopMovers";
import type { TabProps } from "../../../Navigation/Routes";
import { MoverSection } from "./MoverSection";
import { TopMoversPlaceholder } from "./TopMoversPlaceholder";

/** `platform` is the Tracking tab's filter; null is all platforms. */
export const TopMoversList = ({ platform }: { platform: StorePlatform | null }) => {
  const navigation = useNavigation<TabProps<"Tracking">["navigation"]>();
  const movers = useTopMovers(platform);
  const { startRefresh, isRefreshing } = useManualRefresh();
  const { chartCount, comparedChartCount } = movers;

  const openApp = ({ appId, chartId }: Mover) =>
    navigation.navigate("AppDetail", { appId, country: chartId.country, platform: chartId.platform });

  return (
    <PageScrollView refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={startRefresh} />}>
      {comparedChartCount === 0 ? (
        <TopMoversPlaceholder movers={movers} platform={platform} onSearch={() => navigation.navigate("Search")} />
      ) : (
        <>
          {comparedChartCount < chartCount && (
            <Banner
              tone="info"
              message={`Comparing ${formatNumber(comparedChartCount)} of ${formatCount(chartCount, "chart")}. The rest need a second list.`}
            />
          )}
          {MOVE_DIRECTIONS.map((direction) => (
            <MoverSection key={direction} direction={direction} movers={movers[direction]} onPressMover={openApp} />
          ))}
        </>
      )}
    </PageScrollView>
  );
};
