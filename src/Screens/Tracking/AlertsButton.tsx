import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { IconButton } from "../../Components/IconButton";
import { useUnreadAlertCount } from "../../Hooks/useAlerts";
import { PILL_RADIUS } from "../../Theme/Layout";
import { useTheme } from "../../Theme/ThemeContext";

const MAX_BADGE_COUNT = 9;

/** The bell, with the number of unread alerts. */
export const AlertsButton = ({ onPress }: { onPress(): void }) => {
  const theme = useTheme();
  const unreadCount = useUnreadAlertCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? `Alerts, ${unreadCount} new` : "Alerts"}
        onPress={onPress}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: theme.primary, borderColor: theme.background }]}>
          <AppText variant="badge" weight="bold" color="onPrimary" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: 1,
    right: 1,
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: PILL_RADIUS,
    pointerEvents: "none",
  },
});
