import compact from "lodash/compact";
import { Banner, OfflineBanner } from "../../Components/Banner";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useNow } from "../../Hooks/useNow";
import { useSalesSync } from "../../Hooks/useSales";
import { describeError } from "../../Model/Errors";
import type { SalesDashboard } from "../../Model/Sales/Dashboard";
import { formatReportDays } from "../../Model/Sales/ReportDay";
import { isCredentialError } from "../../Model/Sales/SalesError";
import { SyncProgressCard } from "./SyncProgressCard";

/** A routine refresh of up to this many days is over too soon for a progress bar. */
const MAX_ROUTINE_DAY_COUNT = 5;

type SalesNoticesProps = { dashboard: SalesDashboard; syncedAt: number | null; onReconnect(): void };

const SyncNotice = ({ dashboard: { missingDays }, syncedAt, onReconnect }: SalesNoticesProps) => {
  const { progress, error, refresh, stop } = useSalesSync();
  const isOnline = useIsOnline();
  const now = useNow();
  const gapMessage = missingDays.length > 0 ? `These totals are missing ${formatReportDays(missingDays)}.` : null;
  const hasProblem = error !== null || gapMessage !== null;

  if (!isOnline) {
    return (
      <>
        <OfflineBanner lastUpdatedAt={syncedAt} now={now} />
        {gapMessage !== null && <Banner message={gapMessage} />}
      </>
    );
  }
  if (progress && (hasProblem || progress.totalCount > MAX_ROUTINE_DAY_COUNT)) {
    return <SyncProgressCard progress={progress} onStop={stop} />;
  }
  if (!hasProblem) return null;

  const message = compact([gapMessage, error !== null && describeError(error)]).join(" ");
  return isCredentialError(error) ? (
    <Banner icon="key-alert-outline" message={message} action={{ label: "Reconnect", onPress: onReconnect }} />
  ) : (
    <Banner message={message} action={{ label: "Retry", onPress: () => void refresh() }} />
  );
};

/** Everything that makes the figures below incomplete or old. */
export const SalesNotices = (props: SalesNoticesProps) => {
  const { pendingDays } = props.dashboard;
  const { error } = useSalesSync();
  // Without a successful refresh, Apple may have published these days since.
  const isPendingCurrent = useIsOnline() && error === null;
  return (
    <>
      <SyncNotice {...props} />
      {isPendingCurrent && pendingDays.length > 0 && (
        <Banner
          tone="info"
          icon="clock-outline"
          message={`Apple hasn't published ${formatReportDays(pendingDays)} yet. Reports usually arrive by 08:00 Pacific Time.`}
        />
      )}
    </>
  );
};
