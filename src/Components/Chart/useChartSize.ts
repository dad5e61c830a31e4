import clamp from "lodash/clamp";
import { useWindowDimensions } from "react-native";
import { CARD_PADDING, CONTENT_COLUMN, PAGE_MARGIN } from "../../Theme/Layout";

/** The size of a chart that fills the width of a `Card`. Known before layout, so the first frame has the chart. */
export const useChartSize = () => {
  const width = Math.min(useWindowDimensions().width, CONTENT_COLUMN.maxWidth) - 2 * (PAGE_MARGIN + CARD_PADDING);
  return { width, height: clamp(Math.round(0.74 * width), 200, 340) };
};
