import { useWindowDimensions } from "react-native";
import { CARD_PADDING, CONTENT_COLUMN, PAGE_MARGIN } from "../../Theme/Layout";

export const COLUMN_GAP = 6;

const MAX_COLUMN_WIDTH = 104;
/** A flag and a two-letter code. */
const CODE_COLUMN_WIDTH = 64;
const NAME_COLUMN_WIDTH = 150;
const MIN_COLUMN_WIDTH = 62;

export type TableLayout = { columnWidth: number; showsCountryNames: boolean };

/** Country names give way to codes when the rank columns would otherwise be too narrow. */
export const useTableLayout = (columnCount: number): TableLayout => {
  const tableWidth = Math.min(useWindowDimensions().width, CONTENT_COLUMN.maxWidth) - 2 * (PAGE_MARGIN + CARD_PADDING);
  const fitColumns = (countryWidth: number) =>
    Math.min(MAX_COLUMN_WIDTH, (tableWidth - countryWidth) / columnCount - COLUMN_GAP);
  const showsCountryNames = fitColumns(NAME_COLUMN_WIDTH) >= MIN_COLUMN_WIDTH;
  return { showsCountryNames, columnWidth: fitColumns(showsCountryNames ? NAME_COLUMN_WIDTH : CODE_COLUMN_WIDTH) };
};
