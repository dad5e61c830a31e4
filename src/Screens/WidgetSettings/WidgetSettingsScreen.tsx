import { Card } from "../../Components/Card";
import { EmptyState } from "../../Components/EmptyState";
import { ListRow, ListSection } from "../../Components/List";
import { ModalScreen } from "../../Components/ModalScreen";
import { PageScrollView } from "../../Components/Page";
import { useTrackedApps } from "../../Hooks/useTrackedApps";
import { useWidgetSnapshot } from "../../Hooks/useWidgets";
import type { ModalProps } from "../../Navigation/Routes";
import { SlotList } from "./SlotList";
import { WidgetGallery } from "./WidgetGallery";

export const WidgetSettingsScreen = ({ navigation }: ModalProps<"WidgetSettings">) => {
  const snapshot = useWidgetSnapshot();
  const apps = useTrackedApps();
  const openSearch = () => navigation.popTo("Tabs", { screen: "Search" });
  return (
    <ModalScreen title="Widgets" onClose={navigation.goBack}>
      <PageScrollView>
        <WidgetGallery snapshot={snapshot} />
        {apps.length > 0 ? (
          <SlotList apps={apps} />
        ) : (
          <Card>
            <EmptyState
              icon="widgets-outline"
              title="Widgets show the apps you track."
              action={{ label: "Find an app", icon: "magnify", onPress: openSearch }}
            />
          </Card>
        )}
        <ListSection title="Add a widget">
          <ListRow icon="numeric-1-circle-outline" title="Touch and hold your Home Screen." />
          <ListRow icon="numeric-2-circle-outline" title="Tap Edit, then Add Widget." />
          <ListRow icon="numeric-3-circle-outline" title="Search for Chartcrest." />
        </ListSection>
      </PageScrollView>
    </ModalScreen>
  );
};
