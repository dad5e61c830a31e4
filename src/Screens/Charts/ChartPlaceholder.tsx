import { EmptyState, ErrorState } from "../../Components/EmptyState";
import { PageScrollView } from "../../Components/Page";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { MAC_FEED_NOTICE } from "../../Model/Chart";
import { DailyListSkeleton } from "./DailyListSkeleton";

export const UnpublishedChartNotice = ({ onShowFreeList }: { onShowFreeList(): void }) => (
  <PageScrollView>
    <EmptyState
      icon="laptop-off"
      title={MAC_FEED_NOTICE}
      action={{ label: "Show free Mac apps", onPress: onShowFreeList }}
    />
  </PageScrollView>
);

type ChartPlaceholderProps = { isEmpty: boolean; error: Error | null; onRetry(): void };

/** For a published chart without rows: it loaded empty (`isEmpty`), or it has not loaded. */
export const ChartPlaceholder = ({ isEmpty, error, onRetry }: ChartPlaceholderProps) => {
  const isOnline = useIsOnline();
  if (isEmpty) {
    return (
      <EmptyState
        icon="podium"
        title="Apple lists no apps in this chart."
        message="This happens in smaller stores. Try another category or country."
        action={{ label: "Check again", icon: "refresh", onPress: onRetry }}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="This chart was never loaded."
        message="It will load when you reconnect. Charts that you opened before are still available."
      />
    );
  }
  if (error) return <ErrorState title="This chart didn't load." error={error} onRetry={onRetry} />;
  return <DailyListSkeleton />;
};
