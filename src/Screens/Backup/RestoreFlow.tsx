import { usePreventRemove } from "@react-navigation/native";
import { format } from "date-fns/format";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { Card } from "../../Components/Card";
import { ListSection, SwitchRow } from "../../Components/List";
import { PageScrollView } from "../../Components/Page";
import { useRestore, useTrackingMerges, type BackupFile } from "../../Hooks/useBackup";
import { useShowToast } from "../../Hooks/useShowToast";
import { useTrackedApps } from "../../Hooks/useTrackedApps";
import { describeError } from "../../Model/Errors";
import { formatByteCount, joinCaption } from "../../Model/Format";
import { DataSummaryView } from "./DataSummaryView";
import { MergedAppsSection } from "./MergedAppsSection";
import { RestoreResultView } from "./RestoreResultView";
import { RestoreWarnings } from "./RestoreWarnings";
import { SnapshotProgressBar } from "./SnapshotProgressBar";

type RestoreFlowProps = { file: BackupFile; onCancel(): void; onOpenTracking(): void };

/** The contents of a validated file, then the progress of its restore, then the result. */
export const RestoreFlow = ({ file, onCancel, onOpenTracking }: RestoreFlowProps) => {
  const { startRestore, stopRestore, progress, result, error } = useRestore(file.backup);
  const merges = useTrackingMerges(file.backup);
  const showToast = useShowToast();
  // A phone that is already in use can have newer settings than the file.
  const [restoresSettings, setRestoresSettings] = useState(useTrackedApps().length === 0);

  // A closed screen could not report a failure.
  usePreventRemove(progress !== null, () => showToast("Wait for the restore to finish, or stop it."));

  if (result) return <RestoreResultView result={result} onOpenTracking={onOpenTracking} />;
  return (
    <PageScrollView>
      <Card>
        <View>
          <AppText variant="title" role="heading">
            Backup from {format(file.backup.createdAt, "MMM d, yyyy, HH:mm")}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {joinCaption(file.name, formatByteCount(file.byteCount))}
          </AppText>
        </View>
        <DataSummaryView summary={file.summary} />
        <RestoreWarnings merges={merges} firstTakenAt={file.summary.firstTakenAt} />
        {error && <Banner message={`Nothing was changed. ${describeError(error)}`} />}
        {progress ? (
          <>
            <SnapshotProgressBar progress={progress} />
            <Button label="Stop" variant="tonal" onPress={stopRestore} />
          </>
        ) : (
          <View style={styles.actions}>
            <Button label="Cancel" variant="tonal" onPress={onCancel} style={styles.action} />
            <Button label="Restore" onPress={() => startRestore(restoresSettings)} style={styles.action} />
          </View>
        )}
      </Card>
      <ListSection>
        <SwitchRow
          title="Restore settings too"
          description="Replaces the settings on this phone"
          isOn={restoresSettings}
          isDisabled={progress !== null}
          onChange={setRestoresSettings}
        />
      </ListSection>
      <MergedAppsSection merges={merges} />
    </PageScrollView>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 8 },
  action: { flex: 1 },
});
