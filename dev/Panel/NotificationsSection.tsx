import { useStore } from "zustand";
import { ListRow, ListSection } from "../../src/Components/List";
import type { PreviewControls } from "./PreviewControls";

export const NotificationsSection = ({ controls }: { controls: PreviewControls }) => {
  const notifications = useStore(controls.store, (state) => state.notifications);
  return (
    <ListSection title="Notifications">
      {notifications.length === 0 && (
        <ListRow icon="bell-outline" title="None yet" description="Advance the clock to refresh the tracked apps." />
      )}
      {notifications
        .map(({ title, body, url }, index) => (
          <ListRow
            key={index}
            icon="bell-ring-outline"
            title={title}
            description={body}
            hasChevron
            onPress={() => controls.deliverLink(url)}
          />
        ))
        .reverse()}
    </ListSection>
  );
};
