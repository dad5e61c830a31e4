import { Dialog } from "./Dialog";

type UntrackDialogProps = { appName: string; isVisible: boolean; onConfirm(): void; onClose(): void };

/** Confirms the deletion of a tracked app. `onConfirm` does not close it. */
export const UntrackDialog = ({ appName, ...dialogProps }: UntrackDialogProps) => (
  <Dialog
    {...dialogProps}
    title={`Delete ${appName}?`}
    message="Its rank history, competitors and alerts will be deleted. Apple keeps no history, so this can't be undone."
    confirmLabel="Delete"
    isDestructive
  />
);
