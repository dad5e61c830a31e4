import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ChartId, ChartList } from "../Model/Chart";
import type { CountryCode } from "../Model/Country";
import type { RangeDayCount } from "../Model/History/HistoryRange";
import type { StorePlatform } from "../Model/Platform";
import type { SharedRank } from "../Model/ShareCard";

export type TabRoutes = {
  Search: undefined;
  Tracking: { segment?: "apps" | "movers" } | undefined;
  Charts: undefined;
  Sales: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AppDetail: { appId: string; country?: CountryCode; platform?: StorePlatform; list?: ChartList; startsScan?: boolean };
  TrackedDetail: { appId: string; chartId?: ChartId };
  Compare: { appId: string; chartId: ChartId; dayCount: RangeDayCount };
  CompetitorPicker: { appId: string; chartId?: ChartId };
  Alerts: undefined;
  Keywords: { appId: string; country?: CountryCode };
  ShareCard: SharedRank;
  WidgetSettings: undefined;
  Backup: undefined;
};

export type ModalProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;
