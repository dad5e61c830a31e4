import { ModalScreen } from "../../Components/ModalScreen";
import { PageScrollView } from "../../Components/Page";
import { useBackupFilePicker } from "../../Hooks/useBackup";
import type { ModalProps } from "../../Navigation/Routes";
import { ChooseFileCard } from "./ChooseFileCard";
import { CsvExportSection } from "./CsvExportSection";
import { RestoreFlow } from "./RestoreFlow";
import { SaveBackupCard } from "./SaveBackupCard";

export const BackupScreen = ({ navigation }: ModalProps<"Backup">) => {
  const picker = useBackupFilePicker();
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
          <ChooseFileCard isBusy={picker.isPending} error={picker.error} onChooseFile={() => picker.mutate()} />
          <CsvExportSection />
        </PageScrollView>
      )}
    </ModalScreen>
  );
};
