import { useRef, useState } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Card } from "../../Components/Card";
import { CountriesSheet } from "../../Components/CountriesSheet";
import { EmptyState } from "../../Components/EmptyState";
import { ModalScreen } from "../../Components/ModalScreen";
import { PageScrollView } from "../../Components/Page";
import { PullToRefresh } from "../../Components/PullToRefresh";
import { useRankHistory, useSelectedTime, useSeriesStates } from "../../Hooks/useHistory";
import { useManualRefresh } from "../../Hooks/useRefresh";
import { useUpdateTrackedApp } from "../../Hooks/useTrackedApps";
import { MAC_FEED_NOTICE, type ChartId } from "../../Model/Chart";
import { findSeries, listHistoryChartIds, resolveChartId } from "../../Model/History/ChartChoice";
import { DEFAULT_RANGE_DAY_COUNT } from "../../Model/History/HistoryRange";
import type { TrackedApp } from "../../Model/TrackedApp";
import type { ModalProps } from "../../Navigation/Routes";
import { RefreshBanner } from "../Shared/RefreshBanner";
import { AlertSettings } from "./AlertSettings";
import { ChartMoveBanner } from "./ChartMoveBanner";
import { ChartSettings } from "./ChartSettings";
import { CompetitorSection } from "./CompetitorSection";
import { CountryRanks } from "./CountryRanks";
import { DetailHeader } from "./DetailHeader";
import { DetailMenu } from "./DetailMenu";
import { HistoryCard } from "./HistoryCard";
import { MissedAlertsBanner } from "./MissedAlertsBanner";
import { RecentAlerts } from "./RecentAlerts";
import { ShareButton } from "./ShareButton";

type TrackedDetailProps = {
  app: TrackedApp;
  requestedChartId?: ChartId;
  navigation: ModalProps<"TrackedDetail">["navigation"];
  onDelete(): void;
};

export const TrackedDetail = ({ app, requestedChartId, navigation, onDelete }: TrackedDetailProps) => {
  const states = useSeriesStates(app.id);
  const chartId = resolveChartId(app, states, requestedChartId);
  const series = chartId && findSeries(states, chartId);

  const [dayCount, setDayCount] = useState(DEFAULT_RANGE_DAY_COUNT);
  const [selectedAt, setSelectedAt] = useSelectedTime(chartId, dayCount);
  const [isEditingCountries, setIsEditingCountries] = useState(false);
  const history = useRankHistory(app.id, chartId, dayCount);
  const updateApp = useUpdateTrackedApp(app.id);
  const { startRefresh, isRefreshing } = useManualRefresh();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  const showChart = (nextChartId: ChartId) => navigation.setParams({ chartId: nextChartId });
  const showAlertChart = (alertChartId: ChartId) => {
    showChart(alertChartId);
    scrollViewRef.current?.scrollTo({ y: 0 });
  };
  const editCountries = () => setIsEditingCountries(true);

  return (
    <ModalScreen
      onClose={navigation.goBack}
      hero={<DetailHeader app={app} chartId={chartId} series={series} />}
      actions={
        <>
          <ShareButton app={app} series={series} history={history} selectedAt={selectedAt} navigation={navigation} />
          <DetailMenu app={app} chartId={chartId} navigation={navigation} onDelete={onDelete} />
        </>
      }
    >
      <PageScrollView
        ref={scrollViewRef}
        hasTopPadding
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={startRefresh} />}
      >
        <RefreshBanner lastUpdatedAt={series?.refreshedAt ?? null} />
        <MissedAlertsBanner appId={app.id} />
        {chartId ? (
          <>
            <CountryRanks app={app} states={states} chartId={chartId} onSelect={showChart} onEdit={editCountries} />
            <HistoryCard
              appId={app.id}
              chartIds={listHistoryChartIds(app, states)}
              chartId={chartId}
              series={series}
              history={history}
              dayCount={dayCount}
              selectedAt={selectedAt}
              onChangeChart={showChart}
              onChangeRange={setDayCount}
              onSelect={setSelectedAt}
              onRefresh={startRefresh}
            />
            <ChartMoveBanner
              app={app}
              states={states}
              chartId={chartId}
              rangeStart={history.rangeStart}
              onShowChart={showChart}
            />
            <CompetitorSection
              lines={history.lines}
              onCompare={() => navigation.navigate("Compare", { appId: app.id, chartId, dayCount })}
              onEdit={() => navigation.navigate("CompetitorPicker", { appId: app.id, chartId })}
            />
            <AlertSettings app={app} onChange={updateApp} />
            <RecentAlerts appId={app.id} onShowChart={showAlertChart} />
          </>
        ) : (
          <Card>
            <EmptyState icon="laptop-off" title="No chart to follow" message={MAC_FEED_NOTICE} />
          </Card>
        )}
        <ChartSettings app={app} onChange={updateApp} onEditCountries={editCountries} />
      </PageScrollView>
      <CountriesSheet
        title="Countries"
        isVisible={isEditingCountries}
        countries={app.countries}
        onSave={(countries) => updateApp({ countries })}
        onClose={() => setIsEditingCountries(false)}
      />
    </ModalScreen>
  );
};
