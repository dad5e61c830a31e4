import { RankChangeLabel } from "../../Components/RankChangeLabel";
import { StatRow } from "../../Components/StatRow";
import { AppText } from "../../Components/AppText";
import { getHistoryStats, type RangeDayCount } from "../../Model/History/HistoryRange";
import { MAX_SNAPSHOT_INTERVAL_MS } from "../../Model/History/Segments";
import { formatPosition, type ChartPosition } from "../../Model/Rank";
import type { Snapshot } from "../../Model/Snapshot";
import { formatDay } from "../../Model/Time";

const MutedValue = ({ text }: { text: string }) => (
  <AppText variant="number" color="secondaryText" isTabular>
    {text}
  </AppText>
);

const renderPosition = (position: ChartPosition | undefined) => {
  if (!position) return <MutedValue text="—" />;
  return position.rank === null ? <MutedValue text={formatPosition(position)} /> : formatPosition(position);
};

type HistoryStatsProps = { snapshots: readonly Snapshot[]; dayCount: RangeDayCount; rangeStart: number; now: number };

/** Now, best and change. Where the history does not reach an end of the range, the caption gives the actual date. */
export const HistoryStats = ({ snapshots, dayCount, rangeStart, now }: HistoryStatsProps) => {
  const { first, latest, best, change } = getHistoryStats(snapshots) ?? {};
  const startsLate = first && first.takenAt - rangeStart > MAX_SNAPSHOT_INTERVAL_MS;
  const endsEarly = latest && now - latest.takenAt > MAX_SNAPSHOT_INTERVAL_MS;
  const changeLabel = startsLate ? `Since ${formatDay(first.takenAt)}` : `${dayCount} days`;
  return (
    <StatRow
      stats={[
        { label: endsEarly ? `On ${formatDay(latest.takenAt)}` : "Now", value: renderPosition(latest) },
        { label: "Best", value: renderPosition(best) },
        {
          label: change ? changeLabel : "Change",
          value:
            change && change.kind !== "unranked" ? (
              <RankChangeLabel change={change} variant="number" />
            ) : (
              <MutedValue text="—" />
            ),
        },
      ]}
    />
  );
};
