import { Banner } from "../../Components/Banner";
import { useAlerts } from "../../Hooks/useAlerts";
import { useNotificationPermission } from "../../Hooks/useNotificationPermission";
import { describeMissedAlerts } from "../../Model/History/MissedAlerts";

const MAX_COUNTED_ALERTS = 100;

export const MissedAlertsBanner = ({ appId }: { appId: string }) => {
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
