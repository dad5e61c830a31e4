import { Banner } from "../../Components/Banner";
import { useNow } from "../../Hooks/useNow";
import type { TrackingMerge } from "../../Model/Backup/planMerge";
import { joinCountryNames, MAX_TRACKED_COUNTRIES } from "../../Model/Country";
import { HISTORY_RETENTION_MS } from "../../Model/Snapshot";
import { DAY_MS } from "../../Model/Time";
import { MAX_COMPETITORS } from "../../Model/TrackedApp";

const listLimitWarnings = ({ app, skippedCountries, skippedCompetitorNames }: TrackingMerge): string[] => {
  const warnings: string[] = [];
  if (skippedCountries.length > 0) {
    const names = joinCountryNames(skippedCountries);
    warnings.push(
      `${app.name} can track ${MAX_TRACKED_COUNTRIES} countries. The history for ${names} is restored, but not refreshed.`,
    );
  }
  if (skippedCompetitorNames.length > 0) {
    const names = skippedCompetitorNames.join(", ");
    warnings.push(
      `${app.name} can have ${MAX_COMPETITORS} competitors, so ${names} will be left out. Remove others first to make room.`,
    );
  }
  return warnings;
};

type RestoreWarningsProps = { merges: TrackingMerge[]; firstTakenAt: number | null };

/** Names everything in a backup that a restore will skip, before the user starts it. */
export const RestoreWarnings = ({ merges, firstTakenAt }: RestoreWarningsProps) => {
  const now = useNow();
  const hasExpiredHistory = firstTakenAt !== null && firstTakenAt < now - HISTORY_RETENTION_MS;
  return (
    <>
      {merges.flatMap(listLimitWarnings).map((warning, index) => (
        <Banner key={index} message={warning} />
      ))}
      {hasExpiredHistory && (
        <Banner
          tone="info"
          message={`Chartcrest keeps ${HISTORY_RETENTION_MS / DAY_MS} days of history. Older ranks stay only in this file, so keep it.`}
        />
      )}
    </>
  );
};
