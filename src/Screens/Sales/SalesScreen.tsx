import { TabScreen } from "../../Components/TabScreen";

export const SalesScreen = () => <TabScreen title="Sales">{null}</TabScreen>;
