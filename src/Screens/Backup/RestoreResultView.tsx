import { Banner } from "../../Components/Banner";
import { EmptyState } from "../../Components/EmptyState";
import { PageScrollView } from "../../Components/Page";
import type { RestoreResult } from "../../Hooks/useBackup";
import { useNotificationPermission } from "../../Hooks/useNotificationPermission";
import { formatCount } from "../../Model/Format";

const describeResult = ({ addedAppCount, addedSnapshotCount }: RestoreResult): string => {
  const ranks = formatCount(addedSnapshotCount, "rank");
  if (addedAppCount > 0) return `Added ${formatCount(addedAppCount, "app")} and ${ranks}.`;
  return addedSnapshotCount > 0 ? `Added ${ranks}.` : "It had no new apps or ranks to add.";
};

type RestoreResultViewProps = { result: RestoreResult; onOpenTracking(): void };

export const RestoreResultView = ({ result, onOpenTracking }: RestoreResultViewProps) => {
  const { permission, enableNotifications } = useNotificationPermission();
  return (
    <PageScrollView>
      {result.didSettingsFail && (
        <Banner message="Your apps and history are restored, but the settings couldn't be saved." />
      )}
      {/* Tracking the first app asks for the permission, and a restore on a new phone skips that step. */}
      {result.addedAppCount > 0 && permission === "undetermined" && (
        <Banner
          tone="info"
          icon="bell-outline"
          message="Allow notifications to get rank alerts on this phone."
          action={{ label: "Allow", onPress: enableNotifications }}
        />
      )}
      <EmptyState
        icon="check"
        title="Backup restored"
        message={describeResult(result)}
        action={{ label: "Open Tracking", onPress: onOpenTracking }}
      />
    </PageScrollView>
  );
};
