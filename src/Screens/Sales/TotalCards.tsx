import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { Touchable } from "../../Components/Touchable";
import { formatCount, formatNumber } from "../../Model/Format";
import type { Proceeds, SalesTotals } from "../../Model/Sales/DaySummary";
import { formatMoney } from "../../Model/Sales/Money";
import type { SalesMetric } from "../../Model/Sales/Trend";
import { GAP } from "../../Theme/Layout";
import { getSeriesColor } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";
import { METRIC_STYLES } from "./Metrics";
import { ProceedsSheet } from "./ProceedsSheet";

const SECONDARY_CURRENCY_COUNT = 2;
const MAX_NARROW_WIDTH = 360;

/** Chooses the smaller type, and then one card a row, so that a count of `countLength` characters is never cut off. */
const getCountLayout = (countLength: number, windowWidth: number) => {
  const isNarrow = windowWidth <= MAX_NARROW_WIDTH;
  return { isCompact: isNarrow || countLength > 7, isStacked: countLength > (isNarrow ? 7 : 10) };
};

type TotalCardProps = {
  metric: SalesMetric;
  label?: string;
  value: string;
  isCompact: boolean;
  isHalfWidth?: boolean;
  children?: ReactNode;
};

const TotalCard = ({
  metric,
  label = METRIC_STYLES[metric].label,
  value,
  isCompact,
  isHalfWidth,
  children,
}: TotalCardProps) => {
  const color = getSeriesColor(useTheme(), METRIC_STYLES[metric].colorIndex);
  return (
    <Card accentColor={color} style={isHalfWidth && styles.halfCard}>
      <View style={styles.content}>
        <View accessible aria-label={`${label}: ${value}`} style={styles.total}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText
            variant={isCompact ? "number" : "largeNumber"}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ color }}
          >
            {value}
          </AppText>
        </View>
        {children}
      </View>
    </Card>
  );
};

const OtherCurrencies = ({ proceeds, onPress }: { proceeds: Proceeds[]; onPress(): void }) => {
  const hiddenCount = proceeds.length - SECONDARY_CURRENCY_COUNT;
  return (
    <Touchable hitSlop={14} onPress={onPress} style={styles.otherCurrencies}>
      {proceeds.slice(0, SECONDARY_CURRENCY_COUNT).map((money) => (
        <AppText key={money.currency} variant="caption" color="secondaryText" isTabular>
          {formatMoney(money)}
        </AppText>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" weight="semibold" color="primary">
          {formatCount(hiddenCount, "more currency", "more currencies")}
        </AppText>
      )}
    </Touchable>
  );
};

export const TotalCards = ({ totals }: { totals: SalesTotals }) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [mainProceeds, ...otherProceeds] = totals.proceeds;
  const [downloads, updates] = [formatNumber(totals.downloads), formatNumber(totals.updates)];
  const { width } = useWindowDimensions();
  const { isCompact, isStacked } = getCountLayout(Math.max(downloads.length, updates.length), width);
  return (
    <>
      <View style={isStacked ? styles.column : styles.row}>
        <TotalCard metric="downloads" value={downloads} isCompact={isCompact} isHalfWidth={!isStacked} />
        <TotalCard metric="updates" value={updates} isCompact={isCompact} isHalfWidth={!isStacked} />
      </View>
      <TotalCard
        metric="proceeds"
        label="Estimated proceeds"
        value={mainProceeds ? formatMoney(mainProceeds) : "None"}
        isCompact={isCompact}
      >
        {otherProceeds.length > 0 && (
          <OtherCurrencies proceeds={otherProceeds} onPress={() => setIsSheetVisible(true)} />
        )}
      </TotalCard>
      <ProceedsSheet
        title="Estimated proceeds"
        proceeds={totals.proceeds}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP },
  column: { gap: GAP },
  halfCard: { flex: 1 },
  content: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", marginVertical: -3 },
  total: { maxWidth: "100%" },
  otherCurrencies: { flexGrow: 1, alignItems: "flex-end" },
});
