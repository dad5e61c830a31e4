import uniq from "lodash/uniq";
import { SALES_FAULTS } from "../../../test/fakes/FakeSalesApi";
import { createSalesRow } from "../../../test/fakes/SalesWireFormat";
import { simulateFullDisk } from "../../../test/fakes/SqlJsDatabase";
import { createSalesTestContext } from "../../../test/support/SalesTestContext";
import { restartContext, runUntilSettled } from "../../../test/support/TestContext";
import { ALL_COUNTRIES } from "../../Model/Country";
import { describeError } from "../../Model/Errors";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../Model/Time";
import { stopSalesSync, syncSalesReports, syncStaleSalesReports } from "./syncSalesReports";

const failDay =
  (failingDay: string, fault) =>
  ({ day }) =>
    day === failingDay ? fault : null;

describe("the first refresh", () => {
  test("loads the 30 days that end yesterday", async () => {
    const { connectAndSync, getDashboard } = await createSalesTestContext();

    await connectAndSync();

    expect(getDashboard()).toMatchObject({ firstDay: "2026-12-11", lastDay: "2027-01-09", totals: { downloads: 300 } });
  });

  test("still covers 30 days while yesterday is pending", async () => {
    const { fakes, connectAndSync, getDashboard } = await createSalesTestContext();
    fakes.clock.advance(-6 * HOUR_MS);

    await connectAndSync();

    expect(getDashboard()).toMatchObject({
      firstDay: "2026-12-10",
      lastDay: "2027-01-08",
      pendingDays: ["2027-01-09"],
      totals: { downloads: 300 },
    });
  });

  test("requests five days at a time, newest first", async () => {
    const { context, api, connect, listRequestedDays } = await createSalesTestContext();
    await connect();
    api.latencyMs = 100;

    void syncSalesReports(context);
    await jest.advanceTimersByTimeAsync(50);

    expect(listRequestedDays().slice(1)).toEqual([
      "2027-01-09",
      "2027-01-08",
      "2027-01-07",
      "2027-01-06",
      "2027-01-05",
    ]);
  });

  test("publishes its progress", async () => {
    const { context, api, connect } = await createSalesTestContext();
    await connect();
    api.latencyMs = 100;

    void syncSalesReports(context);
    await jest.advanceTimersByTimeAsync(250);

    expect(context.salesSyncStore.getState().progress).toMatchObject({ completedCount: 10, totalCount: 30 });
  });

  test("keeps the loaded days when it is stopped", async () => {
    const { context, api, connect, getDashboard } = await createSalesTestContext();
    await connect();
    api.latencyMs = 100;
    void syncSalesReports(context);
    await jest.advanceTimersByTimeAsync(250);

    stopSalesSync(context);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([getDashboard().missingDays.length, getDashboard().totals.downloads]).toEqual([20, 100]);
  });

  test("signs one token for all 30 requests", async () => {
    const { api, connect, sync } = await createSalesTestContext();
    await connect();
    api.latencyMs = 2 * SECOND_MS;

    await sync();

    expect(uniq(api.requests.slice(1).map(({ headers }) => headers.authorization))).toHaveLength(1);
  });

  test("signs again when the app was suspended past the token's lifetime", async () => {
    const { context, fakes, api, connect, getDashboard } = await createSalesTestContext();
    await connect();
    api.latencyMs = 100;
    const completion = syncSalesReports(context);
    await jest.advanceTimersByTimeAsync(150);

    fakes.clock.advance(HOUR_MS);
    await runUntilSettled(completion);

    expect(getDashboard().totals.downloads).toBe(300);
  });

  test("reports a full disk", async () => {
    const { context, api, connect, sync, getSyncError } = await createSalesTestContext();
    api.getRows = () => ALL_COUNTRIES.map((country) => createSalesRow({ country }));
    await connect();
    simulateFullDisk(context.database);

    await sync();

    expect(describeError(getSyncError())).toBe("Your phone's storage is full. Free some space and try again.");
  });
});

