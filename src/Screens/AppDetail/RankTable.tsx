import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListCell } from "../../Components/List";
import { PageList } from "../../Components/PageList";
import { OVERALL_CATEGORY_ID } from "../../Model/Category";
import type { CountryCode } from "../../Model/Country";
import { sortRankedScans, type CountryRank, type CountryScan, type ScanSort } from "../../Model/Scan";
import { GAP } from "../../Theme/Layout";
import { RankRow } from "./RankRow";
import { RankTableFooter } from "./RankTableFooter";
import { RankTableHeader } from "./RankTableHeader";
import { useTableLayout } from "./useTableLayout";

type RankTableProps = {
  /** Scrolls with the table, above it. */
  header: ReactNode;
  scans: CountryScan[];
  categoryIds: number[];
  listCount: number;
  unrankedCountries: CountryCode[];
  onShare(rank: CountryRank): void;
};

export const RankTable = ({ header, scans, categoryIds, listCount, unrankedCountries, onShare }: RankTableProps) => {
  const layout = useTableLayout(categoryIds);
  const [chosenSort, setChosenSort] = useState<ScanSort | null>(null);
  const isChosenSortValid =
    chosenSort !== null && (chosenSort.column === "country" || categoryIds.includes(chosenSort.column));
  const sort: ScanSort = isChosenSortValid
    ? chosenSort
    : { column: categoryIds[0] ?? OVERALL_CATEGORY_ID, direction: "asc" };
  const rankedScans = sortRankedScans(scans, sort);
  const hasRows = rankedScans.length > 0;

  return (
    <PageList
      data={rankedScans}
      keyExtractor={(scan) => scan.country}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{header}</View>
          {hasRows && (
            <RankTableHeader categoryIds={categoryIds} layout={layout} sort={sort} onChangeSort={setChosenSort} />
          )}
        </>
      }
      ListFooterComponent={<RankTableFooter hasRows={hasRows} unrankedCountries={unrankedCountries} />}
      // The header and footer round the card's corners, so no row depends on the row count.
      renderItem={({ item: scan }) => (
        <ListCell isFirst={false} isLast={false}>
          <RankRow scan={scan} categoryIds={categoryIds} listCount={listCount} layout={layout} onShare={onShare} />
        </ListCell>
      )}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: GAP, paddingVertical: GAP },
});
