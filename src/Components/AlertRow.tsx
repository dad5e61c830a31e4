import upperFirst from "lodash/upperFirst";
import { StyleSheet, View } from "react-native";
import { describeAlert, getAlertDelta, type StoredAlert } from "../Model/Alert";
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
  /** When it fired, as the list words it. */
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
      <View style={styles.text}>
        {showsApp && (
          <AppText variant="title" numberOfLines={1}>
            {appName}
          </AppText>
        )}
        <View style={styles.eventLine}>
          {showsApp && <Icon name={arrow} size={14} color={color} />}
          <AppText variant="label" color={showsApp ? color : "text"} style={styles.text}>
            {upperFirst(describeAlert(alert))}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText">
          {joinCaption(formatChartLabel(chartId), timeLabel)}
        </AppText>
      </View>
      <View style={styles.ranks}>
        <AppText variant={showsApp ? "heading" : "title"} weight="bold" isTabular>
          {toLabel}
        </AppText>
        <AppText variant="caption" color="secondaryText" isTabular>
          was {fromLabel}
        </AppText>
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
  text: { flex: 1 },
  eventLine: { flexDirection: "row", alignItems: "center", gap: 2 },
  ranks: { alignItems: "flex-end" },
});
