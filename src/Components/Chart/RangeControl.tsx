import type { StyleProp, ViewStyle } from "react-native";
import { RANGE_DAY_COUNTS, type RangeDayCount } from "../../Model/History/HistoryRange";
import { SegmentedControl } from "../SegmentedControl";

const RANGE_OPTIONS = RANGE_DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: `${dayCount}D` }));

type RangeControlProps = {
  value: RangeDayCount;
  onChange(dayCount: RangeDayCount): void;
  style?: StyleProp<ViewStyle>;
};

export const RangeControl = (props: RangeControlProps) => (
  <SegmentedControl label="Time range" options={RANGE_OPTIONS} {...props} />
);
