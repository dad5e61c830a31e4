import { EmptyState } from "../../../Components/EmptyState";
import { useSettings } from "../../../Hooks/useSettings";
import { useTrackedApps } from "../../../Hooks/useTrackedApps";
import { MAC_FEED_NOTICE } from "../../../Model/Chart";
import { PLATFORM_NAMES, type StorePlatform } from "../../../Model/Platform";
import { describeFirstComparison, type TopMovers } from "../../../Model/TopMovers";

type TopMoversPlaceholderProps = { movers: TopMovers; platform: StorePlatform | null; now: number; onSearch(): void };

/** Explains why no chart can be compared. */
export const TopMoversPlaceholder = ({ movers, platform, now, onSearch }: TopMoversPlaceholderProps) => {
  const trackedApps = useTrackedApps();
  const { refreshHours } = useSettings();

  if (!trackedApps.some((app) => platform === null || app.trackedPlatforms.includes(platform))) {
    return (
      <EmptyState
        icon="swap-vertical"
        title={`Track an app${platform ? ` on ${PLATFORM_NAMES[platform]}` : ""} to see Top Movers.`}
        message="They are the apps that rise and fall the most in the charts that you track."
        action={{ label: "Find an app", icon: "magnify", onPress: onSearch }}
      />
    );
  }
  if (movers.chartCount === 0) return <EmptyState icon="laptop-off" title={MAC_FEED_NOTICE} />;
  return (
    <EmptyState
      icon="clock-outline"
      title="Nothing to compare yet"
      message={describeFirstComparison(movers.oldestListTakenAt, refreshHours, now)}
    />
  );
};
