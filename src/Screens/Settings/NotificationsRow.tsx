import { ListRow } from "../../Components/List";
import { useNotificationPermission } from "../../Hooks/useNotificationPermission";

const PERMISSION_ROWS = {
  granted: { icon: "bell-outline", value: "On", description: "Change this in the system settings" },
  denied: { icon: "bell-off-outline", value: "Off", description: "Turn them on in the system settings" },
  undetermined: { icon: "bell-off-outline", value: "Off", description: "Tap to get rank alerts" },
} as const;

export const NotificationsRow = () => {
  const { permission, enableNotifications } = useNotificationPermission();
  return (
    <ListRow
      title="Notifications"
      icon="bell-outline"
      {...(permission && PERMISSION_ROWS[permission])}
      hasChevron
      onPress={enableNotifications}
    />
  );
};
