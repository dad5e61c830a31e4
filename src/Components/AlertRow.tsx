import upperFirst from "lodash/upperFirst";
import { StyleSheet, View } from "react-native";
import { describeAlert, formatAlertRanks, getAlertDelta, type StoredAlert } from "../Model/Alert";
import { describeChart, formatChartLabel } from "../Model/ChartLabel";
import { joinCaption } from "../Model/Format";
import { formatPosition } from "../Model/Rank";
import { GAP, PILL_RADIUS } from "../Theme/Layout";
import { applyOpacity } from "../Theme/Theme";
import { useTheme } from "../Theme/ThemeContext";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type AlertRowProps = {
  alert: StoredAlert;
  /** `alert.firedAt` in the format of the list. */
  timeLabel: string;
  /** Leads with the app's icon and name, for a list of several apps. */
  showsApp?: boolean;
  onPress(): void;
};

const ICON_SIZE = 44;

/** One alert. Place it in a `ListCell` or a `ListSection`. */
export const AlertRow = ({ alert, timeLabel, showsApp = false, onPress }: AlertRowProps) => {
  const theme = useTheme();
  const { appName, iconUrl, chartId, depth, isRead } = alert;
  const [arrow, color] =
    getAlertDelta(alert) > 0 ? (["arrow-up", "rising"] as const) : (["arrow-down", "falling"] as const);
  const fromLabel = formatPosition({ rank: alert.fromRank, depth });
  const toLabel = formatPosition({ rank: alert.toRank, depth });
  const eventLabel = upperFirst(describeAlert(alert));
  const summary = `${appName} ${describeAlert(alert)}, from ${fromLabel} to ${toLabel}`;

  return (
    <Touchable
      aria-label={joinCaption(!isRead && "New", summary, describeChart(chartId), timeLabel)}
      onPress={onPress}
      style={styles.row}
    >
      <View>
        {showsApp ? (
          <AppIcon app={{ name: appName, iconUrl }} size={ICON_SIZE} />
        ) : (
          <View style={[styles.arrowCircle, { backgroundColor: applyOpacity(theme[color], 0.12) }]}>
            <Icon name={arrow} size={18} color={color} />
          </View>
        )}
        {!isRead && <View style={[styles.unreadDot, { backgroundColor: theme.primary, borderColor: theme.surface }]} />}
      </View>
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant={showsApp ? "title" : "label"} numberOfLines={showsApp ? 1 : undefined} style={styles.fill}>
            {showsApp ? appName : eventLabel}
          </AppText>
          <AppText variant={showsApp ? "title" : "label"} weight="bold" isTabular>
            {showsApp ? toLabel : formatAlertRanks(alert)}
          </AppText>
        </View>
        {showsApp && (
          <View style={styles.line}>
            <Icon name={arrow} size={14} color={color} />
            <AppText variant="caption" weight="semibold" color={color} style={styles.fill}>
              {eventLabel}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              was {fromLabel}
            </AppText>
          </View>
        )}
        <View style={styles.line}>
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.fill}>
            {formatChartLabel(chartId)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {timeLabel}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 10 },
  arrowCircle: { width: 34, height: 34, alignItems: "center", justifyContent: "center", borderRadius: PILL_RADIUS },
  unreadDot: {
    position: "absolute",
    top: -4,
    left: -4,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: PILL_RADIUS,
  },
  fill: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: 3, paddingVertical: 1 },
});
