import { inspect } from "node:util";
import { SALES_FAULTS } from "../../../test/fakes/FakeSalesApi";
import { generateSalesCredentials } from "../../../test/fakes/SalesKeys";
import { createSalesTestContext } from "../../../test/support/SalesTestContext";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { describeError } from "../../Model/Errors";
import { MINUTE_MS } from "../../Model/Time";
import { loadAppContext } from "../loadAppContext";
import { disconnectSales } from "./Connection";
import { getSalesOverview } from "./getSalesOverview";
import { deleteOrphanedCredentials, loadCredentials } from "./StoredCredentials";
import { syncSalesReports } from "./syncSalesReports";

/** The same keychain beside a new database. */
const reinstallApp = async ({ secureStorage }) =>
  loadAppContext({ ...(await createTestContext()).fakes, secureStorage });

const makeDatabaseReadOnly = ({ database }) => database.executeScript("PRAGMA query_only = ON");

test("tests the credentials with one request, for three days ago and without a version", async () => {
  const { api, connect } = await createSalesTestContext();

  await connect();

  expect(api.requests.map(({ url }) => decodeURIComponent(url.href))).toEqual([
    "https://api.appstoreconnect.apple.com/v1/salesReports?filter[frequency]=DAILY&filter[reportType]=SALES" +
      "&filter[reportSubType]=SUMMARY&filter[vendorNumber]=85551234&filter[reportDate]=2027-01-07",
  ]);
});

test.each(["noSales", "pending", "malformedRow"])("connects when the test day answers %s", async (fault) => {
  const { context, api, credentials, connect } = await createSalesTestContext();
  api.getFault = () => fault;

  await connect();

  expect(await loadCredentials(context)).toEqual(credentials);
});

test.each([
  ["unauthorized", "Credentials rejected."],
  ["invalidVendor", "Apple doesn't recognize this vendor number."],
  ["insufficientRole", "This key can't read sales."],
  ["agreementMissing", "Your Account Holder needs to accept a new agreement"],
  ["serverError", "Either it's down, or the vendor number belongs to another team."],
  ["rateLimited", "App Store Connect is limiting requests."],
  ["htmlNotFound", "App Store Connect sent an unexpected answer. Its status was 404."],
  ["outdatedVersion", "App Store Connect sent an unexpected answer. Its status was 400."],
  ["timeout", "App Store Connect took too long to answer."],
  ["disconnect", "App Store Connect can't be reached."],
])("explains the answer %s and stores nothing", async (fault, expectedMessage) => {
  const { context, fakes, api, connect } = await createSalesTestContext();
  api.getFault = () => fault;

  expect(await connect().catch(describeError)).toContain(expectedMessage);
  expect([fakes.secureStorage.items.size, getSalesOverview(context)]).toEqual([0, null]);
});

test.each([
  ["key", { privateKey: generateSalesCredentials().privateKey }],
  ["Key ID", { keyId: "WRONGKEYID" }],
  ["Issuer ID", { issuerId: "ffffffff-1111-47e3-e053-5b8c7c11a4d1" }],
])("is rejected with another %s", async (_name, overrides) => {
  const { connect } = await createSalesTestContext();

  await expect(connect(overrides)).rejects.toMatchObject({ kind: "rejected" });
});

test("connects despite one stray 401", async () => {
  const { context, api, connect } = await createSalesTestContext();
  api.getFault = () => (api.requests.length === 1 ? "unauthorized" : null);

  await connect();

  expect(getSalesOverview(context)).not.toBeNull();
});

test("stores no connection when the keychain write fails", async () => {
  const { context, fakes, connect } = await createSalesTestContext();
  fakes.secureStorage.writeError = new Error("No space left on device");

  expect(await connect().catch(describeError)).toBe("Your phone's storage is full. Free some space and try again.");
  expect(getSalesOverview(context)).toBeNull();
});

