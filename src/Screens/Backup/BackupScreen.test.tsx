import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  createAppJson,
  createBackupText,
  createCompetitorsBackupText,
  createLargeBackupText,
  createSeriesJson,
  createTrackingJson,
} from "../../../test/fakes/BackupFiles";
import { createPickedFile } from "../../../test/fakes/FakeFiles";
import { simulateFullDisk } from "../../../test/fakes/SqlJsDatabase";
import { dumpUserData, restoreText, VERSION_1_TEXT } from "../../../test/support/BackupScenario";
import { advanceTime, openTab, press, renderApp } from "../../../test/support/renderApp";
import { createTestContext } from "../../../test/support/TestContext";
import { DAY_MS } from "../../Model/Time";

/** Offline, so that no refresh adds snapshots. `localText` is a backup that the phone has already restored. */
const openBackup = async (localText?: string) => {
  const { fakes, context } = await createTestContext();
  fakes.networkMonitor.setOnline(false);
  if (localText) await restoreText(context, localText);
  await renderApp(fakes);
  await openTab("Settings");
  await press(/Backup and restore/);

  const chooseFile = async (text: string, overrides = {}) => {
    fakes.files.pickedFile = { ...createPickedFile("backup.json", text), ...overrides };
    await press("Choose backup file");
  };
  return { fakes, context, chooseFile };
};

/** Starts a restore and runs no timer, so it waits after its first chunk. */
const startRestore = () => act(async () => fireEvent.press(screen.getByRole("button", { name: "Restore" })));

test("Save backup shares a file with the tracked apps", async () => {
  const { fakes } = await openBackup(VERSION_1_TEXT);

  await press("Save backup");

  expect(JSON.parse(fakes.files.sharedFiles[0].content).apps).toEqual(JSON.parse(VERSION_1_TEXT).apps);
});

