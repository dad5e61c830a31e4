import { ProgressBar } from "../../Components/ProgressBar";
import { useNow } from "../../Hooks/useNow";
import { usePausedUntil, useRequestSpacingMs } from "../../Hooks/useRequestQueueStatus";
import { formatCountryCount } from "../../Model/Country";
import { formatDuration, SECOND_MS } from "../../Model/Time";

type ScanProgressProps = { completedCount: number; totalCount: number; requestsPerCountry: number };

export const ScanProgress = ({ completedCount, totalCount, requestsPerCountry }: ScanProgressProps) => {
  const pausedUntil = usePausedUntil();
  const spacingMs = useRequestSpacingMs();
  const now = useNow(SECOND_MS);
  const remainingMs = (totalCount - completedCount) * requestsPerCountry * spacingMs;
  return (
    <ProgressBar
      label={`Scanned ${completedCount} of ${formatCountryCount(totalCount)}`}
      detail={
        pausedUntil === null
          ? `About ${formatDuration(remainingMs)} left`
          : `Rate limited · ${formatDuration(pausedUntil - now)}`
      }
      completedCount={completedCount}
      totalCount={totalCount}
    />
  );
};
