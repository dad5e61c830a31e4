import { Banner } from "../../Components/Banner";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { usePausedUntil } from "../../Hooks/useRequestQueueStatus";
import { useScanActions, useScanRun } from "../../Hooks/useScan";
import { formatCountryCount } from "../../Model/Country";
import { describeError } from "../../Model/Errors";
import type { ScanTarget } from "../../Model/Scan";
import { PauseBanner } from "../Shared/PauseBanner";

/** Says why the results are incomplete, and offers the action that completes them. */
export const ScanNotice = ({ target, skippedCount }: { target: ScanTarget; skippedCount: number }) => {
  const run = useScanRun(target);
  const { startScan, retrySkipped } = useScanActions(target);
  const isOnline = useIsOnline();
  const isPaused = usePausedUntil() !== null;
  const isRunning = run?.status === "running";

  if (isRunning && isPaused) return <PauseBanner />;

  const problems = [
    run?.status === "failed" && `The scan stopped. ${describeError(run.error)}`,
    skippedCount > 0 && `${formatCountryCount(skippedCount)} skipped.`,
  ].filter(Boolean);
  const canRetry = isOnline && !isRunning && skippedCount > 0;

  return (
    <>
      {run?.status === "stopped" && (
        <Banner
          tone="info"
          icon="pause"
          message={`Scan stopped with ${formatCountryCount(run.pendingCountries.length)} left.`}
          action={
            isOnline
              ? {
                  label: "Resume",
                  onPress: () => startScan({ countries: run.pendingCountries, isExhaustive: run.isExhaustive }),
                }
              : undefined
          }
        />
      )}
      {problems.length > 0 && (
        <Banner
          message={problems.join(" ")}
          action={canRetry ? { label: "Retry skipped", onPress: () => retrySkipped() } : undefined}
        />
      )}
    </>
  );
};
