import type { AppChange } from "../../Model/AppChange";
import { joinCaption } from "../../Model/Format";
import { formatDayChanges } from "../../Model/History/Markers";
import type { RankLine } from "../../Model/History/RankLine";
import { findSnapshotAt, formatSelectedTime } from "../../Model/History/Selection";
import { formatPosition } from "../../Model/Rank";
import { AppText } from "../AppText";
import { RankChangeLabel } from "../RankChangeLabel";
import { LineSwatch } from "./LineSwatch";
import { SelectionBox } from "./SelectionBox";

type RankSelectionBoxProps = {
  line: RankLine;
  changes: readonly AppChange[];
  selectedAt: number | null;
  /** Shows the colour of `line` and no change, since the legend gives another change for the same app. */
  isComparing?: boolean;
};

/** The selected time with that day's version or price change, the rank, and its change since the snapshot before. */
export const RankSelectionBox = ({ line, changes, selectedAt, isComparing }: RankSelectionBoxProps) => {
  if (selectedAt === null) return <SelectionBox label="Drag across the chart to read a rank" />;
  const selected = findSnapshotAt(line.snapshots, selectedAt);
  return (
    <SelectionBox label={joinCaption(formatSelectedTime(selectedAt), formatDayChanges(changes, selectedAt))}>
      {isComparing && <LineSwatch colorIndex={line.colorIndex} />}
      <AppText variant="label" weight="bold" isTabular>
        {selected ? formatPosition(selected.snapshot) : "No data"}
      </AppText>
      {!isComparing && selected?.change && <RankChangeLabel change={selected.change} />}
    </SelectionBox>
  );
};
