import { EmptyState } from "../../Components/EmptyState";
import { ListSection } from "../../Components/List";
import { useAddNeighbor, useNeighbors } from "../../Hooks/useNeighbors";
import type { ChartEntry } from "../../Model/Chart";
import { formatChartLabel } from "../../Model/ChartLabel";
import { joinCaption } from "../../Model/Format";
import { CandidateRow, type CandidateListProps } from "./CandidateRow";

/** Each row has its own mutation, so that several lookups can be pending at once. */
const NeighborRow = ({ entry, ownerAppId, chartId, ...rowProps }: CandidateListProps & { entry: ChartEntry }) => {
  const { mutate: addNeighbor, isPending } = useAddNeighbor(ownerAppId, chartId.country);
  const { appId, name, iconUrl, rank, seller } = entry;
  return (
    <CandidateRow
      {...rowProps}
      app={{ id: appId, name, iconUrl }}
      caption={joinCaption(`#${rank}`, seller)}
      isAdding={isPending}
      onAdd={() => addNeighbor(appId)}
    />
  );
};

export const NeighborList = (props: CandidateListProps) => {
  const neighbors = useNeighbors(props.ownerAppId, props.chartId);
  if (neighbors.length === 0) return <EmptyState icon="magnify" title="Search for an app to compare with." />;
  return (
    <ListSection title={`Closest in ${formatChartLabel(props.chartId)}`}>
      {neighbors.map((entry) => (
        <NeighborRow key={entry.appId} {...props} entry={entry} />
      ))}
    </ListSection>
  );
};
