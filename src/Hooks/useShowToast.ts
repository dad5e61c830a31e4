import { AccessibilityInfo } from "react-native";
import { useToast } from "react-native-toast-notifications";

export const useShowToast = (): ((message: string) => void) => {
  const toast = useToast();
  return (message) => {
    toast.hideAll();
    toast.show(message);
    AccessibilityInfo.announceForAccessibility(message);
  };
};
