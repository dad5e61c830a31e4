import { ProgressBar } from "../../Components/ProgressBar";
import { usePausedUntil, useRequestSpacingMs } from "../../Hooks/useRequestQueueStatus";
import { formatCountryCount } from "../../Model/Country";
import type { ScanRun, ScanTarget } from "../../Model/Scan";
import { countRequestsPerCountry } from "../../Model/ScanCost";
import { formatDuration } from "../../Model/Time";

export const ScanProgress = ({ target, run }: { target: ScanTarget; run: ScanRun }) => {
  const isPaused = usePausedUntil() !== null;
  const spacingMs = useRequestSpacingMs();
  const { totalCount, pendingCountries, isExhaustive } = run;
  const completedCount = totalCount - pendingCountries.length;
  const remainingMs = pendingCountries.length * countRequestsPerCountry(target, isExhaustive) * spacingMs;
  return (
    <ProgressBar
      label={`Scanned ${completedCount} of ${formatCountryCount(totalCount)}`}
      detail={isPaused ? "Paused" : `About ${formatDuration(remainingMs)} left`}
      completedCount={completedCount}
      totalCount={totalCount}
    />
  );
};
