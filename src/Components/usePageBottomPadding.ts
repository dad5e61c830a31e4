import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_MARGIN } from "../Theme/Layout";

/** The space under a screen's last row. On a tab, the tab bar already covers the home indicator. */
export const usePageBottomPadding = (): number => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return PAGE_MARGIN + (isAboveTabBar ? 0 : insets.bottom);
};
