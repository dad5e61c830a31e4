import { ModalScreen } from "../../Components/ModalScreen";
import type { ModalProps } from "../../Navigation/Routes";

export const BackupScreen = ({ navigation }: ModalProps<"Backup">) => (
  <ModalScreen onClose={navigation.goBack}>{null}</ModalScreen>
);
