import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";
import type { NetworkMonitor } from "../NetworkMonitor";

export const createNetworkMonitor = (): NetworkMonitor => {
  // By default NetInfo polls a Google server on iOS. The app contacts only Apple, and reads only `isConnected`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { isOnline: store.getState, subscribe: store.subscribe };
};
