import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { Card } from "../../Components/Card";
import { useBackupSharing, useDataSummary } from "../../Hooks/useBackup";
import { describeError } from "../../Model/Errors";
import { DataSummaryView } from "./DataSummaryView";
import { SnapshotProgressBar } from "./SnapshotProgressBar";

export const SaveBackupCard = () => {
  const summary = useDataSummary();
  const { saveBackup, progress, error } = useBackupSharing();
  const hasTrackedApps = summary.trackedAppCount > 0;
  return (
    <Card title="On this phone">
      {hasTrackedApps && <DataSummaryView summary={summary} />}
      <AppText color="secondaryText">
        {hasTrackedApps
          ? "Apple keeps no rank history, so this is the only copy. A backup is one file with all of it and your settings, but never your sales key."
          : "You aren't tracking any apps yet, so a backup would hold only your settings and subtitles."}
      </AppText>
      {error && <Banner message={`No backup was saved. ${describeError(error)}`} />}
      {progress && <SnapshotProgressBar progress={progress} />}
      <Button
        label="Save backup"
        icon="tray-arrow-up"
        variant={hasTrackedApps ? "primary" : "tonal"}
        isBusy={progress !== null}
        onPress={saveBackup}
      />
    </Card>
  );
};
