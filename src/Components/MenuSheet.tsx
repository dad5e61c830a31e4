import { ScrollView } from "react-native";
import { ListRow, ListSection, type ListRowProps } from "./List";
import { Sheet } from "./Sheet";
import { useActionAfterDismiss } from "./useActionAfterDismiss";

export type MenuItem = Omit<ListRowProps, "onPress"> & { onPress(): void };

type MenuSheetProps = { title: string; items: MenuItem[]; isVisible: boolean; onClose(): void };

/** A sheet of actions. It closes before the action runs, so the action can open a dialog or a screen. */
export const MenuSheet = ({ title, items, isVisible, onClose }: MenuSheetProps) => {
  const { closeAndRun, handleDismiss } = useActionAfterDismiss(onClose);
  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} onDismiss={handleDismiss}>
      <ScrollView bounces={false}>
        <ListSection>
          {items.map((item) => (
            <ListRow key={item.title} {...item} onPress={() => closeAndRun(item.onPress)} />
          ))}
        </ListSection>
      </ScrollView>
    </Sheet>
  );
};
