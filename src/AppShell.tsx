import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { ErrorBoundary } from "./Components/ErrorBoundary";
import { useAppContext } from "./Hooks/useAppContext";
import { useAutoRefresh } from "./Hooks/useAutoRefresh";
import { useBackgroundSchedule } from "./Hooks/useBackgroundSchedule";
import { useCachePruning } from "./Hooks/useCachePruning";
import { useOrphanedCredentialCleanup } from "./Hooks/useOrphanedCredentialCleanup";
import { useQueryClientSync } from "./Hooks/useQueryClientSync";
import { useSettings } from "./Hooks/useSettings";
import { useWidgetSync } from "./Hooks/useWidgetSync";
import { RootNavigator } from "./Navigation/RootNavigator";
import { getTheme } from "./Theme/Theme";
import { ThemeContext } from "./Theme/ThemeContext";

/** The work that runs while the app is open, whatever the screen. */
const AppEffects = () => {
  useQueryClientSync();
  useOrphanedCredentialCleanup();
  useAutoRefresh();
  useBackgroundSchedule();
  useWidgetSync();
  useCachePruning();
  return null;
};

export const AppShell = () => {
  const { systemUi } = useAppContext();
  const { appearance } = useSettings();
  const theme = getTheme(appearance, useColorScheme());

  useEffect(() => systemUi.applyAppearance(appearance, theme.background), [systemUi, appearance, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.variant === "dark" ? "light" : "dark"} />
      <ErrorBoundary onError={systemUi.hideSplashScreen}>
        <AppEffects />
        <RootNavigator />
      </ErrorBoundary>
    </ThemeContext>
  );
};
