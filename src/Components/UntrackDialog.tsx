import { Dialog } from "./Dialog";
import { useActionAfterDismiss } from "./useActionAfterDismiss";

type UntrackDialogProps = { appName: string; isVisible: boolean; onConfirm(): void; onClose(): void };

/** Confirms the deletion of a tracked app. It closes before `onConfirm` runs, so that can close the screen under it. */
export const UntrackDialog = ({ appName, onConfirm, ...dialogProps }: UntrackDialogProps) => {
  const { closeAndRun, handleDismiss } = useActionAfterDismiss(dialogProps.onClose);
  return (
    <Dialog
      {...dialogProps}
      title={`Delete ${appName}?`}
      message="Its rank history, competitors and alerts will be deleted. Apple keeps no history, so this can't be undone."
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => closeAndRun(onConfirm)}
      onDismiss={handleDismiss}
    />
  );
};
