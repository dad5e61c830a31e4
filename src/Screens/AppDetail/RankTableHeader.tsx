import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "../../Components/AppText";
import { Icon } from "../../Components/Icon";
import { ListCell } from "../../Components/List";
import { Touchable } from "../../Components/Touchable";
import { getCategoryName, getShortCategoryName } from "../../Model/Category";
import type { ScanSort } from "../../Model/Scan";
import { TOUCH_TARGET } from "../../Theme/Layout";
import { COLUMN_GAP, type TableLayout } from "./useTableLayout";

type SortProps = { sort: ScanSort; onChangeSort(sort: ScanSort): void };

export const RankTableHeader = ({
  categoryIds,
  layout,
  ...sortProps
}: SortProps & { categoryIds: number[]; layout: TableLayout }) => (
  <ListCell isFirst isLast={false}>
    <View style={styles.row}>
      <ColumnHeader column="country" style={styles.countryColumn} {...sortProps} />
      {categoryIds.map((categoryId) => (
        <ColumnHeader key={categoryId} column={categoryId} style={{ width: layout.columnWidth }} {...sortProps} />
      ))}
    </View>
  </ListCell>
);

type ColumnHeaderProps = SortProps & { column: ScanSort["column"]; style: StyleProp<ViewStyle> };

const ColumnHeader = ({ column, sort, onChangeSort, style }: ColumnHeaderProps) => {
  const direction = sort.column === column ? sort.direction : null;
  return (
    <Touchable
      aria-label={`Sort by ${column === "country" ? "country" : getCategoryName(column)}`}
      accessibilityValue={direction ? { text: direction === "asc" ? "ascending" : "descending" } : undefined}
      onPress={() => onChangeSort({ column, direction: direction === "asc" ? "desc" : "asc" })}
      style={[styles.column, style]}
    >
      <AppText variant="badge" color={direction ? "primary" : "secondaryText"} numberOfLines={1} style={styles.label}>
        {column === "country" ? "Country" : getShortCategoryName(column)}
      </AppText>
      {direction && <Icon name={direction === "asc" ? "chevron-up" : "chevron-down"} size={12} color="primary" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: COLUMN_GAP },
  column: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  countryColumn: { flex: 1, justifyContent: "flex-start" },
  label: { flexShrink: 1 },
});
