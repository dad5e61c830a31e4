import { ModalScreen } from "../../Components/ModalScreen";
import type { ModalProps } from "../../Navigation/Routes";

export const WidgetSettingsScreen = ({ navigation }: ModalProps<"WidgetSettings">) => (
  <ModalScreen onClose={navigation.goBack}>{null}</ModalScreen>
);
