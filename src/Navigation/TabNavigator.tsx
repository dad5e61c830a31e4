import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../Components/Icon";
import { ChartsScreen } from "../Screens/Charts/ChartsScreen";
import { SalesScreen } from "../Screens/Sales/SalesScreen";
import { SearchScreen } from "../Screens/Search/SearchScreen";
import { SettingsScreen } from "../Screens/Settings/SettingsScreen";
import { TrackingScreen } from "../Screens/Tracking/TrackingScreen";
import { PILL_RADIUS } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { FONT_FAMILIES } from "../Theme/Typography";
import type { TabRoutes } from "./Routes";
import { ToastHost } from "./ToastHost";

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 62;

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Search: "magnify",
  Tracking: "chart-timeline-variant",
  Charts: "podium",
  Sales: "cash-multiple",
  Settings: "cog-outline",
};

const TabIcon = ({ name, isFocused }: { name: IconName; isFocused: boolean }) => {
  const theme = useTheme();
  return (
    <View style={[styles.icon, isFocused && { backgroundColor: theme.surfaceVariant }]}>
      <Icon name={name} color={isFocused ? "primary" : "secondaryText"} />
    </View>
  );
};

export const TabNavigator = () => {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ToastHost tabBarHeight={TAB_BAR_HEIGHT}>
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarAccessibilityLabel: `${route.name} tab`,
          tabBarIcon: ({ focused }) => <TabIcon name={TAB_ICONS[route.name]} isFocused={focused} />,
          tabBarIconStyle: styles.icon,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: styles.label,
          tabBarInactiveTintColor: theme.secondaryText,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
        })}
      >
        <Tab.Screen name="Search" component={SearchScreen} />
        <Tab.Screen name="Tracking" component={TrackingScreen} />
        <Tab.Screen name="Charts" component={ChartsScreen} />
        <Tab.Screen name="Sales" component={SalesScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </ToastHost>
  );
};

const styles = StyleSheet.create({
  icon: { width: 54, height: 30, alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
  label: { marginTop: 2, fontSize: 11, lineHeight: 15, fontFamily: FONT_FAMILIES.medium },
});