test("Save backup on a full disk says that nothing was saved", async () => {
  const { fakes } = await openBackup(VERSION_1_TEXT);
  fakes.files.writeTemporaryFile = () => Promise.reject(new Error("No space left on device"));

  await press("Save backup");

  expect(screen.getByText(/^No backup was saved. Your phone's storage is full/)).toBeOnTheScreen();
});

test("an app's row exports its CSV", async () => {
  const { fakes } = await openBackup(VERSION_1_TEXT);

  await press("Export こつこつ家計簿 as CSV");

  expect(fakes.files.sharedFiles).toMatchObject([{ mimeType: "text/csv" }]);
});

test("shows what a file holds before it changes anything", async () => {
  const { context, chooseFile } = await openBackup();

  await chooseFile(VERSION_1_TEXT);

  expect(screen.getByText("Backup from Jan 8, 2027, 12:00")).toBeOnTheScreen();
  expect(screen.getByText("Since Jan 6, 2027 · 1 alert · 1 subtitle")).toBeOnTheScreen();
  expect(screen.getByText("2 countries · 1 competitor")).toBeOnTheScreen();
  expect(dumpUserData(context).apps).toEqual([]);
});

test("a restored app appears in Tracking", async () => {
  const { chooseFile } = await openBackup();
  await chooseFile(VERSION_1_TEXT);

  await press("Restore");
  await screen.findByText("Added 1 app and 4 ranks.");
  await press("Open Tracking");

  expect(screen.getByRole("button", { name: /こつこつ家計簿.*8/ })).toBeOnTheScreen();
});

test("a restore rewrites the widgets", async () => {
  const { fakes, chooseFile } = await openBackup();
  await chooseFile(VERSION_1_TEXT);

  await press("Restore");

  expect(JSON.stringify(fakes.widgetHost.snapshot)).toContain("こつこつ家計簿");
});

test("a restore on a new phone offers to allow notifications", async () => {
  const { fakes, chooseFile } = await openBackup();
  await chooseFile(VERSION_1_TEXT);
  await press("Restore");

  await press("Allow");

  expect(fakes.notifier.permission).toBe("granted");
});

test("keeps the phone's settings when the switch is turned off", async () => {
  const { context, chooseFile } = await openBackup();
  await chooseFile(VERSION_1_TEXT);

  await press("Restore settings too", "switch");
  await press("Restore");

  await screen.findByText("Backup restored");
  expect(context.settings.getState().appearance).toBe("system");
});

test("keeps the settings of a phone that already tracks an app by default", async () => {
  const { context, chooseFile } = await openBackup(createBackupText([createAppJson("1")]));
  await chooseFile(VERSION_1_TEXT);

  await press("Restore");

  await screen.findByText("Backup restored");
  expect(context.settings.getState().refreshHours).toBe(3);
});

test("names the countries that pass the limit before the restore", async () => {
  const createText = (countries: string[]) =>
    createBackupText([createAppJson("1", { name: "Nimbus", tracking: createTrackingJson({ countries }) })]);
  const { chooseFile } = await openBackup(createText(["US", "GB", "DE", "FR", "CA", "AU", "KR", "IT", "ES", "JP"]));

  await chooseFile(createText(["US", "SE"]));

  expect(screen.getByText(/^Nimbus can track 10 countries. The history for Sweden is restored/)).toBeOnTheScreen();
});

test("names the competitors that pass the limit before the restore", async () => {
  const { chooseFile } = await openBackup(createCompetitorsBackupText(["2", "3", "4", "5"]));

  await chooseFile(createCompetitorsBackupText(["6"]));

  expect(screen.getByText(/^App 1 can have 4 competitors, so App 6 will be left out/)).toBeOnTheScreen();
});

test("says when a file holds history past the retention limit", async () => {
  const { chooseFile } = await openBackup();
  const series = [createSeriesJson([8], Date.now() - 366 * DAY_MS)];

  await chooseFile(createBackupText([createAppJson("1", { series })]));

  expect(screen.getByText(/^Chartcrest keeps 365 days of history/)).toBeOnTheScreen();
});

test.each([
  ["truncated", VERSION_1_TEXT.slice(0, 900), {}, /backup is cut off/],
  ["foreign", '{"activities":[]}', {}, /isn't a Chartcrest backup/],
  ["newer", VERSION_1_TEXT.replace('"version": 1', '"version": 2'), {}, /newer version of Chartcrest/],
  ["oversized", VERSION_1_TEXT, { byteCount: 250_000_000 }, /too large: 250 MB. A backup is at most 100 MB/],
  ["unreadable", "", { readText: () => Promise.reject(new Error("Invalid encoding")) }, /can't be read/],
])("a file that is %s gets its own message and changes nothing", async (_, text, overrides, expectedMessage) => {
  const { context, chooseFile } = await openBackup();
  const expectedData = dumpUserData(context);

  await chooseFile(text, overrides);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(dumpUserData(context)).toEqual(expectedData);
});

describe("a long restore", () => {
  const openLargeFile = async () => {
    const scenario = await openBackup();
    await scenario.chooseFile(createLargeBackupText(1, Date.now()));
    return scenario;
  };

  test("shows a progress bar", async () => {
    await openLargeFile();

    await startRestore();

    expect(screen.getByRole("progressbar", { name: "10,000 of 25,000 ranks" })).toBeOnTheScreen();
  });

  test("keeps the screen open", async () => {
    await openLargeFile();
    await startRestore();

    fireEvent.press(screen.getByRole("button", { name: "Close" }));

    expect(await screen.findByText("Backup restored")).toBeOnTheScreen();
  });

  test("can be stopped", async () => {
    const { context } = await openLargeFile();
    await startRestore();

    fireEvent.press(screen.getByRole("button", { name: "Stop" }));
    await advanceTime(100);

    expect(screen.getByRole("button", { name: "Restore" })).toBeOnTheScreen();
    expect(dumpUserData(context).apps).toEqual([]);
  });

  test("names a full disk and can be tried again", async () => {
    const { context } = await openLargeFile();
    simulateFullDisk(context.database);

    await press("Restore");

    expect(screen.getByText(/^Nothing was changed. Your phone's storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Restore" })).toBeOnTheScreen();
  });
});
