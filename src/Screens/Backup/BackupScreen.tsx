import { ModalScreen } from "../../Components/ModalScreen";
import { PageScrollView } from "../../Components/Page";
import { useBackupFilePicker } from "../../Hooks/useBackup";
import { useTrackedApps } from "../../Hooks/useTrackedApps";
import type { ModalProps } from "../../Navigation/Routes";
import { ChooseFileCard } from "./ChooseFileCard";
import { CsvExportSection } from "./CsvExportSection";
import { NewPhoneSteps } from "./NewPhoneSteps";
import { RestoreFlow } from "./RestoreFlow";
import { SaveBackupCard } from "./SaveBackupCard";

export const BackupScreen = ({ navigation }: ModalProps<"Backup">) => {
  const picker = useBackupFilePicker();
  const trackedApps = useTrackedApps();
  return (
    <ModalScreen title="Backup and restore" onClose={navigation.goBack}>
      {picker.data ? (
        <RestoreFlow
          file={picker.data}
          onCancel={picker.reset}
          onOpenTracking={() => navigation.popTo("Tabs", { screen: "Tracking", params: { segment: "apps" } })}
        />
      ) : (
        <PageScrollView>
          <SaveBackupCard />
          <ChooseFileCard
            isPrimary={trackedApps.length === 0}
            isBusy={picker.isPending}
            error={picker.error}
            onChooseFile={() => picker.mutate()}
          />
          {trackedApps.length > 0 ? <CsvExportSection trackedApps={trackedApps} /> : <NewPhoneSteps />}
        </PageScrollView>
      )}
    </ModalScreen>
  );
};
