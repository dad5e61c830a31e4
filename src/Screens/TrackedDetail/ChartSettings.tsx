import xor from "lodash/xor";
import { PLATFORM_ICONS } from "../../Components/Icon";
import { ListRow, ListSection, SwitchRow } from "../../Components/List";
import { MAC_FEED_NOTICE } from "../../Model/Chart";
import { MAX_TRACKED_COUNTRIES } from "../../Model/Country";
import { PLATFORM_NAMES, PLATFORMS } from "../../Model/Platform";
import type { TrackedApp, TrackingOptions } from "../../Model/TrackedApp";

type ChartSettingsProps = {
  app: TrackedApp;
  onChange(changes: Partial<TrackingOptions>): void;
  onEditCountries(): void;
};

export const ChartSettings = ({ app, onChange, onEditCountries }: ChartSettingsProps) => {
  const { trackedPlatforms, tracksGrossing } = app;
  const platforms = PLATFORMS.filter((platform) => [...app.platforms, ...trackedPlatforms].includes(platform));
  return (
    <ListSection title="Tracked charts" footer={platforms.includes("mac") ? MAC_FEED_NOTICE : undefined}>
      <ListRow
        icon="earth"
        title="Countries"
        value={`${app.countries.length} of ${MAX_TRACKED_COUNTRIES}`}
        hasChevron
        onPress={onEditCountries}
      />
      {platforms.map((platform) => (
        <SwitchRow
          key={platform}
          icon={PLATFORM_ICONS[platform]}
          title={PLATFORM_NAMES[platform]}
          isOn={trackedPlatforms.includes(platform)}
          onChange={() => onChange({ trackedPlatforms: xor(trackedPlatforms, [platform]) })}
        />
      ))}
      <SwitchRow
        icon="cash-multiple"
        title="Top Grossing"
        isOn={tracksGrossing}
        onChange={(isOn) => onChange({ tracksGrossing: isOn })}
      />
    </ListSection>
  );
};
