import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Touchable } from "../../Components/Touchable";
import { getCategoryName } from "../../Model/Category";
import { getCountryFlag, getCountryName } from "../../Model/Country";
import { formatPosition } from "../../Model/Rank";
import { findCategoryCell, type CountryRank, type CountryScan } from "../../Model/Scan";
import { applyOpacity, type Theme } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";
import { getRankTier } from "./RankTier";
import { COLUMN_GAP, type TableLayout } from "./useTableLayout";

type RowProps = { scan: CountryScan; listCount: number; layout: TableLayout; onShare(rank: CountryRank): void };

export const RankRow = ({ categoryIds, ...rowProps }: RowProps & { categoryIds: number[] }) => {
  const styles = getStyles(useTheme());
  const { country } = rowProps.scan;
  return (
    <View style={styles.row}>
      <View accessible aria-label={getCountryName(country)} style={styles.country}>
        <AppText variant="heading">{getCountryFlag(country)}</AppText>
        <AppText numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.countryName}>
          {rowProps.layout.showsCountryNames ? getCountryName(country) : country}
        </AppText>
      </View>
      {categoryIds.map((categoryId) => (
        <RankCell key={categoryId} categoryId={categoryId} {...rowProps} />
      ))}
    </View>
  );
};

const RankCell = ({ scan, categoryId, listCount, layout, onShare }: RowProps & { categoryId: number }) => {
  const styles = getStyles(useTheme());
  const { country, scannedAt } = scan;
  const cell = findCategoryCell(scan, categoryId, listCount);
  const chartName = `${getCategoryName(categoryId)}, ${getCountryName(country)}`;
  const frame = [styles.cell, { width: layout.columnWidth }];

  if (cell === null || cell.rank === null) {
    const isSkipped = cell === null && scan.isSkipped;
    const text = cell ? formatPosition(cell) : isSkipped ? "Skipped" : "—";
    return (
      <View accessible aria-label={`${text} in ${chartName}`} style={frame}>
        <AppText
          variant={isSkipped ? "badge" : "label"}
          weight="regular"
          color={isSkipped ? "warning" : "secondaryText"}
          numberOfLines={1}
        >
          {text}
        </AppText>
      </View>
    );
  }

  const { rank } = cell;
  const tier = getRankTier(rank);
  return (
    <Touchable
      aria-label={`#${rank} in ${chartName}`}
      accessibilityHint="Makes a share card"
      hitSlop={{ top: 7, bottom: 7 }}
      onPress={() => onShare({ ...cell, rank, country, scannedAt })}
      style={[frame, styles[tier]]}
    >
      <AppText
        variant="label"
        weight="bold"
        color={tier === "top10" ? "onPrimary" : "primary"}
        isTabular
        numberOfLines={1}
      >
        #{rank}
      </AppText>
    </Touchable>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: COLUMN_GAP },
    country: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8 },
    countryName: { flex: 1 },
    cell: { minHeight: 30, alignItems: "center", justifyContent: "center", borderRadius: 8 },
    top10: { backgroundColor: theme.primary },
    top50: { backgroundColor: applyOpacity(theme.primary, 0.2) },
    ranked: { backgroundColor: applyOpacity(theme.primary, 0.08) },
  });
