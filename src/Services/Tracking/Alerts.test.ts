import { restartContext, runUntilSettled } from "../../../test/support/TestContext";
import { createTrackingScenario, trackCatalogApp } from "../../../test/support/TrackingScenario";
import { countUnreadAlerts, selectAlertEvents } from "../../Database/AlertEvents";
import { DAY_MS, HOUR_MS } from "../../Model/Time";
import { listAlerts, markAlertsRead } from "./Alerts";
import { refreshIfDue, refreshTrackedApps } from "./refreshTrackedApps";

test("entering the Top 10 posts a notification that links to the series", async () => {
  const { fakes, moveTo } = await createTrackingScenario(14);

  await moveTo(8);

  expect(fakes.notifier.notifications).toEqual([
    {
      title: "Nimbus Weather entered the Top 10",
      body: "#14 → #8 in United States · Weather · iPhone",
      url: "chartcrest://tracked/1000000001?chart=iphone%7CUS%7C6001%7Cfree",
    },
  ]);
});

test("14, 8, 14, 8 within 24 hours fires one Top 10 alert", async () => {
  const { moveTo, listAlertKinds, listNotificationTitles } = await createTrackingScenario(14);

  for (const rank of [8, 14, 8]) await moveTo(rank, 7 * HOUR_MS);

  expect(listAlertKinds()).toEqual(["top10"]);
  expect(listNotificationTitles()).toHaveLength(1);
});

test("the same alert fires again after 24 hours", async () => {
  const { moveTo, listNotificationTitles } = await createTrackingScenario(14);
  await moveTo(8);
  await moveTo(14);

  await moveTo(8, DAY_MS - HOUR_MS);

  expect(listNotificationTitles()).toHaveLength(2);
});

test("the 24-hour limit covers all charts of one country", async () => {
  const { app, catalog, moveTo, refreshAfter, listAlertKinds } = await createTrackingScenario(14);
  await moveTo(8);
  catalog.setRank(app, 9, { categoryId: 36 });

  await refreshAfter();

  expect(listAlertKinds()).toEqual(["jump", "top10", "top50"]);
});

test("tracking an app that is already #8 fires none", async () => {
  const { refreshAfter, listAlertKinds } = await createTrackingScenario(8);

  await refreshAfter(DAY_MS);

  expect(listAlertKinds()).toEqual([]);
});

test.each([
  [6, ["jump", "top10", "top50"]],
  [8, []],
])("a move from #90 to #5 after %i days without a refresh fires %j", async (dayCount, expectedKinds) => {
  const { moveTo, listAlertKinds } = await createTrackingScenario(90);

  await moveTo(5, dayCount * DAY_MS);

  expect(listAlertKinds()).toEqual(expectedKinds);
});

test("#99 leaving a 100-deep chart is no jump", async () => {
  const { moveTo, listRanks, listAlertKinds } = await createTrackingScenario(99);

  await moveTo(null);

  expect(listRanks()).toEqual([99, null]);
  expect(listAlertKinds()).toEqual([]);
});

test("one refresh posts one notification per app, led by its strongest event", async () => {
  const { app, catalog, fakes, moveTo } = await createTrackingScenario(90, { countries: ["US", "JP"] });
  catalog.setRank(app, 3, { country: "JP" });

  await moveTo(60);

  expect(fakes.notifier.notifications).toMatchObject([
    { title: "Nimbus Weather entered the Top 10", body: "100+ → #3 in Japan · Weather · iPhone, and 1 more alert" },
  ]);
});

test("with permission denied, an event is stored as suppressed", async () => {
  const { context, fakes, moveTo } = await createTrackingScenario(14);
  fakes.notifier.permission = "denied";

  await moveTo(8);

  expect(selectAlertEvents(context.database)).toMatchObject([{ kind: "top10", delivery: "suppressed" }]);
});

test("an event that the system fails to post is stored as suppressed", async () => {
  const { context, fakes, moveTo } = await createTrackingScenario(14);
  fakes.notifier.postNotification = () => Promise.reject(new Error("Notification service unavailable"));

  await moveTo(8);

  expect(selectAlertEvents(context.database)).toMatchObject([{ kind: "top10", delivery: "suppressed" }]);
});

test("an event committed before the process died is posted once after the restart", async () => {
  const { app, catalog, context, fakes, listNotificationTitles } = await createTrackingScenario(14);
  const { getPermission } = fakes.notifier;
  fakes.notifier.getPermission = () => new Promise(() => {});
  catalog.setRank(app, 8);
  fakes.clock.advance(HOUR_MS);
  void refreshTrackedApps(context, { trigger: "background" });
  await jest.advanceTimersByTimeAsync(5000);
  fakes.notifier.getPermission = getPermission;

  const restartedContext = await restartContext(fakes);
  await runUntilSettled(Promise.all([refreshIfDue(restartedContext), refreshIfDue(restartedContext)]));

  expect(listNotificationTitles()).toEqual(["Nimbus Weather entered the Top 10"]);
});

test("the list shows each move once, as its strongest event, newest first", async () => {
  const { context, moveTo } = await createTrackingScenario(90);
  await moveTo(5);
  await moveTo(40, 2 * DAY_MS);

  expect(listAlerts(context, { limit: 10 })).toMatchObject([
    { kind: "jump", fromRank: 5, toRank: 40 },
    { kind: "top10", fromRank: 90, toRank: 5 },
  ]);
});

test("marking one app's alerts as read leaves the others unread", async () => {
  const { app, catalog, context, moveTo } = await createTrackingScenario(14);
  const otherApp = catalog.addApp();
  await trackCatalogApp(context, otherApp);
  catalog.setRank(otherApp, 2);
  await moveTo(8);

  markAlertsRead(context, app.id);

  expect(countUnreadAlerts(context.database)).toBe(1);
});
