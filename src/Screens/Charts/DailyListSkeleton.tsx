import { View } from "react-native";
import { SkeletonRows } from "../../Components/Skeleton";
import { RankNumber, ROW_ICON_SIZE } from "./DailyChartRow";
import { DailyListHeader } from "./DailyListHeader";

export const DailyListSkeleton = () => (
  <View>
    <DailyListHeader status="Loading…" />
    <SkeletonRows rowCount={14} iconSize={ROW_ICON_SIZE} renderLeading={(index) => <RankNumber rank={index + 1} />} />
  </View>
);
