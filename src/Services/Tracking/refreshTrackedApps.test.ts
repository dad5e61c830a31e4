import times from "lodash/times";
import { STORE_FAULTS } from "../../../test/fakes/FakeAppStore";
import { simulateFullDisk } from "../../../test/fakes/SqlJsDatabase";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { countTrackingRows, createTrackingScenario, trackCatalogApp } from "../../../test/support/TrackingScenario";
import { deleteChartsBefore } from "../../Database/Charts";
import { selectSeriesStates } from "../../Database/Series";
import { describeError } from "../../Model/Errors";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../Model/Time";
import { refreshIfDue, refreshTrackedApps, stopRefresh } from "./refreshTrackedApps";
import { untrackApp } from "./TrackedApps";

const FIVE_COUNTRIES = ["US", "GB", "DE", "JP", "FR"];

/** Starts a refresh of ten charts, and returns when the first three have been committed. */
const startPartialRefresh = async () => {
  const scenario = await createTrackingScenario(14, { countries: FIVE_COUNTRIES });
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  scenario.catalog.setRank(scenario.app, 8);
  const result = refreshTrackedApps(scenario.context, { trigger: "background" });
  await jest.advanceTimersByTimeAsync(500);
  return { ...scenario, result };
};

describe("requests", () => {
  test("twenty free iPhone apps in one category and five countries cost 10 chart requests", async () => {
    const { context, catalog, fakes } = await createTestContext();
    for (const app of times(20, () => catalog.addApp())) {
      await trackCatalogApp(context, app, { countries: FIVE_COUNTRIES });
    }
    fakes.clock.advance(HOUR_MS);
    fakes.fakeAppStore.requests.length = 0;

    await runUntilSettled(refreshTrackedApps(context, { trigger: "manual" }));

    expect(fakes.fakeAppStore.countChartRequests()).toBe(10);
  });

  test("inside the five-minute limit, a refresh makes no request and says when it is possible", async () => {
    const { fakes, refreshAfter } = await createTrackingScenario(14);

    const result = await refreshAfter(4 * MINUTE_MS);

    expect(result).toEqual({ kind: "upToDate", nextRefreshAt: Date.parse("2027-01-10T12:05:00Z") });
    expect(fakes.fakeAppStore.requests).toHaveLength(2);
  });

  test("a second call joins the running refresh", async () => {
    const { context, fakes, result } = await startPartialRefresh();

    const results = await runUntilSettled(Promise.all([result, refreshTrackedApps(context, { trigger: "manual" })]));

    expect(results[1]).toBe(results[0]);
    expect(fakes.fakeAppStore.countChartRequests()).toBe(20);
  });

  test("a manual call during an automatic refresh also fetches the charts that were not due for it", async () => {
    const { catalog, context, fakes } = await createTrackingScenario(14);
    fakes.clock.advance(2 * HOUR_MS);
    await trackCatalogApp(context, catalog.addApp(), { countries: ["JP"] });
    fakes.clock.advance(2 * HOUR_MS);
    void refreshIfDue(context);
    await jest.advanceTimersByTimeAsync(100);

    const result = await runUntilSettled(refreshTrackedApps(context, { trigger: "manual" }));

    expect(result).toEqual({ kind: "finished", chartCount: 4, skippedCount: 0 });
  });

  test("ten charts in two seconds notify the screens three times", async () => {
    const { context, refreshAfter } = await createTrackingScenario(14, { countries: FIVE_COUNTRIES });
    const topics: string[] = [];
    context.dataChanges.subscribe((topic) => topics.push(topic));

    await refreshAfter();

    expect(topics.filter((topic) => topic === "tracking")).toHaveLength(3);
  });

  test("the stalest chart is fetched first", async () => {
    const { fakes, refreshAfter } = await createTrackingScenario(14, { countries: ["US", "JP"] });
    fakes.fakeAppStore.getFault = ({ chartId }) => (chartId?.country === "JP" ? "serverError" : null);
    await refreshAfter();
    fakes.fakeAppStore.requests.length = 0;

    await refreshAfter();

    expect(fakes.fakeAppStore.requests.map(({ chartId }) => chartId?.country)).toEqual(["JP", "JP", "US", "US"]);
  });

  test("offline, a refresh makes no attempt", async () => {
    const { fakes, refreshAfter } = await createTrackingScenario(14);
    fakes.networkMonitor.setOnline(false);

    expect(await refreshAfter()).toEqual({ kind: "offline" });
  });

  test.each([
    [179, 2],
    [181, 4],
  ])("after %i minutes of a 3-hour interval, refreshIfDue brings the request count to %i", async (minutes, count) => {
    const { context, fakes } = await createTrackingScenario(14);
    fakes.clock.advance(minutes * MINUTE_MS);

    await runUntilSettled(refreshIfDue(context));

    expect(fakes.fakeAppStore.countChartRequests()).toBe(count);
  });

  test("refreshIfDue does not retry a failed chart within five minutes", async () => {
    const { context, fakes, refreshAfter } = await createTrackingScenario(14);
    fakes.fakeAppStore.getFault = () => "serverError";
    await refreshAfter(4 * HOUR_MS);
    fakes.clock.advance(4 * MINUTE_MS);

    await runUntilSettled(refreshIfDue(context));

    expect(fakes.fakeAppStore.countChartRequests()).toBe(4);
  });
});

