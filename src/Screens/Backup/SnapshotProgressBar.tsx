import { ProgressBar } from "../../Components/ProgressBar";
import type { SnapshotProgress } from "../../Hooks/useBackup";
import { formatCount, formatNumber } from "../../Model/Format";

export const SnapshotProgressBar = ({ progress }: { progress: SnapshotProgress }) => {
  const { completedCount, totalCount } = progress;
  return (
    <ProgressBar
      label={`${formatNumber(completedCount)} of ${formatCount(totalCount, "rank")}`}
      detail={completedCount < totalCount ? `${Math.floor((100 * completedCount) / totalCount)}%` : "Finishing…"}
      {...progress}
    />
  );
};
