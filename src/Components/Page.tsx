import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View, type RefreshControlProps } from "react-native";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { CONTENT_COLUMN, GAP, KEYBOARD_CLEARANCE, PAGE_MARGIN } from "../Theme/Layout";
import { usePageBottomPadding } from "./usePageBottomPadding";

/** Controls that stay in place above a screen's scrolling content. */
export const PageControls = ({ children }: { children: ReactNode }) => <View style={styles.controls}>{children}</View>;

type PageScrollViewProps = {
  refreshControl?: ReactElement<RefreshControlProps>;
  /** For content directly under a coloured header. */
  hasTopPadding?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
};

/** A screen's scrolling column of cards. Keeps the focused field above the keyboard. */
export const PageScrollView = ({ refreshControl, hasTopPadding, ref, children }: PageScrollViewProps) => (
  <KeyboardAwareScrollView
    ref={ref}
    bottomOffset={KEYBOARD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    refreshControl={refreshControl}
    contentContainerStyle={[
      styles.content,
      hasTopPadding && styles.topPadding,
      { paddingBottom: usePageBottomPadding() },
    ]}
  >
    {children}
  </KeyboardAwareScrollView>
);

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN, gap: 10, paddingHorizontal: PAGE_MARGIN, paddingBottom: GAP },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: GAP, paddingHorizontal: PAGE_MARGIN },
  topPadding: { paddingTop: GAP },
});