describe("snapshots", () => {
  test("an unchanged chart updates the refresh time and keeps the last change", async () => {
    const { app, context, fakes, moveTo, refreshAfter } = await createTrackingScenario(14);
    await moveTo(12);

    await refreshAfter();

    const state = selectSeriesStates(context.database, app.id).find(({ latest }) => latest.rank !== null);
    expect(state).toMatchObject({ previous: { rank: 14 }, latest: { rank: 12 } });
    expect(state?.refreshedAt).toBeGreaterThan(fakes.clock.getNow() - MINUTE_MS);
  });

  test("an unchanged chart adds one snapshot on a new day", async () => {
    const { refreshAfter, listRanks } = await createTrackingScenario(14);

    await refreshAfter(13 * HOUR_MS);
    await refreshAfter();

    expect(listRanks()).toEqual([14, 14]);
  });

  test("a new order adds a snapshot although the rank is the same", async () => {
    const { catalog, refreshAfter, listRanks } = await createTrackingScenario(14);
    catalog.setRank(catalog.addApp(), 3);

    await refreshAfter();

    expect(listRanks()).toEqual([14, 14]);
  });

  test("after the clock is set back, the current rank is the one last fetched", async () => {
    const { app, context, moveTo } = await createTrackingScenario(14);
    await moveTo(20, 3 * DAY_MS);

    await moveTo(30, -2 * DAY_MS);

    expect(selectSeriesStates(context.database, app.id).map(({ latest }) => latest.rank)).toEqual([null, 30]);
  });

  test("snapshots and alerts older than 365 days are pruned", async () => {
    const { moveTo, listRanks, listAlertKinds } = await createTrackingScenario(14);
    await moveTo(8);
    await moveTo(9, 2 * DAY_MS);

    await moveTo(7, 364 * DAY_MS);

    expect(listRanks()).toEqual([9, 7]);
    expect(listAlertKinds()).toEqual([]);
  });
});

