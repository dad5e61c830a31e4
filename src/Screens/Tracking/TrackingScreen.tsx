import { useState } from "react";
import { Chip, ChipRow } from "../../Components/Chip";
import { IconButton } from "../../Components/IconButton";
import { PageControls } from "../../Components/Page";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { TabScreen } from "../../Components/TabScreen";
import { useManualRefresh } from "../../Hooks/useRefresh";
import { useTrackedApps } from "../../Hooks/useTrackedApps";
import { PLATFORM_NAMES, PLATFORMS, type StorePlatform } from "../../Model/Platform";
import type { TabProps } from "../../Navigation/Routes";
import { AlertsButton } from "./AlertsButton";
import { RefreshProgressPanel } from "./RefreshProgressPanel";
import { TopMoversList } from "./TopMovers/TopMoversList";
import { TrackedAppList } from "./TrackedAppList";

const SEGMENTS = [
  { value: "apps", label: "My apps" },
  { value: "movers", label: "Top Movers" },
] as const;

export const TrackingScreen = ({ navigation, route }: TabProps<"Tracking">) => {
  const segment = route.params?.segment ?? "apps";
  const hasApps = useTrackedApps().length > 0;
  const [selectedPlatform, setSelectedPlatform] = useState<StorePlatform | null>(null);
  const platform = hasApps ? selectedPlatform : null;
  const { startRefresh } = useManualRefresh();

  return (
    <TabScreen
      title="Tracking"
      actions={
        <>
          {hasApps && <IconButton icon="refresh" label="Refresh ranks" onPress={startRefresh} />}
          <AlertsButton onPress={() => navigation.navigate("Alerts")} />
        </>
      }
    >
      <PageControls>
        <SegmentedControl
          label="View"
          options={SEGMENTS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
        {hasApps && (
          <ChipRow>
            {[null, ...PLATFORMS].map((option) => (
              <Chip
                key={option ?? "all"}
                label={option === null ? "All" : PLATFORM_NAMES[option]}
                isSelected={option === platform}
                onPress={() => setSelectedPlatform(option)}
              />
            ))}
          </ChipRow>
        )}
      </PageControls>
      {segment === "movers" ? (
        <TopMoversList platform={platform} />
      ) : (
        <TrackedAppList
          platform={platform}
          onOpenApp={(appId, chartId) => navigation.navigate("TrackedDetail", { appId, chartId })}
          onOpenSearch={() => navigation.navigate("Search")}
          onClearFilter={() => setSelectedPlatform(null)}
        />
      )}
      <RefreshProgressPanel />
    </TabScreen>
  );
};
