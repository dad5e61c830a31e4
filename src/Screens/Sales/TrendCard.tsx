import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Card } from "../../Components/Card";
import { SelectionBox } from "../../Components/Chart/SelectionBox";
import { PickerChip } from "../../Components/PickerChip";
import { SegmentedControl } from "../../Components/SegmentedControl";
import type { TrendDay } from "../../Model/Sales/Dashboard";
import { formatReportWeekday } from "../../Model/Sales/ReportDay";
import { buildTrend, SALES_METRICS, type SalesMetric } from "../../Model/Sales/Trend";
import { getSeriesColor } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";
import { METRIC_STYLES } from "./Metrics";
import { TrendChart } from "./TrendChart";

type TrendCardProps = { days: TrendDay[]; currencies: string[] };

export const TrendCard = ({ days, currencies }: TrendCardProps) => {
  const theme = useTheme();
  const [chosenMetric, setChosenMetric] = useState<SalesMetric>("downloads");
  const [chosenCurrency, setChosenCurrency] = useState("");
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  // A refresh can remove the chosen currency, or the last proceeds.
  const metrics = SALES_METRICS.filter((metric) => metric !== "proceeds" || currencies.length > 0);
  const metric = metrics.includes(chosenMetric) ? chosenMetric : "downloads";
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : (currencies[0] ?? "");
  const points = buildTrend(days, metric, currency);
  const shownPoint = points.at(selectedIndex ?? -1);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Daily trend"
        options={metrics.map((value) => ({ value, label: METRIC_STYLES[value].label }))}
        value={metric}
        onChange={setChosenMetric}
      />
      {shownPoint && <SelectionBox label={formatReportWeekday(shownPoint.day)}>{shownPoint.label}</SelectionBox>}
      <TrendChart
        name={METRIC_STYLES[metric].label}
        points={points}
        color={getSeriesColor(theme, METRIC_STYLES[metric].colorIndex)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {metric === "proceeds" && currencies.length > 1 && (
        <View style={styles.currencyRow}>
          <AppText color="secondaryText">Currency</AppText>
          <PickerChip<string>
            label="Currency"
            fill="surfaceVariant"
            options={currencies.map((value) => ({ value, label: value }))}
            value={currency}
            onChange={setChosenCurrency}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 6 },
  currencyRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", paddingBottom: 6 },
});
