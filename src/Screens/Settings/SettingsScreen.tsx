import { ListRow, ListSection } from "../../Components/List";
import { PageScrollView } from "../../Components/Page";
import { TabScreen } from "../../Components/TabScreen";
import { useAppContext } from "../../Hooks/useAppContext";
import type { TabProps } from "../../Navigation/Routes";
import { AppearanceRow } from "./AppearanceRow";
import { ClearCacheRow } from "./ClearCacheRow";
import { DefaultsSection } from "./DefaultsSection";
import { RefreshSection } from "./RefreshSection";
import { ResetSettingsBanner } from "./ResetSettingsBanner";

export const SettingsScreen = ({ navigation }: TabProps<"Settings">) => {
  const { appVersion, widgetHost } = useAppContext();
  return (
    <TabScreen title="Settings">
      <PageScrollView>
        <ResetSettingsBanner />
        <DefaultsSection />
        <RefreshSection />
        <ListSection title="Display">
          <AppearanceRow />
          {widgetHost.isSupported && (
            <ListRow
              icon="widgets-outline"
              title="Widgets"
              description="Ranks on your Home Screen"
              hasChevron
              onPress={() => navigation.navigate("WidgetSettings")}
            />
          )}
        </ListSection>
        <ListSection title="Your data">
          <ListRow
            icon="archive-outline"
            title="Backup and restore"
            description="Save your history, or export it as CSV"
            hasChevron
            onPress={() => navigation.navigate("Backup")}
          />
          <ClearCacheRow />
        </ListSection>
        <ListSection title="About" footer="Chartcrest is not affiliated with Apple.">
          <ListRow icon="information-outline" title="Version" value={appVersion} />
          <ListRow
            icon="shield-check-outline"
            title="No data is collected"
            description="There is no account and no server. Chartcrest talks only to Apple."
          />
        </ListSection>
      </PageScrollView>
    </TabScreen>
  );
};
