import { useState } from "react";
import { IconButton } from "../../Components/IconButton";
import { ListRow, ListSection, SwitchRow } from "../../Components/List";
import { useNotificationPermission } from "../../Hooks/useNotificationPermission";
import type { TrackedApp, TrackingOptions } from "../../Model/TrackedApp";
import { ThresholdDialog } from "./ThresholdDialog";

type AlertSettingsProps = { app: TrackedApp; onChange(changes: Partial<TrackingOptions>): void };

export const AlertSettings = ({ app, onChange }: AlertSettingsProps) => {
  const [isEditingThreshold, setIsEditingThreshold] = useState(false);
  const { permission, enableNotifications } = useNotificationPermission();
  return (
    <>
      <ListSection title="Alerts">
        <SwitchRow title="Enters Top 50" isOn={app.alertsTop50} onChange={(alertsTop50) => onChange({ alertsTop50 })} />
        <SwitchRow title="Enters Top 10" isOn={app.alertsTop10} onChange={(alertsTop10) => onChange({ alertsTop10 })} />
        <SwitchRow
          title={`Jumps ${app.jumpThreshold} or more`}
          isOn={app.alertsJump}
          onChange={(alertsJump) => onChange({ alertsJump })}
          trailing={
            <IconButton
              icon="pencil-outline"
              label="Edit jump size"
              fill="surfaceVariant"
              onPress={() => setIsEditingThreshold(true)}
            />
          }
        />
        {permission === "denied" && (
          <ListRow
            icon="bell-off-outline"
            title="Turn on notifications"
            description="Until then, alerts appear only in the app."
            hasChevron
            onPress={enableNotifications}
          />
        )}
      </ListSection>
      {isEditingThreshold && (
        <ThresholdDialog
          threshold={app.jumpThreshold}
          onSave={(jumpThreshold) => onChange({ jumpThreshold })}
          onClose={() => setIsEditingThreshold(false)}
        />
      )}
    </>
  );
};
