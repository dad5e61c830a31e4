import { describeAlert, formatAlertRanks, sortByStrength, type StoredAlert } from "../Alert";
import { getCountryName } from "../Country";
import { formatCount } from "../Format";

/** The unread alerts that could not be posted as notifications, led by the strongest. Null when there are none. */
export const describeMissedAlerts = (alerts: readonly StoredAlert[]): string | null => {
  const missedAlerts = alerts.filter(({ delivery, isRead }) => delivery === "suppressed" && !isRead);
  const [alert, ...others] = sortByStrength(missedAlerts);
  if (!alert) return null;
  const event = `${alert.appName} ${describeAlert(alert)}`;
  const details = `${getCountryName(alert.chartId.country)}, ${formatAlertRanks(alert)}`;
  const rest = others.length > 0 ? `, and ${formatCount(others.length, "more alert")}` : "";
  return `${event} (${details})${rest}.`;
};
