import { runUntilSettled } from "../../../test/support/TestContext";
import { createTrackingScenario } from "../../../test/support/TrackingScenario";
import { HOUR_MS } from "../../Model/Time";
import { loadAppContext } from "../loadAppContext";
import { refreshTrackedApps } from "../Tracking/refreshTrackedApps";
import { setWidgetSlot } from "../Widgets/WidgetSlots";
import { runBackgroundRefresh } from "./runBackgroundRefresh";

/** Nimbus Weather is in the first widget slot at #14, and the store has since moved it to #8. */
const createBackgroundScenario = async () => {
  const scenario = await createTrackingScenario(14);
  const { context, fakes, catalog, app } = scenario;
  await setWidgetSlot(context, { slotIndex: 0, appId: app.id });
  catalog.setRank(app, 8);
  fakes.clock.advance(3 * HOUR_MS);
  return { ...scenario, getWidgetRank: () => fakes.widgetHost.snapshot.apps.rows[0].rankText };
};

test("in a new process with no UI, stores a snapshot, posts one notification and updates the widgets", async () => {
  const { fakes, listRanks, getWidgetRank } = await createBackgroundScenario();

  await runUntilSettled(runBackgroundRefresh({ ...fakes }));

  expect(listRanks()).toEqual([14, 8]);
  expect(fakes.notifier.notifications).toHaveLength(1);
  expect(getWidgetRank()).toBe("#8");
});

test("persists the time of the run", async () => {
  const { fakes } = await createBackgroundScenario();

  await runUntilSettled(runBackgroundRefresh(fakes));

  const { deviceState } = await loadAppContext({ ...fakes });
  expect(deviceState.getState().lastBackgroundRunAt).toBe(fakes.clock.getNow());
});

test("joins the refresh that the open app is running", async () => {
  const { context, fakes, listRanks } = await createBackgroundScenario();

  await runUntilSettled(Promise.all([refreshTrackedApps(context, { trigger: "manual" }), runBackgroundRefresh(fakes)]));

  expect(listRanks()).toEqual([14, 8]);
  expect(fakes.notifier.notifications).toHaveLength(1);
});

test("offline, leaves the last rank in the widgets", async () => {
  const { fakes, getWidgetRank } = await createBackgroundScenario();
  fakes.networkMonitor.setOnline(false);

  await runUntilSettled(runBackgroundRefresh(fakes));

  expect(getWidgetRank()).toBe("#14");
});

test("updates the widgets before it reports a storage failure", async () => {
  const { fakes, getWidgetRank } = await createBackgroundScenario();
  fakes.keyValueStorage.writeError = new Error("No space left on device");

  await expect(runUntilSettled(runBackgroundRefresh(fakes))).rejects.toThrow("No space left on device");

  expect(getWidgetRank()).toBe("#8");
});

test("writes no widget on a platform without widgets", async () => {
  const { fakes, listRanks } = await createBackgroundScenario();
  fakes.widgetHost.isSupported = false;

  await runUntilSettled(runBackgroundRefresh(fakes));

  expect(listRanks()).toEqual([14, 8]);
  expect(fakes.widgetHost.snapshot).toBeNull();
});
