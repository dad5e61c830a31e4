import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppShell } from "./AppShell";
import { FailureScreen } from "./Components/ErrorBoundary";
import { AppContextProvider } from "./Hooks/useAppContext";
import { useAppContextLoader } from "./Hooks/useAppContextLoader";
import { createQueryClient } from "./Hooks/useQueryClientSync";
import { describeError } from "./Model/Errors";
import type { Dependencies } from "./Services/Dependencies";
import { getTheme } from "./Theme/Theme";
import { ThemeContext } from "./Theme/ThemeContext";
import { useAppFonts } from "./Theme/useAppFonts";

type AppProps = { dependencies: Dependencies };

export const App = ({ dependencies }: AppProps) => {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <Startup dependencies={dependencies} />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

/** Renders nothing, behind the splash screen, until the fonts and the user's data have loaded. */
const Startup = ({ dependencies }: AppProps) => {
  const systemScheme = useColorScheme();
  const areFontsReady = useAppFonts();
  const { data: context, error, refetch } = useAppContextLoader(dependencies);

  useEffect(() => {
    if (error) dependencies.systemUi.hideSplashScreen();
  }, [dependencies, error]);

  if (!areFontsReady) return null;
  if (context) {
    return (
      <AppContextProvider value={context}>
        <AppShell />
      </AppContextProvider>
    );
  }
  return (
    error && (
      <ThemeContext value={getTheme("system", systemScheme)}>
        <FailureScreen
          title="Chartcrest couldn't open your data."
          message={`${describeError(error)} Nothing was changed or deleted.`}
          onRetry={() => void refetch()}
        />
      </ThemeContext>
    )
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
