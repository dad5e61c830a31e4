import {
  createAppJson,
  createBackupText,
  createCompetitorsBackupText,
  createLargeBackupText,
  createSeriesJson,
  createTrackingJson,
} from "../../../test/fakes/BackupFiles";
import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { simulateFullDisk } from "../../../test/fakes/SqlJsDatabase";
import { dumpUserData, restoreText, VERSION_1_TEXT } from "../../../test/support/BackupScenario";
import { createTestContext } from "../../../test/support/TestContext";
import { createTrackingScenario } from "../../../test/support/TrackingScenario";
import { selectAlertEvents } from "../../Database/AlertEvents";
import { selectAppChanges } from "../../Database/AppChanges";
import { selectApp } from "../../Database/Apps";
import { selectCompetitors } from "../../Database/CompetitorLinks";
import { selectSnapshots } from "../../Database/Snapshots";
import { selectAllSubtitles, upsertSubtitle } from "../../Database/Subtitles";
import { selectTrackedApp } from "../../Database/TrackedApps";
import { DAY_MS, HOUR_MS } from "../../Model/Time";
import { deliverPendingAlerts } from "../Tracking/Alerts";
import { pruneHistory } from "../Tracking/pruneHistory";
import { untrackApp } from "../Tracking/TrackedApps";

const NOW = Date.parse("2027-01-10T12:00:00Z");

test("a version 1 file restores all of its data", async () => {
  const { context } = await createTestContext();
  const { database } = context;
  const chartId = createChartId({ country: "JP", categoryId: 6015 });

  const result = await restoreText(context, VERSION_1_TEXT);

  expect(result).toEqual({ addedAppCount: 1, addedSnapshotCount: 4, didSettingsFail: false });
  expect(selectTrackedApp(database, "1000000101")).toMatchObject({
    name: "こつこつ家計簿",
    countries: ["JP", "US"],
    alertsJump: false,
    jumpThreshold: 15,
    colorIndex: 2,
  });
  expect(selectCompetitors(database, "1000000101")).toMatchObject([{ name: "Café Ledger", position: 3 }]);
  expect(selectSnapshots(database, { appId: "1000000101", chartId })).toEqual([
    { takenAt: 1799236800000, rank: null, depth: 100 },
    { takenAt: 1799323200000, rank: 14, depth: 100 },
    { takenAt: 1799409600000, rank: 8, depth: 100 },
  ]);
  expect(selectAlertEvents(database)).toMatchObject([{ kind: "top10", fromRank: 14, toRank: 8, isRead: false }]);
  expect(selectAppChanges(database, "1000000101")).toMatchObject([{ kind: "version", value: "2.1" }]);
  expect(selectAllSubtitles(database)).toEqual([{ appId: "1000000101", country: "JP", text: "かんたん家計簿" }]);
  expect(context.settings.getState()).toMatchObject({ defaultCountries: ["JP", "US"], refreshHours: 6 });
});

describe("merging into existing data", () => {
  test("adds older history before the local snapshots", async () => {
    const { context, app, listRanks } = await createTrackingScenario(8);
    const series = [createSeriesJson([60, 30], NOW - DAY_MS)];

    await restoreText(context, createBackupText([createAppJson(app.id, { series })]));

    expect(listRanks()).toEqual([60, 30, 8]);
  });

  test("creates no alert and no notification for a move in the restored history", async () => {
    const { context, fakes, app, listAlertKinds } = await createTrackingScenario(8);
    const series = [createSeriesJson([90, 3], NOW - DAY_MS)];

    await restoreText(context, createBackupText([createAppJson(app.id, { series })]));
    await deliverPendingAlerts(context);

    expect(listAlertKinds()).toEqual([]);
    expect(fakes.notifier.notifications).toEqual([]);
  });

  test("keeps the local alert rules and adds the platforms and countries of the backup", async () => {
    const { context, app } = await createTrackingScenario(8);
    const tracking = createTrackingJson({ trackedPlatforms: ["ipad"], countries: ["JP"], jumpThreshold: 5 });

    await restoreText(context, createBackupText([createAppJson(app.id, { tracking })]));

    expect(selectTrackedApp(context.database, app.id)).toMatchObject({
      trackedPlatforms: ["iphone", "ipad"],
      countries: ["US", "JP"],
      jumpThreshold: 20,
    });
  });

  test("stops at 10 countries and still restores the history of the others", async () => {
    const countries = ["US", "GB", "DE", "FR", "CA", "AU", "KR", "IT", "ES"];
    const { context, app, listRanks } = await createTrackingScenario(8, { countries });
    const tracking = createTrackingJson({ countries: ["JP", "SE"] });
    const series = [createSeriesJson([4], NOW, "SE")];

    await restoreText(context, createBackupText([createAppJson(app.id, { tracking, series })]));

    expect(selectTrackedApp(context.database, app.id)?.countries).toEqual([...countries, "JP"]);
    expect(listRanks(app.id, { country: "SE" })).toEqual([4]);
  });

  test("keeps the local competitors and stops at 4", async () => {
    const { context } = await createTestContext();
    await restoreText(context, createCompetitorsBackupText(["2", "3", "4"]));

    const result = await restoreText(context, createCompetitorsBackupText(["5", "3", "6"]));

    expect(selectCompetitors(context.database, "1").map(({ id }) => id)).toEqual(["2", "3", "4", "5"]);
    expect(result?.addedSnapshotCount).toBe(1);
    expect(selectApp(context.database, "6")).toBeNull();
  });

  test.each([
    ["older", NOW - DAY_MS, "1.0"],
    ["newer", NOW + DAY_MS, "2.0"],
  ])("with an %s listing in the backup, keeps the newer of the two", async (_, updatedAt, expectedVersion) => {
    const { context, app } = await createTrackingScenario(8);

    await restoreText(context, createBackupText([createAppJson(app.id, { version: "2.0", updatedAt })]));

    expect(selectApp(context.database, app.id)?.version).toBe(expectedVersion);
  });

  test("keeps a local subtitle", async () => {
    const { context } = await createTestContext();
    upsertSubtitle(context.database, { appId: "1000000101", country: "JP", text: "Local" });

    await restoreText(context, VERSION_1_TEXT);

    expect(selectAllSubtitles(context.database).map(({ text }) => text)).toEqual(["Local"]);
  });

  test("keeps the local settings when restoresSettings is false", async () => {
    const { context } = await createTestContext();

    await restoreText(context, VERSION_1_TEXT, { restoresSettings: false });

    expect(context.settings.getState().refreshHours).toBe(3);
  });
});

