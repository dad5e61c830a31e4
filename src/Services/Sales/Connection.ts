import { createSalesClient } from "../../Api/SalesClient";
import { runInTransaction } from "../../Database/Database";
import { deleteSalesConnection, insertSalesConnection } from "../../Database/SalesConnection";
import { deleteSalesReports } from "../../Database/SalesReports";
import type { SalesCredentials } from "../../Model/Sales/Credentials";
import { getPacificDay, shiftDay } from "../../Model/Sales/ReportDay";
import { SalesError } from "../../Model/Sales/SalesError";
import type { AppContext } from "../AppContext";
import { deleteCredentials, replaceCredentials } from "./StoredCredentials";
import { resetSalesSync } from "./syncSalesReports";

/** Old enough to be published at any hour. */
const TEST_DAY_OFFSET = -3;

const verifyCredentials = async ({ salesHttp, clock }: AppContext, credentials: SalesCredentials): Promise<void> => {
  const testDay = shiftDay(getPacificDay(clock.getNow()), TEST_DAY_OFFSET);
  try {
    await createSalesClient(salesHttp, credentials, clock.getNow).fetchReport(testDay);
  } catch (error) {
    // An unreadable report came with HTTP 200, so the credentials work. The refresh reports that day.
    if (!(error instanceof SalesError && error.kind === "malformedReport")) throw error;
  }
};

/** Deletes the figures, and leaves a connection with `connectedAt`, or none for null. */
const resetSalesData = (context: AppContext, connectedAt: number | null): void => {
  const { database, dataChanges } = context;
  runInTransaction(database, () => {
    deleteSalesReports(database);
    deleteSalesConnection(database);
    if (connectedAt !== null) insertSalesConnection(database, connectedAt);
  });
  resetSalesSync(context);
  dataChanges.notify("sales");
};

/**
 * Tests `credentials`, an output of `salesCredentialsSchema`, with one request and stores them. Earlier figures are
 * deleted, since they can be another team's. On any failure the previous state remains.
 */
export const connectSales = async (context: AppContext, credentials: SalesCredentials): Promise<void> => {
  await verifyCredentials(context, credentials);
  const connectedAt = context.clock.getNow();
  await replaceCredentials(context, { connectedAt, credentials }, () => resetSalesData(context, connectedAt));
};

/** The key is deleted first, so a failure never leaves it in the keychain behind a screen that looks disconnected. */
export const disconnectSales = async (context: AppContext): Promise<void> => {
  await deleteCredentials(context);
  resetSalesData(context, null);
};
