import { createTrackingScenario, trackCatalogApp } from "../../../test/support/TrackingScenario";
import { restoreText, VERSION_1_TEXT } from "../../../test/support/BackupScenario";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { updateTrackedApp } from "../Tracking/TrackedApps";
import { startWidgetSync } from "./updateWidgets";
import { setWidgetSlot } from "./WidgetSlots";

let stopSync;

/** Nimbus Weather at #14 in the US, in the first slot, with the widgets in sync. */
const createSyncScenario = async (countries = ["US"]) => {
  const scenario = await createTrackingScenario(14, { countries });
  const { context, fakes, app } = scenario;
  await setWidgetSlot(context, { slotIndex: 0, appId: app.id, country: "US" });
  stopSync = startWidgetSync(context);
  const getRow = async (slotIndex = 0) => {
    await jest.advanceTimersByTimeAsync(2000);
    return fakes.widgetHost.snapshot.apps.rows[slotIndex];
  };
  return { ...scenario, getRow };
};

afterEach(() => stopSync());

test("writes the widgets when it starts", async () => {
  const { getRow } = await createSyncScenario();

  expect(await getRow()).toMatchObject({ title: "Nimbus Weather", rankText: "#14", changeText: "" });
});

test.each([
  [[8], "↑6", "rising"],
  [[20], "↓6", "falling"],
  [[null], "↓Out", "falling"],
  [[null, 40], "NEW", "primary"],
])("after refreshes to %j the change reads %s", async (ranks, changeText, changeColor) => {
  const { moveTo, getRow } = await createSyncScenario();

  for (const rank of ranks) await moveTo(rank);

  expect(await getRow()).toMatchObject({ changeText, changeColor });
});

test("a change of slot is written without a delay", async () => {
  const { context, fakes, app } = await createSyncScenario();

  await setWidgetSlot(context, { slotIndex: 2, appId: app.id });

  expect(fakes.widgetHost.snapshot.apps.rows[2].title).toBe("Nimbus Weather");
});

test("a burst of changes is written at its start and its end only", async () => {
  const { context, fakes } = await createSyncScenario();
  fakes.widgetHost.writeCount = 0;

  for (let count = 0; count < 50; count += 1) context.dataChanges.notify("tracking");
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fakes.widgetHost.writeCount).toBe(2);
});

test("a new slot starts in the country where the app ranks best", async () => {
  const { context, catalog, app, refreshAfter, getRow } = await createSyncScenario(["US", "JP"]);
  catalog.setRank(app, 3, { country: "JP" });
  await refreshAfter();

  await setWidgetSlot(context, { slotIndex: 1, appId: app.id });

  expect(await getRow(1)).toMatchObject({ flag: "🇯🇵", rankText: "#3" });
});

test("asks for a country when the slot's country is no longer tracked", async () => {
  const { context, app, getRow } = await createSyncScenario(["US", "JP"]);

  await runUntilSettled(updateTrackedApp(context, app.id, { countries: ["JP"] }));

  expect(await getRow()).toMatchObject({ title: "Choose a country", rankText: "", url: "chartcrest://widgets" });
});

test("shows no rank for an app whose chart has never loaded", async () => {
  const { context, fakes, catalog, getRow } = await createSyncScenario();
  const app = catalog.addApp({ categoryId: 6007 });
  fakes.networkMonitor.setOnline(false);
  await trackCatalogApp(context, app, { countries: ["JP"] });

  await setWidgetSlot(context, { slotIndex: 1, appId: app.id });

  expect(await getRow(1)).toMatchObject({ rankText: "—", caption: "Not checked yet", asOfText: "" });
});

test("says that Apple publishes no chart for a paid Mac app", async () => {
  const { context, catalog, getRow } = await createSyncScenario();
  const app = catalog.addApp({ platforms: ["mac"], price: 4.99 });
  await trackCatalogApp(context, app, { platform: "mac" });

  await setWidgetSlot(context, { slotIndex: 1, appId: app.id });

  expect(await getRow(1)).toMatchObject({ rankText: "—", caption: "No chart published" });
});

test("a restore puts the backup's slots in the widgets", async () => {
  const { context, fakes } = await createTestContext();
  stopSync = startWidgetSync(context);

  await restoreText(context, VERSION_1_TEXT);

  expect(fakes.widgetHost.snapshot.apps.rows[0]).toMatchObject({ title: "こつこつ家計簿", rankText: "#8" });
});
