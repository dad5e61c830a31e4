import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { ListRow, ListSection } from "../../Components/List";
import { Sheet } from "../../Components/Sheet";
import type { Proceeds } from "../../Model/Sales/DaySummary";
import { formatMoney, getCurrencyFlag } from "../../Model/Sales/Money";
import { GAP } from "../../Theme/Layout";

const FOOTER = "Apple's reports have no exchange rates, so currencies aren't added up. Payments may differ.";

type ProceedsSheetProps = {
  title: string;
  /** The heading of the list of currencies. */
  listTitle?: string;
  proceeds: Proceeds[];
  isVisible: boolean;
  onClose(): void;
  /** Above the list. */
  children?: ReactNode;
};

export const ProceedsSheet = ({ listTitle, proceeds, children, ...sheetProps }: ProceedsSheetProps) => (
  <Sheet {...sheetProps}>
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      {proceeds.length > 0 && (
        <ListSection title={listTitle} footer={FOOTER}>
          {proceeds.map((money) => (
            <ListRow
              key={money.currency}
              title={`${getCurrencyFlag(money.currency)}  ${money.currency}`}
              trailing={
                <AppText weight="semibold" isTabular>
                  {formatMoney(money)}
                </AppText>
              }
            />
          ))}
        </ListSection>
      )}
    </ScrollView>
  </Sheet>
);

const styles = StyleSheet.create({
  content: { gap: GAP },
});
