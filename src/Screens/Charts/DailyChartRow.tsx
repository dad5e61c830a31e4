import { StyleSheet } from "react-native";
import { AppRow } from "../../Components/AppRow";
import { AppText } from "../../Components/AppText";
import { RankChangeLabel } from "../../Components/RankChangeLabel";
import { TrackedCaption } from "../../Components/TrackedCaption";
import type { DailyRow } from "../../Model/DailyChart";
import { describeRankChange } from "../../Model/Rank";

export const ROW_ICON_SIZE = 44;

const HIGHLIGHTED_RANK_COUNT = 3;

export const RankNumber = ({ rank }: { rank: number }) => (
  <AppText
    variant="title"
    color={rank <= HIGHLIGHTED_RANK_COUNT ? "primary" : "secondaryText"}
    isTabular
    maxFontSizeMultiplier={1.3}
    style={styles.rank}
  >
    {rank}
  </AppText>
);

const describeRow = ({ rank, name, seller, isTracked, change }: DailyRow): string =>
  [`Number ${rank}`, name, isTracked && "tracking", seller, change && describeRankChange(change)]
    .filter(Boolean)
    .join(", ");

type DailyChartRowProps = { row: DailyRow; onPress(appId: string): void };

export const DailyChartRow = ({ row, onPress }: DailyChartRowProps) => (
  <AppRow
    app={row}
    iconSize={ROW_ICON_SIZE}
    leading={<RankNumber rank={row.rank} />}
    caption={<TrackedCaption text={row.seller} isTracked={row.isTracked} />}
    trailing={row.change && <RankChangeLabel change={row.change} />}
    accessibilityLabel={describeRow(row)}
    onPress={() => onPress(row.appId)}
  />
);

const styles = StyleSheet.create({
  // Wide enough for "100". The negative margins return that spare width to the app's name.
  rank: { minWidth: 32, marginHorizontal: -4, textAlign: "center" },
});
