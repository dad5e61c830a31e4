import { createWidget } from "expo-widgets";
import type { WidgetHost } from "../Device/WidgetHost";
import type { WidgetList, WidgetSnapshot } from "../Model/WidgetSnapshot";
import { WIDGET_PALETTES } from "../Theme/WidgetPalettes";
import { AppRankLayout } from "./AppRankLayout";
import { RankListLayout } from "./RankListLayout";
import { deleteIconsExcept, downloadMissingIcons, getLocalIconUri } from "./WidgetIcons";
import type { WidgetProps } from "./WidgetProps";

const getProps = (list: WidgetList): WidgetProps => ({
  list: { ...list, rows: list.rows.map((row) => ({ ...row, iconUri: getLocalIconUri(row.iconUri) })) },
  palettes: WIDGET_PALETTES,
});

const listIconUrls = ({ apps, movers }: WidgetSnapshot): string[] =>
  [...apps.rows, ...movers.rows].map((row) => row.iconUri).filter(Boolean);

export const createWidgetHost = (): WidgetHost => {
  // The names match the widgets in app.config.ts.
  const appRankWidget = createWidget("AppRank", AppRankLayout);
  const myAppsWidget = createWidget("MyApps", RankListLayout);
  const topMoversWidget = createWidget("TopMovers", RankListLayout);
  let latestSnapshot: WidgetSnapshot;

  const publishLatestSnapshot = () => {
    const appsProps = getProps(latestSnapshot.apps);
    appRankWidget.updateSnapshot(appsProps);
    myAppsWidget.updateSnapshot(appsProps);
    topMoversWidget.updateSnapshot(getProps(latestSnapshot.movers));
    deleteIconsExcept(listIconUrls(latestSnapshot));
  };

  return {
    isSupported: true,
    writeSnapshot: async (snapshot) => {
      latestSnapshot = snapshot;
      publishLatestSnapshot();
      // A newer snapshot can arrive during the download, so `snapshot` itself is not published again.
      if ((await downloadMissingIcons(listIconUrls(snapshot))) > 0) publishLatestSnapshot();
    },
  };
};
