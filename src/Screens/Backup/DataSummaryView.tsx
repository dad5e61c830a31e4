import { format } from "date-fns/format";
import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { StatRow } from "../../Components/StatRow";
import type { DataSummary } from "../../Model/Backup/BackupSummary";
import { formatCount, formatNumber, joinCaption } from "../../Model/Format";

/** A count that fits a third of a 320-point screen: "9,800", "523K", "1.2M". */
const formatShortCount = (count: number): string => {
  if (count < 10_000) return formatNumber(count);
  return count < 1_000_000 ? `${Math.floor(count / 1000)}K` : `${Math.floor(count / 100_000) / 10}M`;
};

export const DataSummaryView = ({ summary }: { summary: DataSummary }) => {
  const { trackedAppCount, competitorCount, snapshotCount, alertCount, subtitleCount, firstTakenAt } = summary;
  const caption = joinCaption(
    firstTakenAt !== null && `Since ${format(firstTakenAt, "MMM d, yyyy")}`,
    alertCount > 0 && formatCount(alertCount, "alert"),
    subtitleCount > 0 && formatCount(subtitleCount, "subtitle"),
  );
  return (
    <>
      <StatRow
        stats={[
          { label: trackedAppCount === 1 ? "App" : "Apps", value: trackedAppCount },
          { label: competitorCount === 1 ? "Competitor" : "Competitors", value: competitorCount },
          { label: snapshotCount === 1 ? "Rank" : "Ranks", value: formatShortCount(snapshotCount) },
        ]}
      />
      {caption !== "" && (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  caption: { textAlign: "center" },
});
