import { Component, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../Theme/ThemeContext";
import { EmptyState } from "./EmptyState";

type FailureScreenProps = { title: string; message: string; onRetry(): void };

export const FailureScreen = ({ title, message, onRetry }: FailureScreenProps) => (
  <View style={[styles.screen, { backgroundColor: useTheme().background }]}>
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
    />
  </View>
);

/** Replaces a tree that threw while rendering, and remounts it on retry. */
export class ErrorBoundary extends Component<{ onError(): void; children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong."
        message="Your tracked apps and their history are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
