import { Banner, OfflineBanner } from "../../Components/Banner";
import { useAlerts } from "../../Hooks/useAlerts";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useNotificationPermission } from "../../Hooks/useNotificationPermission";
import { useNow } from "../../Hooks/useNow";
import { useRefreshProblem } from "../../Hooks/useRefresh";
import { describeMissedAlerts } from "../../Model/History/MissedAlerts";
import type { SeriesState } from "../../Model/Snapshot";

const MAX_COUNTED_ALERTS = 100;

const MissedAlertsBanner = ({ appId }: { appId: string }) => {
  const message = describeMissedAlerts(useAlerts({ appId, limit: MAX_COUNTED_ALERTS }));
  const { permission, enableNotifications } = useNotificationPermission();
  if (message === null) return null;
  if (permission === "granted") return <Banner tone="info" icon="bell-outline" message={message} />;
  return (
    <Banner
      icon="bell-off-outline"
      message={`${message} Notifications are off.`}
      action={{ label: "Turn on", onPress: enableNotifications }}
    />
  );
};

type StatusBannersProps = { appId: string; series: SeriesState | null; onRetry(): void };

export const StatusBanners = ({ appId, series, onRetry }: StatusBannersProps) => {
  const isOnline = useIsOnline();
  const refreshProblem = useRefreshProblem();
  const now = useNow();
  return (
    <>
      {!isOnline && <OfflineBanner lastUpdatedAt={series?.refreshedAt ?? null} now={now} />}
      {isOnline && refreshProblem !== null && (
        <Banner message={refreshProblem} action={{ label: "Retry", onPress: onRetry }} />
      )}
      <MissedAlertsBanner appId={appId} />
    </>
  );
};
