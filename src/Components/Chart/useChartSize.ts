import clamp from "lodash/clamp";
import { useCardContentWidth } from "../useCardContentWidth";

/** The size of a chart that fills the width of a `Card`. */
export const useChartSize = () => {
  const width = useCardContentWidth();
  return { width, height: clamp(Math.round(0.74 * width), 200, 340) };
};
