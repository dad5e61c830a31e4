import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import noop from "lodash/noop";
import type { Haptics } from "../Haptics";

const FEEDBACK_PLAYERS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  // A device without a vibrator is not an error.
  playFeedback: (kind) => void FEEDBACK_PLAYERS[kind]().catch(noop),
};
