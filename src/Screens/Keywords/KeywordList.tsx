import type { ReactNode } from "react";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Banner } from "../../Components/Banner";
import { EmptyState } from "../../Components/EmptyState";
import { ListCell } from "../../Components/List";
import { PageList } from "../../Components/PageList";
import { useCompetitorKeywords } from "../../Hooks/useKeywords";
import { filterKeywords, type Keyword, type KeywordFilter } from "../../Model/Keywords/Keyword";
import { findKeywordGaps } from "../../Model/Keywords/KeywordGap";
import { hasThaiText } from "../../Model/Keywords/Tokens";
import type { AppListing } from "../../Model/StoreApp";
import { GAP, KEYBOARD_CLEARANCE } from "../../Theme/Layout";
import { EmptyGap, GapNotes } from "./GapStates";
import { KeywordControls, type KeywordSelection } from "./KeywordControls";
import { KeywordRow } from "./KeywordRow";

type KeywordListProps = {
  listing: AppListing;
  keywords: Keyword[];
  isTracked: boolean;
  selection: KeywordSelection;
  onChangeSelection(selection: KeywordSelection): void;
  onAddCompetitor(): void;
  /** Scrolls with the list, above its controls. */
  children: ReactNode;
};

/** Keeps the subtitle field and the hint under it above the keyboard. */
const KeyboardAwareScroller = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />
);

export const KeywordList = (props: KeywordListProps) => {
  const { listing, keywords, isTracked, selection, onChangeSelection, onAddCompetitor, children } = props;
  const gap = useCompetitorKeywords(listing.id, listing.country);
  const { showsGap } = selection;
  // The gap appears once, when every competitor has settled, because each arrival would reorder it.
  const competitors = gap.isLoading ? [] : gap.competitors;
  const rows = showsGap ? findKeywordGaps(keywords, competitors, selection) : filterKeywords(keywords, selection);

  const header = (
    <View style={styles.header}>
      {children}
      <KeywordControls selection={selection} onChange={onChangeSelection} isTracked={isTracked} matches={rows} />
      {hasThaiText(listing.name + listing.description) && (
        <Banner tone="info" message="Thai is split only at spaces, so one keyword can hold several words." />
      )}
      {showsGap && <GapNotes gap={gap} country={listing.country} />}
    </View>
  );

  return (
    <PageList
      data={rows}
      keyExtractor={({ text }) => text}
      renderScrollComponent={KeyboardAwareScroller}
      ListHeaderComponent={header}
      ListEmptyComponent={
        showsGap ? <EmptyGap gap={gap} onAddCompetitor={onAddCompetitor} /> : <NoKeywords filter={selection} />
      }
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
          <KeywordRow keyword={item} maxCount={rows[0]?.count ?? item.count} />
        </ListCell>
      )}
    />
  );
};

const NoKeywords = ({ filter: { source, kind } }: { filter: KeywordFilter }) => (
  <EmptyState
    icon="text-search"
    title={`No ${kind ?? "keyword"}s in the ${source ?? "listing"}`}
    message={source === "subtitle" ? "Add the subtitle above to count its words." : undefined}
  />
);

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: GAP },
});
