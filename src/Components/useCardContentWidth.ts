import { useWindowDimensions } from "react-native";
import { CARD_PADDING, CONTENT_COLUMN, PAGE_MARGIN } from "../Theme/Layout";

/** The width inside a `Card` that spans the page. Known before layout, so the first frame can use it. */
export const useCardContentWidth = (): number =>
  Math.min(useWindowDimensions().width, CONTENT_COLUMN.maxWidth) - 2 * (PAGE_MARGIN + CARD_PADDING);
