import max from "lodash/max";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { EmptyState } from "../../Components/EmptyState";
import { PLATFORM_ICONS } from "../../Components/Icon";
import { PageScrollView } from "../../Components/Page";
import { PageList } from "../../Components/PageList";
import { PullToRefresh } from "../../Components/PullToRefresh";
import { UntrackDialog } from "../../Components/UntrackDialog";
import { useNow } from "../../Hooks/useNow";
import { useManualRefresh } from "../../Hooks/useRefresh";
import { useTrackingSummaries, useUntrackApp } from "../../Hooks/useTrackedApps";
import type { ChartId } from "../../Model/Chart";
import { PLATFORM_NAMES, type StorePlatform } from "../../Model/Platform";
import type { TrackedApp } from "../../Model/TrackedApp";
import { GAP } from "../../Theme/Layout";
import { RefreshBanner } from "../Shared/RefreshBanner";
import { TrackedAppRow } from "./TrackedAppRow";

type TrackedAppListProps = {
  platform: StorePlatform | null;
  onOpenApp(appId: string, chartId: ChartId | undefined): void;
  onOpenSearch(): void;
  onClearFilter(): void;
};

const EmptyList = ({ platform, onOpenSearch, onClearFilter }: Omit<TrackedAppListProps, "onOpenApp">) => (
  <PageScrollView>
    {platform === null ? (
      <EmptyState
        icon="chart-timeline-variant"
        title="Track an app from Search."
        message="Chartcrest records its rank in your countries, and alerts you when it moves."
        action={{ label: "Find an app", icon: "magnify", onPress: onOpenSearch }}
      />
    ) : (
      <EmptyState
        icon={PLATFORM_ICONS[platform]}
        title={`No apps tracked on ${PLATFORM_NAMES[platform]}`}
        message="Open a tracked app to choose the platforms whose charts it follows."
        action={{ label: "Show all apps", onPress: onClearFilter }}
      />
    )}
  </PageScrollView>
);

export const TrackedAppList = ({ onOpenApp, ...props }: TrackedAppListProps) => {
  const summaries = useTrackingSummaries(props.platform);
  const now = useNow();
  const { startRefresh, isRefreshing } = useManualRefresh();
  const untrackApp = useUntrackApp();
  // `app` stays set after `isConfirming` is cleared, so the dialog keeps its title while it fades out.
  const [deletion, setDeletion] = useState<{ app: TrackedApp; isConfirming: boolean } | null>(null);
  const lastUpdatedAt = max(summaries.map(({ bestSeries }) => bestSeries?.refreshedAt)) ?? null;

  return (
    <>
      {summaries.length === 0 ? (
        <EmptyList {...props} />
      ) : (
        <PageList
          testID="tracked-app-list"
          data={summaries}
          keyExtractor={({ app }) => app.id}
          refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={startRefresh} />}
          ListHeaderComponent={<RefreshBanner lastUpdatedAt={lastUpdatedAt} style={styles.banner} />}
          renderItem={({ item: summary }) => (
            // The key discards the swipe state when FlashList recycles the row for another app.
            <TrackedAppRow
              key={summary.app.id}
              summary={summary}
              now={now}
              onPress={() => onOpenApp(summary.app.id, summary.bestSeries?.chartId)}
              onDelete={() => setDeletion({ app: summary.app, isConfirming: true })}
            />
          )}
        />
      )}
      {deletion && (
        <UntrackDialog
          appName={deletion.app.name}
          isVisible={deletion.isConfirming}
          onClose={() => setDeletion({ ...deletion, isConfirming: false })}
          onConfirm={() => untrackApp(deletion.app.id)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: { paddingBottom: GAP },
});
