import { StyleSheet, View } from "react-native";
import { describeError, isAppStoreError } from "../Model/Errors";
import { PILL_RADIUS } from "../Theme/Layout";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress(): void };
};

/** Fills the space of missing content. Centres itself vertically in a parent that has height to spare. */
export const EmptyState = ({ icon, title, message, action }: EmptyStateProps) => (
  <View style={styles.container}>
    <View style={[styles.iconCircle, { backgroundColor: useTheme().surfaceVariant }]}>
      <Icon name={icon} size={36} color="primary" />
    </View>
    <AppText variant="title" style={styles.text}>
      {title}
    </AppText>
    {message !== undefined && (
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
    )}
    {action && <Button {...action} style={styles.action} />}
  </View>
);

type ErrorStateProps = { title: string; error: unknown; onRetry(): void };

/** For a load that failed with nothing to show. When earlier data remains, use a `Banner` above it. */
export const ErrorState = ({ title, error, onRetry }: ErrorStateProps) => (
  <EmptyState
    icon={isAppStoreError(error, "refused") ? "timer-sand" : "cloud-alert-outline"}
    title={title}
    message={describeError(error)}
    action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
  />
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 28,
  },
  iconCircle: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: 10,
    borderRadius: PILL_RADIUS,
  },
  text: { maxWidth: 320, textAlign: "center" },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
