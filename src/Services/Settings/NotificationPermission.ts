import noop from "lodash/noop";
import type { AppContext } from "../AppContext";

const showPermissionPrompt = async ({ notifier, deviceState }: AppContext): Promise<void> => {
  await notifier.requestPermission();
  // A failed write costs at most one more prompt.
  await deviceState.update({ hasPromptedForNotifications: true }).catch(noop);
};

/** Shows the system prompt unless it was shown before. After one refusal Android still reports "undetermined". */
export const requestPermissionOnce = async (context: AppContext): Promise<void> => {
  if (context.deviceState.getState().hasPromptedForNotifications) return;
  if ((await context.notifier.getPermission()) === "undetermined") await showPermissionPrompt(context);
};

/** For a tap by the user: shows the system prompt while the system allows it, and otherwise the system settings. */
export const editNotificationPermission = async (context: AppContext): Promise<void> => {
  if ((await context.notifier.getPermission()) === "undetermined") await showPermissionPrompt(context);
  else await context.links.openSystemSettings();
};
