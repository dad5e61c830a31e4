import { HOUR_MS } from "../../src/Model/Time";
import { getChart } from "../../src/Services/Charts/getChart";
import { createChartId } from "../../test/fakes/ScriptedCatalog";
import { createTestContext, runUntilSettled } from "../../test/support/TestContext";
import { createPreviewControls } from "./PreviewControls";

const NOTIFICATION = { title: "Nimbus Weather entered the Top 10", body: "#14 → #8", url: "chartcrest://tracked/1" };

const createControls = async () => {
  const { fakes, context } = await createTestContext();
  const foregroundTimes: number[] = [];
  const controls = createPreviewControls(fakes, () => foregroundTimes.push(fakes.clock.getNow()));
  return { fakes, context, controls, foregroundTimes };
};

test("the app enters the foreground after the clock has advanced", async () => {
  const { controls, foregroundTimes } = await createControls();

  controls.advanceClock(3 * HOUR_MS);

  expect(foregroundTimes).toEqual([Date.parse("2027-01-10T15:00:00Z")]);
});

test("a store fault fails chart requests", async () => {
  const { context, controls } = await createControls();

  controls.setStoreFault("timeout");

  const chart = runUntilSettled(getChart(context, createChartId(), { priority: "interactive" }));
  await expect(chart).rejects.toMatchObject({ kind: "timeout" });
});

test("without a store fault, the scenario's faults apply", async () => {
  const { fakes } = await createTestContext();
  fakes.fakeAppStore.getFault = () => "forbidden";

  createPreviewControls(fakes, () => {});

  expect(fakes.fakeAppStore.getFault({ url: new URL("http://127.0.0.1/search"), chartId: null })).toBe("forbidden");
});

test("a posted notification is listed", async () => {
  const { context, controls } = await createControls();
  controls.setNotificationsDenied(false);

  await context.notifier.postNotification(NOTIFICATION);

  expect(controls.store.getState().notifications).toEqual([NOTIFICATION]);
});

test("a notification is not listed while the permission is denied", async () => {
  const { context, controls } = await createControls();
  controls.setNotificationsDenied(true);

  await context.notifier.postNotification(NOTIFICATION);

  expect(controls.store.getState().notifications).toEqual([]);
});

test("denying photos refuses the permission request", async () => {
  const { context, controls } = await createControls();

  controls.setPhotosDenied(true);

  expect(await context.photoLibrary.requestAddPermission()).toBe(false);
});
