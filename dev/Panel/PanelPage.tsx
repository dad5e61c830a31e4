import { useState } from "react";
import { ScrollView, StyleSheet, useColorScheme, View } from "react-native";
import { AppText } from "../../src/Components/AppText";
import { IconButton } from "../../src/Components/IconButton";
import { PickerChip } from "../../src/Components/PickerChip";
import { CARD_PADDING, GAP } from "../../src/Theme/Layout";
import { getTheme } from "../../src/Theme/Theme";
import { ThemeContext } from "../../src/Theme/ThemeContext";
import { useAppFonts } from "../../src/Theme/useAppFonts";
import { SCENARIOS } from "../Scenarios";
import { CredentialsSection } from "./CredentialsSection";
import { ConditionsSection } from "./ConditionsSection";
import { NotificationsSection } from "./NotificationsSection";
import { PhoneFrame } from "./PhoneFrame";
import type { PreviewControls } from "./PreviewControls";

const SCENARIO_OPTIONS = Object.keys(SCENARIOS).map((name) => ({ value: name, label: name }));

const openScenario = (scenarioName: string): void => {
  const url = new URL(window.location.href);
  url.searchParams.set("scenario", scenarioName);
  window.location.assign(url);
};

/** The app in a phone frame, beside the controls of its fakes. In the narrow frame, `url` shows the app alone. */
export const PanelPage = ({ url, scenarioName }: { url: string; scenarioName: string }) => {
  const theme = getTheme("system", useColorScheme());
  const areFontsReady = useAppFonts();
  const [controls, setControls] = useState<PreviewControls | null>(null);
  return (
    <ThemeContext value={theme}>
      <View style={[styles.page, { backgroundColor: theme.background }]}>
        <PhoneFrame url={url} onReady={setControls} />
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          {areFontsReady && (
            <View style={styles.header}>
              <AppText variant="heading" role="heading" style={styles.title}>
                Preview
              </AppText>
              <PickerChip label="Scenario" options={SCENARIO_OPTIONS} value={scenarioName} onChange={openScenario} />
              <IconButton
                icon="restart"
                label="Restart scenario"
                fill="surface"
                onPress={() => openScenario(scenarioName)}
              />
            </View>
          )}
          {areFontsReady && controls && (
            <>
              <ConditionsSection controls={controls} />
              <NotificationsSection controls={controls} />
              <CredentialsSection />
            </>
          )}
        </ScrollView>
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 48, padding: 16 },
  panel: { flexGrow: 0, width: 400, height: "100%", maxHeight: 844 },
  panelContent: { gap: GAP },
  header: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: CARD_PADDING, paddingTop: 4 },
  title: { flexGrow: 1 },
});
