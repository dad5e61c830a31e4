import { ModalScreen } from "../../Components/ModalScreen";
import type { ModalProps } from "../../Navigation/Routes";

export const KeywordsScreen = ({ navigation }: ModalProps<"Keywords">) => (
  <ModalScreen onClose={navigation.goBack}>{null}</ModalScreen>
);
