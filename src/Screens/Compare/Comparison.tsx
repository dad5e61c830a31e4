import { useState } from "react";
import { Card } from "../../Components/Card";
import { LegendRow } from "../../Components/Chart/LegendRow";
import { MissingHistory } from "../../Components/Chart/MissingHistory";
import { RangeControl } from "../../Components/Chart/RangeControl";
import { RankChart } from "../../Components/Chart/RankChart";
import { RankSelectionBox } from "../../Components/Chart/RankSelectionBox";
import { IconButton } from "../../Components/IconButton";
import { ListRow, ListSection } from "../../Components/List";
import { ModalScreen } from "../../Components/ModalScreen";
import { PageScrollView } from "../../Components/Page";
import { PullToRefresh } from "../../Components/PullToRefresh";
import { useRankHistory, useSelectedTime, useSeriesStates } from "../../Hooks/useHistory";
import { useIsLoadingRanks, useManualRefresh } from "../../Hooks/useRefresh";
import type { ChartId } from "../../Model/Chart";
import { findSeries } from "../../Model/History/ChartChoice";
import type { RangeDayCount } from "../../Model/History/HistoryRange";
import { MAX_COMPETITORS, type TrackedApp } from "../../Model/TrackedApp";
import type { ModalProps } from "../../Navigation/Routes";
import { CompareControls } from "./CompareControls";

type ComparisonProps = {
  app: TrackedApp;
  chartId: ChartId;
  dayCount: RangeDayCount;
  navigation: ModalProps<"Compare">["navigation"];
};

export const Comparison = ({ app, chartId, dayCount, navigation }: ComparisonProps) => {
  const { lines, changes, now } = useRankHistory(app.id, chartId, dayCount);
  const states = useSeriesStates(app.id);
  const isLoading = useIsLoadingRanks(app.id);
  const { startRefresh, isRefreshing } = useManualRefresh();
  const [selectedAt, setSelectedAt] = useSelectedTime(chartId, dayCount);
  const [pressedAppId, setPressedAppId] = useState<string | null>(null);

  const highlightedLine = lines.find((line) => line.app.id === pressedAppId);
  const highlightedAppId = highlightedLine?.app.id ?? null;
  const boxLine = highlightedLine ?? lines[0];
  const editCompetitors = () => navigation.navigate("CompetitorPicker", { appId: app.id, chartId });

  return (
    <ModalScreen
      title="Compare"
      onClose={navigation.goBack}
      actions={<IconButton icon="pencil-outline" label="Edit competitors" onPress={editCompetitors} />}
    >
      <CompareControls
        app={app}
        states={states}
        chartId={chartId}
        onChange={(nextChartId) => navigation.setParams({ chartId: nextChartId })}
      />
      <PageScrollView refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={startRefresh} />}>
        <Card>
          <RangeControl
            value={dayCount}
            onChange={(nextDayCount) => navigation.setParams({ dayCount: nextDayCount })}
          />
          {boxLine && lines.some(({ snapshots }) => snapshots.length > 0) ? (
            <>
              <RankSelectionBox isComparing line={boxLine} changes={changes} selectedAt={selectedAt} />
              <RankChart
                lines={lines}
                changes={changes}
                now={now}
                selectedAt={selectedAt}
                highlightedAppId={highlightedAppId}
                onSelect={setSelectedAt}
              />
            </>
          ) : (
            <MissingHistory
              isLoading={isLoading}
              hasOlderHistory={findSeries(states, chartId) !== null}
              dayCount={dayCount}
              onRefresh={startRefresh}
            />
          )}
        </Card>
        <ListSection footer="Arrows show the change since each line starts. Tap an app to highlight its line.">
          {lines.map((line) => (
            <LegendRow
              key={line.app.id}
              line={line}
              selectedAt={selectedAt}
              isDimmed={highlightedLine !== undefined && line !== highlightedLine}
              onPress={() => setPressedAppId(line === highlightedLine ? null : line.app.id)}
            />
          ))}
          {lines.length <= MAX_COMPETITORS && (
            <ListRow icon="plus-circle-outline" title="Add a competitor" hasChevron onPress={editCompetitors} />
          )}
        </ListSection>
      </PageScrollView>
    </ModalScreen>
  );
};
