import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import {
  markAlertEventsRead,
  selectAlertEvents,
  selectPendingAlertEvents,
  updateAlertDelivery,
} from "../../Database/AlertEvents";
import {
  ALERT_KINDS,
  describeAlert,
  formatAlertRanks,
  keepStrongestPerMove,
  type StoredAlert,
} from "../../Model/Alert";
import { describeChart } from "../../Model/ChartLabel";
import { getTrackedAppLink } from "../../Model/DeepLinks";
import { formatCount } from "../../Model/Format";
import type { AppContext } from "../AppContext";

/** The newest `limit` moves, each as its strongest event, for all apps unless `appId` is given. */
export const listAlerts = (
  { database }: AppContext,
  { appId, limit }: { appId?: string; limit: number },
): StoredAlert[] => {
  const events = selectAlertEvents(database, { appId, limit: limit * ALERT_KINDS.length });
  return sortBy(keepStrongestPerMove(events), (event) => -event.firedAt).slice(0, limit);
};

/** For all apps unless `appId` is given. */
export const markAlertsRead = ({ database, dataChanges }: AppContext, appId?: string): void => {
  markAlertEventsRead(database, appId);
  dataChanges.notify("tracking");
};

const postAppAlerts = async ({ database, notifier }: AppContext, events: StoredAlert[]): Promise<void> => {
  const [strongest, ...others] = keepStrongestPerMove(events);
  if (!strongest) return;
  const eventIds = events.map(({ id }) => id);
  const summary = `${formatAlertRanks(strongest)} in ${describeChart(strongest.chartId)}`;
  // Committed before posting, so that a process killed in between never posts twice. The list still has the event.
  updateAlertDelivery(database, eventIds, "posted");
  await notifier
    .postNotification({
      title: `${strongest.appName} ${describeAlert(strongest)}`,
      body: others.length > 0 ? `${summary}, and ${formatCount(others.length, "more alert")}` : summary,
      url: getTrackedAppLink(strongest.appId, strongest.chartId),
    })
    .catch(() => updateAlertDelivery(database, eventIds, "suppressed"));
};

/** Posts one notification per app for the pending events, including those that a killed process committed. */
export const deliverPendingAlerts = async (context: AppContext): Promise<void> => {
  const { database, notifier, dataChanges } = context;
  const isPermitted = (await notifier.getPermission()) === "granted";
  const events = selectPendingAlertEvents(database);
  if (events.length === 0) return;
  if (isPermitted) {
    await Promise.all(Object.values(groupBy(events, "appId")).map((appEvents) => postAppAlerts(context, appEvents)));
  } else {
    updateAlertDelivery(
      database,
      events.map(({ id }) => id),
      "suppressed",
    );
  }
  dataChanges.notify("tracking");
};
