import { useEffect, useState } from "react";
import { Banner } from "../../Components/Banner";
import { EmptyState } from "../../Components/EmptyState";
import { ModalScreen } from "../../Components/ModalScreen";
import { PageControls, PageScrollView } from "../../Components/Page";
import { useAlerts, useMarkAlertsRead } from "../../Hooks/useAlerts";
import { useNotificationPermission } from "../../Hooks/useNotificationPermission";
import { useTrackedApps } from "../../Hooks/useTrackedApps";
import type { ModalProps } from "../../Navigation/Routes";
import { AlertList } from "./AlertList";

const PAGE_SIZE = 100;

export const AlertsScreen = ({ navigation }: ModalProps<"Alerts">) => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const alerts = useAlerts({ limit });
  const hasApps = useTrackedApps().length > 0;
  const { permission, enableNotifications } = useNotificationPermission();
  const markAlertsRead = useMarkAlertsRead();

  // On leaving, so that the new alerts keep their dot while the user reads the list.
  useEffect(() => navigation.addListener("beforeRemove", () => markAlertsRead()), [navigation, markAlertsRead]);

  return (
    <ModalScreen title="Alerts" onClose={navigation.goBack}>
      {hasApps && permission !== undefined && permission !== "granted" && (
        <PageControls>
          <Banner
            icon="bell-off-outline"
            message="Notifications are off, so alerts appear only in the app."
            action={{ label: "Turn on", onPress: enableNotifications }}
          />
        </PageControls>
      )}
      {alerts.length === 0 ? (
        <PageScrollView>
          <EmptyState
            icon="bell-outline"
            title="No alerts yet"
            message="You get one when a tracked app enters the Top 50 or the Top 10, or makes a big jump."
            action={
              hasApps
                ? undefined
                : {
                    label: "Find an app",
                    icon: "magnify",
                    onPress: () => navigation.popTo("Tabs", { screen: "Search" }),
                  }
            }
          />
        </PageScrollView>
      ) : (
        <AlertList
          alerts={alerts}
          onOpenAlert={({ appId, chartId }) => navigation.navigate("TrackedDetail", { appId, chartId })}
          onEndReached={() => setLimit(alerts.length + PAGE_SIZE)}
        />
      )}
    </ModalScreen>
  );
};
