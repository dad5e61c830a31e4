import pMap from "p-map";
import { createSalesClient } from "../../Api/SalesClient";
import { selectSalesConnection, updateSalesSyncTime } from "../../Database/SalesConnection";
import { deleteSalesReportsBefore, selectReportStatuses, upsertSalesReport } from "../../Database/SalesReports";
import { getPacificDay, type ReportDay } from "../../Model/Sales/ReportDay";
import { isSingleRequestError, SalesError } from "../../Model/Sales/SalesError";
import { getWindowDays, planBackfill, planRefresh } from "../../Model/Sales/SalesReport";
import { isWithinAge, MINUTE_MS } from "../../Model/Time";
import type { AppContext } from "../AppContext";
import { loadCredentials } from "./StoredCredentials";

const MAX_IN_FLIGHT = 5;
const SALES_MAX_AGE_MS = 30 * MINUTE_MS;

/** Stores each day as it arrives. Rejects with the error that ended the batch, or with that of the first failed day. */
const fetchReports = async (context: AppContext, signal: AbortSignal): Promise<void> => {
  const { database, clock, salesHttp, salesSyncStore } = context;
  const credentials = await loadCredentials(context);
  if (!credentials) throw new SalesError("keyMissing");
  const client = createSalesClient(salesHttp, credentials, clock.getNow, signal);
  const startedAt = clock.getNow();
  const today = getPacificDay(startedAt);
  const dayErrors: unknown[] = [];
  let [completedCount, totalCount] = [0, 0];

  const publishProgress = () => {
    if (!signal.aborted) salesSyncStore.setState({ progress: { startedAt, completedCount, totalCount } });
  };

  const fetchDay = async (day: ReportDay) => {
    try {
      const report = await client.fetchReport(day);
      if (!signal.aborted) upsertSalesReport(database, day, report);
    } catch (error) {
      if (!isSingleRequestError(error)) throw error;
      dayErrors.push(error);
    }
    completedCount += 1;
    publishProgress();
  };

  // The backfill is planned second, because it depends on which report turns out to be the newest.
  for (const planDays of [planRefresh, planBackfill]) {
    const days = planDays(selectReportStatuses(database), today);
    totalCount += days.length;
    publishProgress();
    await pMap(days, fetchDay, { concurrency: MAX_IN_FLIGHT, signal });
  }

  const [firstDay] = getWindowDays(selectReportStatuses(database));
  if (firstDay) deleteSalesReportsBefore(database, firstDay);
  if (dayErrors.length > 0) throw dayErrors[0];
  updateSalesSyncTime(database, clock.getNow());
};

/** Aborts the running refresh, so that none of its requests still in flight can write, and publishes the outcome. */
const finishSync = ({ salesSyncStore, dataChanges, clock }: AppContext, error: unknown): void => {
  salesSyncStore.getState().run?.controller.abort();
  dataChanges.notify("sales");
  salesSyncStore.setState({ run: null, progress: null, error, attemptedAt: clock.getNow() });
};

/** Starts a refresh or joins the running one. Never rejects: the outcome is in `salesSyncStore`. */
export const syncSalesReports = (context: AppContext): Promise<void> => {
  const { salesSyncStore, database } = context;
  const { run } = salesSyncStore.getState();
  if (run) return run.completion;
  if (selectSalesConnection(database) === null) return Promise.resolve();

  const controller = new AbortController();
  const finish = (error: unknown) => {
    if (!controller.signal.aborted) finishSync(context, error);
  };
  const completion = fetchReports(context, controller.signal).then(() => finish(null), finish);
  salesSyncStore.setState({ run: { controller, completion } });
  return completion;
};

/** Refreshes unless the last refresh ended within 30 minutes. */
export const syncStaleSalesReports = async (context: AppContext): Promise<void> => {
  const { salesSyncStore, database, clock } = context;
  const endedAt = salesSyncStore.getState().attemptedAt ?? selectSalesConnection(database)?.syncedAt ?? null;
  if (endedAt === null || !isWithinAge(endedAt, clock.getNow(), SALES_MAX_AGE_MS)) await syncSalesReports(context);
};

/** Keeps the days that have loaded; the others remain gaps. */
export const stopSalesSync = (context: AppContext): void => finishSync(context, null);

/** Aborts the running refresh and clears the outcome of the last one. */
export const resetSalesSync = ({ salesSyncStore }: AppContext): void => {
  salesSyncStore.getState().run?.controller.abort();
  salesSyncStore.setState(salesSyncStore.getInitialState());
};
