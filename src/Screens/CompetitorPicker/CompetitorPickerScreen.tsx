import { ModalScreen } from "../../Components/ModalScreen";
import type { ModalProps } from "../../Navigation/Routes";

export const CompetitorPickerScreen = ({ navigation }: ModalProps<"CompetitorPicker">) => (
  <ModalScreen onClose={navigation.goBack}>{null}</ModalScreen>
);
