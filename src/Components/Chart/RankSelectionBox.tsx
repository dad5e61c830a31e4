import type { AppChange } from "../../Model/AppChange";
import { joinCaption } from "../../Model/Format";
import { formatDayChanges } from "../../Model/History/Markers";
import type { RankLine } from "../../Model/History/RankLine";
import { findSnapshotAt, formatSelectedTime } from "../../Model/History/Selection";
import { formatPosition } from "../../Model/Rank";
import { AppText } from "../AppText";
import { RankChangeLabel } from "../RankChangeLabel";
import { SelectionBox } from "./SelectionBox";

type RankSelectionBoxProps = { line: RankLine; changes: readonly AppChange[]; selectedAt: number | null };

/** The selected time with that day's version or price change, the rank, and its change since the snapshot before. */
export const RankSelectionBox = ({ line, changes, selectedAt }: RankSelectionBoxProps) => {
  if (selectedAt === null) return <SelectionBox label="Drag across the chart to read a rank" />;
  const selected = findSnapshotAt(line.snapshots, selectedAt);
  return (
    <SelectionBox label={joinCaption(formatSelectedTime(selectedAt), formatDayChanges(changes, selectedAt))}>
      <AppText variant="label" weight="bold" isTabular>
        {selected ? formatPosition(selected.snapshot) : "No data"}
      </AppText>
      {selected?.change && <RankChangeLabel change={selected.change} />}
    </SelectionBox>
  );
};
