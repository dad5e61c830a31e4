import { useState } from "react";
import { Banner } from "../../Components/Banner";
import { Dialog } from "../../Components/Dialog";
import { ModalScreen } from "../../Components/ModalScreen";
import { PageControls, PageScrollView } from "../../Components/Page";
import { SearchField } from "../../Components/SearchField";
import { useCompetitors, useRemoveCompetitor } from "../../Hooks/useCompetitors";
import { useIsOnline } from "../../Hooks/useIsOnline";
import { useSearchText } from "../../Hooks/useSearch";
import type { ChartId } from "../../Model/Chart";
import type { Competitor, TrackedApp } from "../../Model/TrackedApp";
import { CompetitorSlots } from "./CompetitorSlots";
import { NeighborList } from "./NeighborList";
import { SearchResults } from "./SearchResults";

type CompetitorPickerProps = { owner: TrackedApp; chartId: ChartId; onClose(): void };

export const CompetitorPicker = ({ owner, chartId, onClose }: CompetitorPickerProps) => {
  const competitors = useCompetitors(owner.id);
  const removeCompetitor = useRemoveCompetitor(owner.id);
  const isOnline = useIsOnline();
  const { text, query, changeText, submitText } = useSearchText();
  const [competitorToRemove, setCompetitorToRemove] = useState<Competitor | null>(null);
  const listProps = { ownerAppId: owner.id, chartId, competitors, onRemove: setCompetitorToRemove };

  return (
    <ModalScreen title="Competitors" onClose={onClose}>
      <PageControls>
        <SearchField
          label="Search for a competitor"
          placeholder="App name, ID or link"
          value={text}
          isDisabled={!isOnline}
          onChangeText={changeText}
          onSubmitEditing={() => submitText(text)}
        />
        {!isOnline && <Banner icon="cloud-off-outline" message="Offline — adding a competitor needs a connection." />}
      </PageControls>
      <PageScrollView>
        <CompetitorSlots owner={owner} competitors={competitors} onRemove={setCompetitorToRemove} />
        {query !== "" && isOnline ? <SearchResults {...listProps} query={query} /> : <NeighborList {...listProps} />}
      </PageScrollView>
      {competitorToRemove && (
        <Dialog
          isVisible
          isDestructive
          title={`Remove ${competitorToRemove.name}?`}
          message="Its rank history will be deleted, unless you also follow it elsewhere."
          confirmLabel="Remove"
          onConfirm={() => {
            removeCompetitor(competitorToRemove.id);
            setCompetitorToRemove(null);
          }}
          onClose={() => setCompetitorToRemove(null)}
        />
      )}
    </ModalScreen>
  );
};
