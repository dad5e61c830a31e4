import { useState } from "react";
import { PageScrollView } from "../../Components/Page";
import { PullToRefresh } from "../../Components/PullToRefresh";
import { TabScreen } from "../../Components/TabScreen";
import { useAutoSalesSync, useSalesSync, type SalesOverview } from "../../Hooks/useSales";
import { joinCaption } from "../../Model/Format";
import { formatReportDay } from "../../Model/Sales/ReportDay";
import { FirstLoadState } from "./FirstLoadState";
import { SalesFigures } from "./SalesFigures";
import { SalesMenu } from "./SalesMenu";
import { SalesNotices } from "./SalesNotices";

type ConnectedViewProps = { overview: SalesOverview; isFocused: boolean; onReconnect(): void };

export const ConnectedView = ({ overview, isFocused, onReconnect }: ConnectedViewProps) => {
  const { connectedAt, syncedAt, dashboard } = overview;
  const { isRunning, refresh } = useSalesSync();
  const [isPulled, setIsPulled] = useState(false);
  useAutoSalesSync(connectedAt, isFocused);

  const refreshByPull = () => {
    setIsPulled(true);
    void refresh().then(() => setIsPulled(false));
  };

  const period = dashboard
    ? `${formatReportDay(dashboard.firstDay)} – ${formatReportDay(dashboard.lastDay)}`
    : "Last 30 days";

  return (
    <TabScreen
      title="Sales"
      subtitle={joinCaption(period, "Pacific Time", isRunning && dashboard && "Updating…")}
      actions={<SalesMenu syncedAt={syncedAt} onRefresh={() => void refresh()} onReconnect={onReconnect} />}
    >
      <PageScrollView refreshControl={<PullToRefresh refreshing={isPulled} onRefresh={refreshByPull} />}>
        {dashboard ? (
          <>
            <SalesNotices dashboard={dashboard} syncedAt={syncedAt} onReconnect={onReconnect} />
            <SalesFigures dashboard={dashboard} />
          </>
        ) : (
          <FirstLoadState onReconnect={onReconnect} />
        )}
      </PageScrollView>
    </TabScreen>
  );
};
