import { countUnreadAlerts } from "../Database/AlertEvents";
import type { StoredAlert } from "../Model/Alert";
import { listAlerts, markAlertsRead } from "../Services/Tracking/Alerts";
import { useServiceMutation } from "./useServiceMutation";
import { useStoredData } from "./useStoredData";

/** The newest `limit` alerts, one per move, for all apps unless `appId` is given. */
export const useAlerts = ({ appId, limit }: { appId?: string; limit: number }): StoredAlert[] =>
  useStoredData(["tracking"], ["alerts", appId, limit], (context) => listAlerts(context, { appId, limit }));

export const useUnreadAlertCount = (): number =>
  useStoredData(["tracking"], ["unreadAlertCount"], ({ database }) => countUnreadAlerts(database));

/** For all apps unless `appId` is given. */
export const useMarkAlertsRead = (appId?: string) =>
  useServiceMutation((context) => markAlertsRead(context, appId)).mutate;
