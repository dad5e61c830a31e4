import { useRef } from "react";
import { Platform, ScrollView } from "react-native";
import { ListRow, ListSection, type ListRowProps } from "./List";
import { Sheet } from "./Sheet";

export type MenuItem = Omit<ListRowProps, "onPress"> & { onPress(): void };

type MenuSheetProps = { title: string; items: MenuItem[]; isVisible: boolean; onClose(): void };

/** A sheet of actions. It closes before the action runs, so the action can open a dialog or a screen. */
export const MenuSheet = ({ title, items, isVisible, onClose }: MenuSheetProps) => {
  const pendingItem = useRef<MenuItem | null>(null);

  const runPendingItem = () => {
    pendingItem.current?.onPress();
    pendingItem.current = null;
  };

  const selectItem = (item: MenuItem) => {
    pendingItem.current = item;
    onClose();
    // iOS refuses to present a view controller while another is being dismissed.
    if (Platform.OS !== "ios") runPendingItem();
  };

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} onDismiss={runPendingItem}>
      <ScrollView bounces={false}>
        <ListSection>
          {items.map((item) => (
            <ListRow key={item.title} {...item} onPress={() => selectItem(item)} />
          ))}
        </ListSection>
      </ScrollView>
    </Sheet>
  );
};
