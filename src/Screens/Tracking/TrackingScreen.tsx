import { TabScreen } from "../../Components/TabScreen";

export const TrackingScreen = () => <TabScreen title="Tracking">{null}</TabScreen>;
