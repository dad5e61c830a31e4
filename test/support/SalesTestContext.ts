import { getSalesOverview } from "../../src/Services/Sales/getSalesOverview";
import { connectSales } from "../../src/Services/Sales/Connection";
import { syncSalesReports } from "../../src/Services/Sales/syncSalesReports";
import { generateSalesCredentials } from "../fakes/SalesKeys";
import { createSalesRow } from "../fakes/SalesWireFormat";
import { createTestContext, runUntilSettled } from "./TestContext";

/** 10:00 Pacific on Jan 10, when the report of Jan 9 is published. */
const AFTER_PUBLICATION = Date.parse("2027-01-10T18:00:00Z");

/** Makes the fake accept new credentials and report 10 downloads a day. Returns the credentials. */
const createSalesAccount = (fakeSalesApi) => {
  fakeSalesApi.credentials = generateSalesCredentials();
  fakeSalesApi.getRows = () => [createSalesRow({ units: "10" })];
  return fakeSalesApi.credentials;
};

/** A phone that is not connected yet, at `AFTER_PUBLICATION`, with an account from `createSalesAccount`. */
export const createSalesTestContext = async () => {
  jest.setSystemTime(AFTER_PUBLICATION);
  const { context, fakes } = await createTestContext();
  const api = fakes.fakeSalesApi;
  const credentials = createSalesAccount(api);
  const connect = (overrides = {}) => runUntilSettled(connectSales(context, { ...credentials, ...overrides }));
  const sync = () => runUntilSettled(syncSalesReports(context));
  return {
    context,
    fakes,
    api,
    credentials,
    connect,
    sync,
    /** Connects, loads the reports and clears the request log. */
    connectAndSync: async () => {
      await connect();
      await sync();
      api.requests = [];
    },
    getDashboard: () => getSalesOverview(context)?.dashboard,
    getSyncError: () => context.salesSyncStore.getState().error,
    listRequestedDays: () => api.requests.map((request) => request.day),
  };
};
