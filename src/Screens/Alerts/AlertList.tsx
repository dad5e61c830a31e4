import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { StyleSheet, View } from "react-native";
import { AlertRow } from "../../Components/AlertRow";
import { AppText } from "../../Components/AppText";
import { ListCell } from "../../Components/List";
import { PageList } from "../../Components/PageList";
import { useNow } from "../../Hooks/useNow";
import type { StoredAlert } from "../../Model/Alert";
import { CARD_PADDING, GAP } from "../../Theme/Layout";

type AlertListProps = { alerts: StoredAlert[]; onOpenAlert(alert: StoredAlert): void; onEndReached(): void };

const formatDayHeading = (timestamp: number, now: number): string =>
  ["Today", "Yesterday"][differenceInCalendarDays(now, timestamp)] ?? format(timestamp, "EEEE, MMM d");

/** One card per calendar day. `alerts` is newest first. */
export const AlertList = ({ alerts, onOpenAlert, onEndReached }: AlertListProps) => {
  const now = useNow();

  const renderAlert = ({ item: alert, index }: { item: StoredAlert; index: number }) => {
    const isOnSameDay = (other: StoredAlert | undefined) =>
      other !== undefined && isSameDay(other.firedAt, alert.firedAt);
    const isFirst = !isOnSameDay(alerts[index - 1]);
    const isLast = !isOnSameDay(alerts[index + 1]);
    return (
      <View style={isLast && styles.lastOfDay}>
        {isFirst && (
          <AppText variant="label" color="secondaryText" role="heading" style={styles.heading}>
            {formatDayHeading(alert.firedAt, now)}
          </AppText>
        )}
        <ListCell isFirst={isFirst} isLast={isLast}>
          <AlertRow
            alert={alert}
            timeLabel={format(alert.firedAt, "HH:mm")}
            showsApp
            onPress={() => onOpenAlert(alert)}
          />
        </ListCell>
      </View>
    );
  };

  return (
    <PageList
      testID="alert-list"
      data={alerts}
      keyExtractor={({ id }) => String(id)}
      renderItem={renderAlert}
      onEndReached={onEndReached}
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: CARD_PADDING, paddingTop: 4, paddingBottom: 8 },
  lastOfDay: { paddingBottom: GAP },
});
