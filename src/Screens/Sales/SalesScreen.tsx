import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useSalesOverview } from "../../Hooks/useSales";
import { ConnectedView } from "./ConnectedView";
import { ConnectView } from "./ConnectView";

export const SalesScreen = () => {
  const overview = useSalesOverview();
  const isFocused = useIsFocused();
  const [isReconnecting, setIsReconnecting] = useState(false);

  if (overview === null) return <ConnectView />;
  if (isReconnecting) return <ConnectView isReconnecting onClose={() => setIsReconnecting(false)} />;
  return <ConnectedView overview={overview} isFocused={isFocused} onReconnect={() => setIsReconnecting(true)} />;
};