test("replaces a keychain item that cannot be read", async () => {
  const { context, fakes, credentials, connect } = await createSalesTestContext();
  jest.spyOn(fakes.secureStorage, "getItem").mockRejectedValueOnce(new Error("Could not decrypt the value"));

  await connect();

  expect(await loadCredentials(context)).toEqual(credentials);
});

test("leaves no key when the database write fails", async () => {
  const { context, fakes, connect } = await createSalesTestContext();
  makeDatabaseReadOnly(context);

  await expect(connect()).rejects.toThrow("readonly");
  expect(fakes.secureStorage.items.size).toBe(0);
});

test("keeps the previous key when the database write of a reconnect fails", async () => {
  const { context, api, credentials, connect } = await createSalesTestContext();
  await connect();
  api.credentials = generateSalesCredentials({ keyId: "SECONDKEY2" });
  makeDatabaseReadOnly(context);

  await expect(connect(api.credentials)).rejects.toThrow("readonly");
  expect(await loadCredentials(context)).toEqual(credentials);
});

test("does not keep one team's figures after connecting another", async () => {
  const { api, connect, connectAndSync, getDashboard } = await createSalesTestContext();
  await connectAndSync();
  api.credentials = generateSalesCredentials({ vendorNumber: "86660000" });

  await connect(api.credentials);

  expect(getDashboard()).toBeNull();
});

test("disconnecting removes the key and the figures", async () => {
  const { context, fakes, connectAndSync } = await createSalesTestContext();
  await connectAndSync();

  await disconnectSales(context);

  expect(fakes.secureStorage.items.size).toBe(0);
  expect(context.database.selectAll("SELECT 1 FROM sales_reports UNION SELECT 1 FROM sales_connection")).toEqual([]);
});

test("stores no report that arrives after disconnecting", async () => {
  const { context, api, connect } = await createSalesTestContext();
  await connect();
  api.latencyMs = 100;
  void syncSalesReports(context);
  await jest.advanceTimersByTimeAsync(150);

  await disconnectSales(context);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(context.database.selectAll("SELECT day FROM sales_reports")).toEqual([]);
});

test("never loads the key of an earlier install, even before the cleanup", async () => {
  const { fakes, connect } = await createSalesTestContext();
  await connect();

  expect(await loadCredentials(await reinstallApp(fakes))).toBeNull();
});

test("the cleanup removes the key of an earlier install", async () => {
  const { fakes, connect } = await createSalesTestContext();
  await connect();

  await deleteOrphanedCredentials(await reinstallApp(fakes));

  expect(fakes.secureStorage.items.size).toBe(0);
});

test("the cleanup keeps the key of this install", async () => {
  const { context, credentials, connect } = await createSalesTestContext();
  await connect();

  await deleteOrphanedCredentials(context);

  expect(await loadCredentials(context)).toEqual(credentials);
});

test("no credential or token reaches a database row, a setting, the console or an error", async () => {
  const { context, fakes, api, credentials, connect, connectAndSync, getSyncError } = await createSalesTestContext();
  const consoleSpies = ["log", "info", "warn", "error", "debug"].map((method) => jest.spyOn(console, method));
  await connectAndSync();
  const errors = [];
  for (const fault of Object.keys(SALES_FAULTS)) {
    api.getFault = () => fault;
    await runUntilSettled(syncSalesReports(context));
    errors.push(getSyncError(), await connect().catch((error) => error));
  }
  api.getFault = () => null;
  await connectAndSync();

  const tables = context.database.selectAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const rows = tables.map(({ name }) => context.database.selectAll(`SELECT * FROM ${name}`));
  const logs = consoleSpies.map((spy) => spy.mock.calls);
  const options = { depth: null, showHidden: true, maxStringLength: null, maxArrayLength: null };
  const text = inspect([rows, fakes.keyValueStorage.items, logs, errors], options);

  const { issuerId, keyId, vendorNumber, privateKey } = credentials;
  const secrets = [issuerId, keyId, vendorNumber, "Bearer", ...privateKey.split("\n")];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});