describe("history at the 365-day limit", () => {
  // The ranks are three hours apart, so the second one is exactly 365 days old.
  const series = [createSeriesJson([60, 30, 8], NOW - 365 * DAY_MS + 3 * HOUR_MS)];
  const text = createBackupText([createAppJson("1", { series })]);

  test("restores and counts only the snapshots within the limit", async () => {
    const { context } = await createTestContext();

    const result = await restoreText(context, text);

    const snapshots = selectSnapshots(context.database, { appId: "1", chartId: createChartId() });
    expect(snapshots.map(({ rank }) => rank)).toEqual([30, 8]);
    expect(result?.addedSnapshotCount).toBe(2);
  });

  test("a second restore adds nothing that a refresh has pruned", async () => {
    const { context, fakes } = await createTestContext();
    await restoreText(context, text);
    fakes.clock.advance(HOUR_MS);
    pruneHistory(context);

    const result = await restoreText(context, text);

    expect(result?.addedSnapshotCount).toBe(0);
  });

  test("a file whose history has all expired restores its apps and no alert or marker", async () => {
    const { context, fakes } = await createTestContext();
    fakes.clock.advance(366 * DAY_MS);

    await restoreText(context, VERSION_1_TEXT);

    const expectedData = { trackedApps: [{ app_id: "1000000101" }], series: [], alerts: [], appChanges: [] };
    expect(dumpUserData(context)).toMatchObject(expectedData);
  });
});

describe("a long restore", () => {
  const text = createLargeBackupText(1, NOW);

  test("reports progress after each chunk", async () => {
    const { context } = await createTestContext();
    const completedCounts: number[] = [];

    await restoreText(context, text, { onProgress: ({ completedCount }) => completedCounts.push(completedCount) });

    expect(completedCounts).toEqual([0, 10_000, 20_000, 25_000]);
  });

  test("changes nothing when it is stopped", async () => {
    const { context } = await createTrackingScenario(8);
    const expectedData = dumpUserData(context);
    const controller = new AbortController();
    const onProgress = ({ completedCount }) => completedCount === 20_000 && controller.abort();

    const result = await restoreText(context, text, { signal: controller.signal, onProgress });

    expect(result).toBeNull();
    expect(dumpUserData(context)).toEqual(expectedData);
  });

  test("changes nothing when the disk is full", async () => {
    const { context } = await createTrackingScenario(8);
    const expectedData = dumpUserData(context);
    simulateFullDisk(context.database);

    await expect(restoreText(context, text)).rejects.toThrow("disk is full");

    expect(dumpUserData(context)).toEqual(expectedData);
  });

  test("does not roll back a change that was committed between its chunks when it fails", async () => {
    const { context, app } = await createTrackingScenario(8);
    const onProgress = ({ completedCount }) => {
      if (completedCount === 10_000) untrackApp(context, app.id);
      if (completedCount === 20_000) simulateFullDisk(context.database);
    };

    await expect(restoreText(context, text, { onProgress })).rejects.toThrow("disk is full");

    expect(selectApp(context.database, app.id)).toBeNull();
  });

  test("drops its staging table after a failure", async () => {
    const { context } = await createTestContext();
    simulateFullDisk(context.database);

    await expect(restoreText(context, text)).rejects.toThrow("disk is full");

    expect(context.database.selectAll("SELECT name FROM sqlite_temp_master")).toEqual([]);
  });
});

test("keeps the restored history when the settings cannot be written", async () => {
  const { context, fakes } = await createTestContext();
  fakes.keyValueStorage.writeError = new Error("No space left on device");

  const result = await restoreText(context, VERSION_1_TEXT);

  expect(result).toEqual({ addedAppCount: 1, addedSnapshotCount: 4, didSettingsFail: true });
});
