import { EmptyState } from "./EmptyState";
import { ModalScreen } from "./ModalScreen";

type UntrackedScreenProps = { onOpenApp?(): void; onClose(): void };

/** Replaces a tracked app's screen when the app has been deleted from tracking. */
export const UntrackedScreen = ({ onOpenApp, onClose }: UntrackedScreenProps) => (
  <ModalScreen onClose={onClose}>
    <EmptyState
      icon="chart-timeline-variant"
      title="This app is no longer tracked."
      message="Track it again to start a new history."
      action={onOpenApp && { label: "Open the app's page", onPress: onOpenApp }}
    />
  </ModalScreen>
);
