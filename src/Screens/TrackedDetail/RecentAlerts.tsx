import { useEffect } from "react";
import { AlertRow } from "../../Components/AlertRow";
import { ListRow, ListSection } from "../../Components/List";
import { useAlerts, useMarkAlertsRead } from "../../Hooks/useAlerts";
import { useNow } from "../../Hooks/useNow";
import type { ChartId } from "../../Model/Chart";
import { DAY_MS, formatAge, formatDay } from "../../Model/Time";

const RECENT_ALERT_COUNT = 5;

type RecentAlertsProps = { appId: string; onShowChart(chartId: ChartId): void };

export const RecentAlerts = ({ appId, onShowChart }: RecentAlertsProps) => {
  const alerts = useAlerts({ appId, limit: RECENT_ALERT_COUNT });
  const now = useNow();
  const markAlertsRead = useMarkAlertsRead(appId);

  // On unmount, so that the unread marks and the banner stay while the screen is open.
  useEffect(() => () => markAlertsRead(), [markAlertsRead]);

  return (
    <ListSection title="Recent alerts">
      {alerts.length === 0 && <ListRow icon="bell-sleep-outline" title="No alerts yet" />}
      {alerts.map((alert) => (
        <AlertRow
          key={alert.id}
          alert={alert}
          timeLabel={now - alert.firedAt < DAY_MS ? formatAge(alert.firedAt, now) : formatDay(alert.firedAt)}
          onPress={() => onShowChart(alert.chartId)}
        />
      ))}
    </ListSection>
  );
};