describe("one day's answer", () => {
  test("of no sales counts as zero", async () => {
    const { api, connectAndSync, getDashboard, getSyncError } = await createSalesTestContext();
    api.getFault = failDay("2027-01-02", "noSales");

    await connectAndSync();

    expect([getDashboard().missingDays, getDashboard().totals.downloads, getSyncError()]).toEqual([[], 290, null]);
  });

  test.each([
    ["serverError", "App Store Connect had an error."],
    ["htmlNotFound", "App Store Connect sent an unexpected answer."],
    ["timeout", "App Store Connect took too long to answer."],
    ["disconnect", "App Store Connect can't be reached."],
    ["truncatedReport", "Apple's report couldn't be read. The download is damaged or incomplete."],
    ["malformedRow", "Apple's report couldn't be read. Line 3 has no valid “Units”."],
  ])("of %s leaves a gap and a message", async (fault, expectedMessage) => {
    const { api, connectAndSync, getDashboard, getSyncError } = await createSalesTestContext();
    api.getFault = failDay("2027-01-02", fault);

    await connectAndSync();

    expect(getDashboard()).toMatchObject({ missingDays: ["2027-01-02"], totals: { downloads: 290 } });
    expect(describeError(getSyncError())).toContain(expectedMessage);
  });

  test("that names the latest version is retried with it", async () => {
    const { api, connectAndSync, getDashboard } = await createSalesTestContext();
    api.getFault = ({ url }) => (url.searchParams.get("filter[version]") === "1_1" ? null : "outdatedVersion");

    await connectAndSync();

    expect(getDashboard().totals.downloads).toBe(300);
  });

  test("of 429 pauses all requests for Retry-After", async () => {
    const { context, api, connect } = await createSalesTestContext();
    await connect();
    api.latencyMs = 100;
    api.getFault = () => (api.requests.length === 2 ? "rateLimited" : null);
    void syncSalesReports(context);

    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    const pausedRequestCount = api.requests.length;
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect([pausedRequestCount, api.requests.length]).toEqual([6, 32]);
  });

  test("of 429 with a Retry-After above a minute ends the refresh", async () => {
    const { api, connectAndSync, sync, getSyncError, listRequestedDays } = await createSalesTestContext();
    await connectAndSync();
    api.getFault = () => ({ ...SALES_FAULTS.rateLimited, headers: { "retry-after": "3600" } });

    await sync();

    expect([getSyncError().kind, listRequestedDays().length]).toEqual(["rateLimited", 3]);
  });
});

describe("a later refresh", () => {
  test("on the next day requests only the newest three days", async () => {
    const { fakes, connectAndSync, sync, listRequestedDays } = await createSalesTestContext();
    await connectAndSync();
    fakes.clock.advance(DAY_MS);

    await sync();

    expect(listRequestedDays()).toEqual(["2027-01-10", "2027-01-09", "2027-01-08"]);
  });

  test("requests a failed day again", async () => {
    const { api, connectAndSync, sync, listRequestedDays } = await createSalesTestContext();
    api.getFault = failDay("2026-12-20", "serverError");
    await connectAndSync();

    await sync();

    expect(listRequestedDays()).toEqual(["2027-01-09", "2027-01-08", "2027-01-07", "2026-12-20"]);
  });

  test("replaces a revised report instead of adding to it", async () => {
    const { api, connectAndSync, sync, getDashboard } = await createSalesTestContext();
    await connectAndSync();
    api.getRows = () => [createSalesRow({ units: "11" })];

    await sync();

    expect(getDashboard().totals.downloads).toBe(303);
  });

  test.each(["pending", "unauthorized", "serverError", "timeout", "malformedRow"])(
    "keeps the last good totals when every answer is %s",
    async (fault) => {
      const { fakes, api, connectAndSync, sync, getDashboard } = await createSalesTestContext();
      await connectAndSync();
      fakes.clock.advance(10 * DAY_MS);
      api.getFault = () => fault;

      await sync();

      expect(getDashboard()).toMatchObject({ lastDay: "2027-01-09", missingDays: [], totals: { downloads: 300 } });
    },
  );

  test("stops requesting once the key is rejected", async () => {
    const { fakes, api, connectAndSync, sync, getSyncError, listRequestedDays } = await createSalesTestContext();
    await connectAndSync();
    fakes.clock.advance(40 * DAY_MS);
    api.credentials = null;

    await sync();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([getSyncError().kind, uniq(listRequestedDays()).length]).toEqual(["rejected", 5]);
  });

  test("reports a missing key after the database moved to a new phone", async () => {
    const { fakes, connectAndSync, sync, getSyncError } = await createSalesTestContext();
    await connectAndSync();
    fakes.secureStorage.items.clear();

    await sync();

    expect(getSyncError().kind).toBe("keyMissing");
  });

  test("deletes the days that left the window", async () => {
    const { context, fakes, connectAndSync, sync } = await createSalesTestContext();
    await connectAndSync();
    fakes.clock.advance(5 * DAY_MS);

    await sync();

    expect(context.database.selectAll("SELECT min(day) AS day FROM sales_reports")).toEqual([{ day: "2026-12-16" }]);
  });

  test("joins the one that is running", async () => {
    const { api, connectAndSync, sync } = await createSalesTestContext();
    await connectAndSync();

    await Promise.all([sync(), sync()]);

    expect(api.requests).toHaveLength(3);
  });

  test.each([
    [29, 0],
    [30, 3],
  ])("after a restart %i minutes later makes %i requests", async (minuteCount, expectedRequestCount) => {
    const { fakes, api, connectAndSync } = await createSalesTestContext();
    await connectAndSync();
    fakes.clock.advance(minuteCount * MINUTE_MS);

    await runUntilSettled(syncStaleSalesReports(await restartContext(fakes)));

    expect(api.requests).toHaveLength(expectedRequestCount);
  });
});
