import { useEffect, useEffectEvent } from "react";

/** Unlike React Native's own mock, calls `onDismiss` after closing, as iOS does. */
export const MockModal = ({ visible, onDismiss, children }) => {
  const handleDismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => (visible ? () => handleDismiss() : undefined), [visible]);
  return visible ? children : null;
};
