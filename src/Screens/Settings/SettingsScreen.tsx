import { TabScreen } from "../../Components/TabScreen";

export const SettingsScreen = () => <TabScreen title="Settings">{null}</TabScreen>;
