import { ModalScreen } from "../../Components/ModalScreen";
import type { ModalProps } from "../../Navigation/Routes";

export const TrackedDetailScreen = ({ navigation }: ModalProps<"TrackedDetail">) => (
  <ModalScreen onClose={navigation.goBack}>{null}</ModalScreen>
);
