import { getShortCategoryName } from "../../Model/Category";
import { useCardContentWidth } from "../../Components/useCardContentWidth";

export const COLUMN_GAP = 6;

const PREFERRED_COLUMN_WIDTH = 72;
const NAME_COLUMN_WIDTH = 146;
/** A flag and a two-letter code. */
const CODE_COLUMN_WIDTH = 64;
const HEADING_CHARACTER_WIDTH = 6.6;
const SORT_ICON_WIDTH = 12;

export type TableLayout = { columnWidth: number; showsCountryNames: boolean };

/** Country names give way to codes when the headings of the rank columns would otherwise be cut. */
export const useTableLayout = (categoryIds: number[]): TableLayout => {
  const tableWidth = useCardContentWidth();
  const headingLength = Math.max(...categoryIds.map((categoryId) => getShortCategoryName(categoryId).length));
  const headingWidth = headingLength * HEADING_CHARACTER_WIDTH + SORT_ICON_WIDTH;
  const getAvailableWidth = (countryWidth: number) => (tableWidth - countryWidth) / categoryIds.length - COLUMN_GAP;

  const showsCountryNames = getAvailableWidth(NAME_COLUMN_WIDTH) >= Math.min(headingWidth, PREFERRED_COLUMN_WIDTH);
  const availableWidth = getAvailableWidth(showsCountryNames ? NAME_COLUMN_WIDTH : CODE_COLUMN_WIDTH);
  return { showsCountryNames, columnWidth: Math.min(availableWidth, Math.max(headingWidth, PREFERRED_COLUMN_WIDTH)) };
};
