import { TabScreen } from "../../Components/TabScreen";

export const SearchScreen = () => <TabScreen title="Search">{null}</TabScreen>;
