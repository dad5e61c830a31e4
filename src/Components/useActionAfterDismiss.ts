import { useRef } from "react";
import { Platform } from "react-native";

/**
 * iOS refuses to present or dismiss a view controller while another is being dismissed, so an action that opens or
 * closes a screen waits for its overlay to close. Pass `handleDismiss` to the overlay as `onDismiss`.
 */
export const useActionAfterDismiss = (closeOverlay: () => void) => {
  const pendingAction = useRef<(() => void) | null>(null);

  const handleDismiss = () => {
    pendingAction.current?.();
    pendingAction.current = null;
  };

  const closeAndRun = (action: () => void) => {
    pendingAction.current = action;
    closeOverlay();
    if (Platform.OS !== "ios") handleDismiss();
  };

  return { closeAndRun, handleDismiss };
};
