import sortBy from "lodash/sortBy";
import { StyleSheet } from "react-native";

const getCellOffset = (element) => StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent);

/** Orders elements as they appear on screen. FlashList recycles its cells, so the tree's order differs. */
export const sortByListPosition = (elements) => sortBy(elements, getCellOffset);
