import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { Modal, Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useTheme } from "../Theme/ThemeContext";

export type OverlayProps = {
  isVisible: boolean;
  /** Called for a tap on the scrim and for Android's back button. */
  onClose(): void;
  /** iOS only: called when the closing animation has ended. */
  onDismiss?(): void;
  children: ReactNode;
};

/** A deep link can replace the screen under an open overlay, which would otherwise cover the new screen. */
const useCloseOnBlur = (isVisible: boolean, onClose: () => void) => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isVisible && !isFocused) onClose();
  }, [isVisible, isFocused, onClose]);
};

/** The scrim and keyboard avoidance that sheets and dialogs share. Children mount only while it is visible. */
export const Overlay = ({
  isVisible,
  onClose,
  onDismiss,
  children,
  style,
}: OverlayProps & { style: StyleProp<ViewStyle> }) => {
  useCloseOnBlur(isVisible, onClose);
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: "box-none" },
});
