import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, PAGE_MARGIN } from "../Theme/Layout";
import { usePageBottomPadding } from "./usePageBottomPadding";

/** A screen's long list, with the page margins. Wrap each item in a `ListCell` to draw the rows as one card. */
export const PageList = <Item,>(props: FlashListProps<Item>) => (
  <View style={styles.container}>
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList anchors the first visible item, which hides rows that arrive or sort above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: usePageBottomPadding() }}
      {...props}
    />
  </View>
);

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, flex: 1 },
});
