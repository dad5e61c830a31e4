import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Icon, PLATFORM_ICONS } from "../../Components/Icon";
import { useRankBadge, type BadgeScope } from "../../Hooks/useRankBadges";
import { getCountryFlag, getCountryName } from "../../Model/Country";
import { PLATFORM_NAMES, type StorePlatform } from "../../Model/Platform";
import type { RankBadge } from "../../Model/RankBadge";
import type { StoreApp } from "../../Model/StoreApp";
import { PILL_RADIUS } from "../../Theme/Layout";
import { applyOpacity, type Theme } from "../../Theme/Theme";
import { useTheme } from "../../Theme/ThemeContext";

type BadgeText = { text: string | null; description: string };

const UNRANKED_TEXTS: Record<Exclude<RankBadge["status"], "ranked">, BadgeText> = {
  loading: { text: null, description: "loading" },
  unranked: { text: "—", description: "not in the chart" },
  unsupported: { text: "—", description: "not available" },
  unavailable: { text: "n/a", description: "no chart published" },
  failed: { text: "?", description: "skipped" },
};

const getBadgeText = (badge: RankBadge, showsFlag: boolean): BadgeText =>
  badge.status === "ranked"
    ? {
        text: `${showsFlag ? `${getCountryFlag(badge.country)} ` : ""}#${badge.rank}`,
        description: `#${badge.rank} in ${getCountryName(badge.country)}`,
      }
    : UNRANKED_TEXTS[badge.status];

type PlatformBadgeProps = { app: StoreApp; platform: StorePlatform; scope: BadgeScope; isVisible: boolean };

export const PlatformBadge = ({ app, platform, scope, isVisible }: PlatformBadgeProps) => {
  const styles = getStyles(useTheme());
  const badge = useRankBadge(app, platform, scope, isVisible);
  const { text, description } = getBadgeText(badge, scope.isGlobal || !scope.countries.includes(app.country));
  const isRanked = badge.status === "ranked";
  const color = isRanked ? "primary" : badge.status === "failed" ? "warning" : "secondaryText";
  return (
    <View
      aria-label={`${PLATFORM_NAMES[platform]}: ${description}`}
      style={[styles.badge, isRanked && styles.rankedBadge]}
    >
      <Icon name={PLATFORM_ICONS[platform]} size={13} color={color} />
      {text === null ? (
        <View style={styles.placeholder} />
      ) : (
        <AppText variant="badge" color={color}>
          {text}
        </AppText>
      )}
    </View>
  );
};

const getStyles = (theme: Theme) =>
  StyleSheet.create({
    badge: {
      minHeight: 22,
      flexDirection: "row",
      alignItems: "center",
      gap: 2,
      paddingLeft: 5,
      paddingRight: 7,
      borderRadius: PILL_RADIUS,
      backgroundColor: applyOpacity(theme.secondaryText, 0.09),
    },
    rankedBadge: { backgroundColor: applyOpacity(theme.primary, 0.15) },
    placeholder: { width: 20, height: 8, borderRadius: PILL_RADIUS, backgroundColor: theme.divider },
  });