describe("failures", () => {
  test.each(Object.keys(STORE_FAULTS))(
    "%s between two good refreshes stores no rank and fires nothing",
    async (fault) => {
      const { fakes, refreshAfter, moveTo, listRanks, listAlertKinds } = await createTrackingScenario(8);

      fakes.fakeAppStore.getFault = () => fault;
      const result = await refreshAfter();
      fakes.fakeAppStore.getFault = () => null;
      await moveTo(7);

      expect(result).toEqual({ kind: "finished", chartCount: 2, skippedCount: 2 });
      expect(listRanks()).toEqual([8, 7]);
      expect(listAlertKinds()).toEqual([]);
    },
  );

  test("an empty chart after the cache was cleared stores no rank", async () => {
    const { context, fakes, refreshAfter, listRanks } = await createTrackingScenario(8);
    deleteChartsBefore(context.database, Number.MAX_SAFE_INTEGER, true);
    fakes.fakeAppStore.getFault = () => "emptyChart";

    await refreshAfter();

    expect(listRanks()).toEqual([8]);
  });

  test("a small chart that is empty twice counts as unranked", async () => {
    const { catalog, context, refreshAfter, listRanks } = await createTrackingScenario(8);
    const app = catalog.addApp();
    catalog.setChart([], { country: "FJ" });
    await trackCatalogApp(context, app, { countries: ["FJ"] });

    await refreshAfter();

    expect(listRanks(app.id, { country: "FJ" })).toEqual([null]);
  });

  test("a retry fetches only the skipped charts", async () => {
    const { fakes, refreshAfter } = await createTrackingScenario(14, { countries: ["US", "JP"] });
    fakes.fakeAppStore.getFault = ({ chartId }) => (chartId?.country === "JP" ? "serverError" : null);
    await refreshAfter();
    fakes.fakeAppStore.getFault = () => null;

    expect(await refreshAfter(0)).toEqual({ kind: "finished", chartCount: 2, skippedCount: 0 });
  });

  test("persistent refusals end the refresh after five requests", async () => {
    const { fakes, refreshAfter } = await createTrackingScenario(14, { countries: FIVE_COUNTRIES });
    fakes.fakeAppStore.getFault = () => "forbidden";

    expect(await refreshAfter()).toEqual({ kind: "refused", chartCount: 10, skippedCount: 10 });
    expect(fakes.fakeAppStore.countChartRequests()).toBe(15);
  });

  test("a full disk rejects with a clear message and keeps the history", async () => {
    const { app, catalog, context, moveTo, listRanks } = await createTrackingScenario(14, {
      countries: FIVE_COUNTRIES,
    });
    FIVE_COUNTRIES.forEach((country) => catalog.setRank(app, 12, { country }));
    simulateFullDisk(context.database);

    const message = await moveTo(12).catch(describeError);

    expect(message).toBe("Your phone's storage is full. Free some space and try again.");
    expect(listRanks()[0]).toBe(14);
  });

  test("the refresh after a full disk was freed stores the rank and fires its alert once", async () => {
    const { context, moveTo, refreshAfter, listRanks, listNotificationTitles } = await createTrackingScenario(14);
    simulateFullDisk(context.database);
    await expect(moveTo(8)).rejects.toThrow("disk is full");
    context.database.executeScript("PRAGMA max_page_count = 100000");

    await refreshAfter(0);

    expect(listRanks()).toEqual([14, 8]);
    expect(listNotificationTitles()).toEqual(["Nimbus Weather entered the Top 10"]);
  });
});

describe("interruptions", () => {
  test("a refresh that is stopped halfway keeps what it fetched and posts its alerts", async () => {
    const { context, result, listRanks, listNotificationTitles } = await startPartialRefresh();

    stopRefresh(context);

    expect(await runUntilSettled(result)).toEqual({ kind: "stopped", chartCount: 10, skippedCount: 7 });
    expect(listRanks()).toEqual([14, 8]);
    expect(listNotificationTitles()).toEqual(["Nimbus Weather entered the Top 10"]);
  });

  test("a stopped refresh makes no further request", async () => {
    const { context, fakes } = await startPartialRefresh();

    stopRefresh(context);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(fakes.fakeAppStore.countChartRequests()).toBe(13);
  });

  test("deleting an app during a refresh leaves no rows", async () => {
    const { app, context, result, listNotificationTitles } = await startPartialRefresh();

    untrackApp(context, app.id);
    await runUntilSettled(result);

    expect(countTrackingRows(context)).toBe(0);
    expect(listNotificationTitles()).toEqual([]);
  });
});
