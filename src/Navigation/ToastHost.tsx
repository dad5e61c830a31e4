import uniqueId from "lodash/uniqueId";
import { useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { Toast } from "../Components/Toast";
import { ShowToastContext } from "../Hooks/useShowToast";

type ToastHostProps = { tabBarHeight?: number; children: ReactNode };

/** The tabs share one host. Each modal has its own, because a native modal covers any view outside it. */
export const ToastHost = ({ tabBarHeight = 0, children }: ToastHostProps) => {
  const [toast, setToast] = useState<{ id: string; message: string } | null>(null);

  const showToast = (message: string) => {
    setToast({ id: uniqueId(), message });
    AccessibilityInfo.announceForAccessibility(message);
  };

  const closeToast = (id: string) => setToast((current) => (current?.id === id ? null : current));

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          tabBarHeight={tabBarHeight}
          onClose={() => closeToast(toast.id)}
        />
      )}
    </ShowToastContext>
  );
};
