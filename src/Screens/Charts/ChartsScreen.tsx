import { TabScreen } from "../../Components/TabScreen";

export const ChartsScreen = () => <TabScreen title="Charts">{null}</TabScreen>;
