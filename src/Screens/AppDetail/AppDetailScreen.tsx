import { ModalScreen } from "../../Components/ModalScreen";
import type { ModalProps } from "../../Navigation/Routes";

export const AppDetailScreen = ({ navigation }: ModalProps<"AppDetail">) => (
  <ModalScreen onClose={navigation.goBack}>{null}</ModalScreen>
);
