import { ModalScreen } from "../../Components/ModalScreen";
import type { ModalProps } from "../../Navigation/Routes";

export const CompareScreen = ({ navigation }: ModalProps<"Compare">) => (
  <ModalScreen onClose={navigation.goBack}>{null}</ModalScreen>
);
