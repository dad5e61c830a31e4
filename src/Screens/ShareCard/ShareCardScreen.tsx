import { ModalScreen } from "../../Components/ModalScreen";
import type { ModalProps } from "../../Navigation/Routes";

export const ShareCardScreen = ({ navigation }: ModalProps<"ShareCard">) => (
  <ModalScreen onClose={navigation.goBack}>{null}</ModalScreen>
);
