import { NavigationContainer, type Theme as NavigationTheme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { AlertsScreen } from "../Screens/Alerts/AlertsScreen";
import { AppDetailScreen } from "../Screens/AppDetail/AppDetailScreen";
import { BackupScreen } from "../Screens/Backup/BackupScreen";
import { CompareScreen } from "../Screens/Compare/CompareScreen";
import { CompetitorPickerScreen } from "../Screens/CompetitorPicker/CompetitorPickerScreen";
import { KeywordsScreen } from "../Screens/Keywords/KeywordsScreen";
import { ShareCardScreen } from "../Screens/ShareCard/ShareCardScreen";
import { TrackedDetailScreen } from "../Screens/TrackedDetail/TrackedDetailScreen";
import { WidgetSettingsScreen } from "../Screens/WidgetSettings/WidgetSettingsScreen";
import type { Theme } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { FONT_FAMILIES } from "../Theme/Typography";
import { useDeepLinks } from "./linking";
import type { RootRoutes } from "./Routes";
import { ToastHost } from "./ToastHost";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootRoutes>();

const createNavigationTheme = (theme: Theme): NavigationTheme => {
  const font = { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal" } as const;
  return {
    dark: theme.variant === "dark",
    colors: {
      primary: theme.primary,
      background: theme.background,
      card: theme.surface,
      text: theme.text,
      border: theme.divider,
      notification: theme.primary,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
};

// With an id, navigating to another app pushes a new screen and does not reuse the state of the current one.
const getAppRouteId = ({ params }: { params: { appId: string } }) => params.appId;

export const RootNavigator = () => {
  const { navigationRef, handleReady } = useDeepLinks();
  return (
    <NavigationContainer theme={createNavigationTheme(useTheme())} ref={navigationRef} onReady={handleReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group
          screenOptions={{ presentation: "fullScreenModal" }}
          screenLayout={({ children }) => <ToastHost>{children}</ToastHost>}
        >
          <Stack.Screen name="AppDetail" component={AppDetailScreen} getId={getAppRouteId} />
          <Stack.Screen name="TrackedDetail" component={TrackedDetailScreen} getId={getAppRouteId} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="CompetitorPicker" component={CompetitorPickerScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="Keywords" component={KeywordsScreen} />
          <Stack.Screen name="ShareCard" component={ShareCardScreen} />
          <Stack.Screen name="WidgetSettings" component={WidgetSettingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
