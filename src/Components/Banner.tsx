import { StyleSheet, View } from "react-native";
import { formatTimestamp } from "../Model/Time";
import { useTheme } from "../Theme/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type BannerProps = {
  message: string;
  tone?: "warning" | "info";
  icon?: IconName;
  action?: { label: string; onPress(): void };
};

export const Banner = ({ message, tone = "warning", icon, action }: BannerProps) => {
  const theme = useTheme();
  const isWarning = tone === "warning";
  const accentColor = isWarning ? "warning" : "primary";
  return (
    <View style={[styles.banner, { backgroundColor: isWarning ? theme.warningBackground : theme.surfaceVariant }]}>
      <Icon name={icon ?? (isWarning ? "alert-outline" : "information-outline")} size={18} color={accentColor} />
      <AppText
        variant="caption"
        weight="medium"
        color={isWarning ? "warning" : "text"}
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable hitSlop={13} onPress={action.onPress}>
          <AppText variant="caption" weight="bold" color={accentColor}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

type OfflineBannerProps = { lastUpdatedAt: number | null; now: number };

export const OfflineBanner = ({ lastUpdatedAt, now }: OfflineBannerProps) => (
  <Banner
    icon="cloud-off-outline"
    message={lastUpdatedAt === null ? "Offline" : `Offline — last updated ${formatTimestamp(lastUpdatedAt, now)}`}
  />
);

const styles = StyleSheet.create({
  banner: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 12,
  },
  message: { flex: 1 },
});
