import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type RefreshControlProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { CONTENT_COLUMN, GAP, PAGE_MARGIN } from "../Theme/Layout";
import { usePageBottomPadding } from "./usePageBottomPadding";

/** Controls that stay in place above a screen's scrolling content. */
export const PageControls = ({ children }: { children: ReactNode }) => <View style={styles.controls}>{children}</View>;

type PageScrollViewProps = { refreshControl?: ReactElement<RefreshControlProps>; children: ReactNode };

/** A screen's scrolling column of cards. Keeps the focused field above the keyboard. */
export const PageScrollView = ({ refreshControl, children }: PageScrollViewProps) => (
  <KeyboardAwareScrollView
    bottomOffset={56}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    refreshControl={refreshControl}
    contentContainerStyle={[styles.content, { paddingBottom: usePageBottomPadding() }]}
  >
    {children}
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN, gap: 10, paddingHorizontal: PAGE_MARGIN, paddingBottom: GAP },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: GAP, paddingHorizontal: PAGE_MARGIN },
});
