import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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
/** The longest count that fits half of a 320-point screen in the large type. */
const MAX_LARGE_COUNT_LENGTH = 6;

type TotalCardProps = { metric: SalesMetric; label?: string; value: string; isCompact?: boolean; children?: ReactNode };

const TotalCard = ({ metric, label = METRIC_STYLES[metric].label, value, isCompact, children }: TotalCardProps) => {
  const color = getSeriesColor(useTheme(), METRIC_STYLES[metric].colorIndex);
  return (
    <Card accentColor={color} style={styles.card}>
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
  const isCompact = Math.max(downloads.length, updates.length) > MAX_LARGE_COUNT_LENGTH;
  return (
    <>
      <View style={styles.row}>
        <TotalCard metric="downloads" value={downloads} isCompact={isCompact} />
        <TotalCard metric="updates" value={updates} isCompact={isCompact} />
      </View>
      <View style={styles.row}>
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
      </View>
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
  card: { flex: 1 },
  content: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", marginVertical: -3 },
  total: { maxWidth: "100%" },
  otherCurrencies: { flexGrow: 1, alignItems: "flex-end" },
});
