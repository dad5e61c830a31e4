import { StackActions, useNavigationContainerRef, type NavigationContainerRef } from "@react-navigation/native";
import pick from "lodash/pick";
import { useEffect, useState } from "react";
import type { Database } from "../Database/Database";
import { selectSeriesStates } from "../Database/Series";
import { selectTrackedApp } from "../Database/TrackedApps";
import { useAppContext } from "../Hooks/useAppContext";
import { getChartKey, type ChartId } from "../Model/Chart";
import { parseDeepLink, type DeepLink } from "../Model/DeepLinks";
import { listHistoryChartIds } from "../Model/History/ChartChoice";
import type { AppContext } from "../Services/AppContext";
import type { RootRoutes } from "./Routes";

type Navigation = NavigationContainerRef<RootRoutes>;

const hasHistory = (database: Database, appId: string, chartId: ChartId | undefined): boolean => {
  const app = selectTrackedApp(database, appId);
  if (!app) return false;
  const chartKeys = listHistoryChartIds(app, selectSeriesStates(database, appId)).map(getChartKey);
  return !chartId || chartKeys.includes(getChartKey(chartId));
};

/** Closes every modal first: iOS cannot reorder presented screens, so the target must not already be in the stack. */
const openLink = (navigation: Navigation, { database, widgetHost }: AppContext, link: DeepLink): void => {
  const showTab = (tab: RootRoutes["Tabs"]) => navigation.dispatch(StackActions.popTo("Tabs", tab));

  switch (link.kind) {
    case "search":
      return showTab({ screen: "Search" });
    case "tracking":
      return showTab({ screen: "Tracking", params: { segment: "apps" } });
    case "movers":
      return showTab({ screen: "Tracking", params: { segment: "movers" } });
    case "widgets":
      showTab({ screen: "Settings" });
      if (widgetHost.isSupported) navigation.navigate("WidgetSettings");
      return;
    case "app": {
      const { kind, ...params } = link;
      showTab(undefined);
      return navigation.navigate("AppDetail", params);
    }
    case "trackedApp": {
      const { appId, chartId } = link;
      showTab({ screen: "Tracking", params: { segment: "apps" } });
      if (hasHistory(database, appId, chartId)) return navigation.navigate("TrackedDetail", { appId, chartId });
      // App Detail can show any app in any chart, and offers to track it.
      return navigation.navigate("AppDetail", { appId, ...pick(chartId, "country", "platform", "list") });
    }
  }
};

/**
 * Opens the link that launched the app, then hides the splash screen, and opens each later link.
 * Pass the results to `NavigationContainer` as `ref` and `onReady`.
 */
export const useDeepLinks = () => {
  const context = useAppContext();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const { links, systemUi } = context;
    const openUrl = (url: string | null) => {
      const link = url === null ? null : parseDeepLink(url);
      if (link) openLink(navigationRef, context, link);
    };
    void links.getInitialUrl().then(openUrl).finally(systemUi.hideSplashScreen);
    return links.subscribe(openUrl);
  }, [context, isReady, navigationRef]);

  return { navigationRef, handleReady: () => setIsReady(true) };
};
