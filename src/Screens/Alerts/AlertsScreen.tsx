import { ModalScreen } from "../../Components/ModalScreen";
import type { ModalProps } from "../../Navigation/Routes";

export const AlertsScreen = ({ navigation }: ModalProps<"Alerts">) => (
  <ModalScreen onClose={navigation.goBack}>{null}</ModalScreen>
);
