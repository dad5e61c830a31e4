import { useIsFocused } from "@react-navigation/native";
import { Banner, OfflineBanner } from "../../Components/Banner";
import { PageControls, PageScrollView } from "../../Components/Page";
import { PullToRefresh } from "../../Components/PullToRefresh";
import { TabScreen } from "../../Components/TabScreen";
import { useChartSelection } from "../../Hooks/useChartSelection";
import { useDailyChart } from "../../Hooks/useDailyChart";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useNow } from "../../Hooks/useNow";
import { getChartKey, isChartPublished } from "../../Model/Chart";
import { describeError } from "../../Model/Errors";
import type { TabProps } from "../../Navigation/Routes";
import { PauseBanner } from "../Shared/PauseBanner";
import { ChartPickers } from "./ChartPickers";
import { ChartPlaceholder, UnpublishedChartNotice } from "./ChartPlaceholder";
import { DailyList } from "./DailyList";

export const ChartsScreen = ({ navigation }: TabProps<"Charts">) => {
  const { chartId, updateChartId } = useChartSelection();
  const { chart, error, isFetching, isRefreshing, startRefresh } = useDailyChart(chartId, useIsFocused());
  const isOnline = useIsOnline();
  const now = useNow();

  const { country, platform, list } = chartId;
  const openApp = (appId: string) => navigation.navigate("AppDetail", { appId, country, platform, list });

  const refreshControl = <PullToRefresh refreshing={isRefreshing} onRefresh={startRefresh} />;

  return (
    <TabScreen title="Charts">
      <PageControls>
        {!isOnline && <OfflineBanner lastUpdatedAt={chart?.fetchedAt ?? null} now={now} />}
        <ChartPickers chartId={chartId} onChange={updateChartId} />
        {isOnline && isFetching && <PauseBanner />}
        {chart && error && <Banner message={describeError(error)} action={{ label: "Retry", onPress: startRefresh }} />}
      </PageControls>
      {!isChartPublished(chartId) ? (
        <UnpublishedChartNotice onShowFreeList={() => updateChartId({ list: "free" })} />
      ) : chart && chart.rows.length > 0 ? (
        // The key resets the scroll position for each chart.
        <DailyList
          key={getChartKey(chartId)}
          chart={chart}
          isUpdating={isFetching}
          refreshControl={refreshControl}
          onPressApp={openApp}
        />
      ) : (
        <PageScrollView refreshControl={refreshControl}>
          <ChartPlaceholder isEmpty={chart !== null} error={error} onRetry={startRefresh} />
        </PageScrollView>
      )}
    </TabScreen>
  );
};
