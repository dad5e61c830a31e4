import { IconButton } from "../../Components/IconButton";
import type { RankHistory } from "../../Hooks/useHistory";
import { useShowToast } from "../../Hooks/useShowToast";
import { findSnapshotAt } from "../../Model/History/Selection";
import type { SeriesState } from "../../Model/Snapshot";
import type { TrackedApp } from "../../Model/TrackedApp";
import type { ModalProps } from "../../Navigation/Routes";

type ShareButtonProps = {
  app: TrackedApp;
  series: SeriesState | null;
  history: RankHistory;
  selectedAt: number | null;
  navigation: ModalProps<"TrackedDetail">["navigation"];
};

/** Opens the share card with the selected rank, or the latest one. */
export const ShareButton = ({ app, series, history, selectedAt, navigation }: ShareButtonProps) => {
  const showToast = useShowToast();

  const openShareCard = () => {
    const snapshots = history.lines[0]?.snapshots ?? [];
    const snapshot = selectedAt === null ? series?.latest : findSnapshotAt(snapshots, selectedAt)?.snapshot;
    if (!series || !snapshot?.rank) return showToast("There is no rank to share here. Pick a point that has one.");
    const { id, name, seller, iconUrl } = app;
    navigation.navigate("ShareCard", {
      app: { id, name, seller, iconUrl },
      chartId: series.chartId,
      rank: snapshot.rank,
      rankedAt: snapshot.takenAt,
    });
  };

  return <IconButton icon="export-variant" label="Share rank" color="onHeader" onPress={openShareCard} />;
};
