import { ListSection } from "../../Components/List";
import { useNow } from "../../Hooks/useNow";
import { useDeviceState, useSettings, useUpdateSettings } from "../../Hooks/useSettings";
import { formatCount } from "../../Model/Format";
import { REFRESH_HOURS } from "../../Model/Settings";
import { formatTimestamp } from "../../Model/Time";
import { NotificationsRow } from "./NotificationsRow";
import { SegmentedRow } from "./SegmentedRow";

const INTERVAL_OPTIONS = REFRESH_HOURS.map((hours) => ({ value: hours, label: formatCount(hours, "hour") }));

export const RefreshSection = () => {
  const { refreshHours } = useSettings();
  const { lastBackgroundRunAt } = useDeviceState();
  const updateSettings = useUpdateSettings();
  const now = useNow();
  return (
    <ListSection
      title="Refresh and alerts"
      footer="In the background your phone picks the exact time, and may wait longer. Opening the app catches up."
    >
      <SegmentedRow
        icon="refresh"
        title="Refresh interval"
        description={
          lastBackgroundRunAt === null
            ? "No background refresh yet"
            : `Last background refresh: ${formatTimestamp(lastBackgroundRunAt, now)}`
        }
        options={INTERVAL_OPTIONS}
        value={refreshHours}
        onChange={(hours) => updateSettings({ refreshHours: hours })}
      />
      <NotificationsRow />
    </ListSection>
  );
};
