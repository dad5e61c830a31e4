import { readFileSync } from "node:fs";
import { DAY_MS, HOUR_MS } from "../../src/Model/Time";
import { createAppJson, createBackupText, createSeriesJson } from "../../test/fakes/BackupFiles";
import { expect, test } from "../support/preview";

const openBackup = async (preview) => {
  await preview.openTab("Settings");
  await preview.press(/Backup and restore/);
};

/** Offline, so that no refresh adds a snapshot to the restored history. */
const openNewPhone = async (page, preview) => {
  await preview.open("fresh");
  await openBackup(preview);
  await page.evaluate(async () => (await window.previewControls).setOnline(false));
};

const chooseBackupFile = async (page, preview, file) => {
  const fileChooser = page.waitForEvent("filechooser");
  await preview.press("Choose backup file");
  await (await fileChooser).setFiles(file);
};

/** A backup of one app with `ranks` three hours apart, the last one at `endAt`. */
const createBackupFile = (ranks: number[], endAt: number, settings) => {
  const apps = [createAppJson("1", { series: [createSeriesJson(ranks, endAt)] })];
  const buffer = Buffer.from(createBackupText(apps, { createdAt: endAt, settings }));
  return { name: "backup.json", mimeType: "application/json", buffer };
};

/** Presses the button and returns the path of the file that the preview's share sheet downloads. */
const downloadFile = async (page, preview, buttonName) => {
  const download = page.waitForEvent("download");
  await preview.press(buttonName);
  return (await download).path();
};

test("moving to a new phone keeps the apps, the history and the settings", async ({ page, preview }) => {
  await preview.open("offline");
  await preview.openTab("Settings");
  await preview.press("6 hours", "radio");
  await preview.press(/Backup and restore/);
  const oldCsvPath = await downloadFile(page, preview, "Export Nimbus Weather as CSV");
  const backupPath = await downloadFile(page, preview, "Save backup");

  await openNewPhone(page, preview);
  await chooseBackupFile(page, preview, backupPath);
  await preview.press(/^Restore$/);
  await expect(preview.getByText(/^Added 5 apps and [\d,]+ ranks\.$/)).toBeVisible();
  await preview.press("Open Tracking");

  await expect(preview.getByText("Nimbus Weather")).toBeVisible();
  await preview.openTab("Settings");
  await expect(page.getByRole("radio", { name: "6 hours" })).toBeChecked();
  await preview.press(/Backup and restore/);
  const newCsvPath = await downloadFile(page, preview, "Export Nimbus Weather as CSV");
  expect(readFileSync(newCsvPath, "utf8")).toBe(readFileSync(oldCsvPath, "utf8"));
});

test("a year-old backup adds its unexpired history and keeps the newer settings", async ({ page, preview }) => {
  await openNewPhone(page, preview);
  await chooseBackupFile(page, preview, createBackupFile([9, 8], Date.now(), { refreshHours: 6 }));
  await preview.press(/^Restore$/);
  await preview.press("Open Tracking");

  await openBackup(preview);
  const oldFile = createBackupFile([70, 60, 50, 40], Date.now() - 365 * DAY_MS + 4 * HOUR_MS, { refreshHours: 1 });
  await chooseBackupFile(page, preview, oldFile);
  await expect(preview.getByText(/^Chartcrest keeps 365 days of history/)).toBeVisible();
  await preview.press(/^Restore$/);
  await expect(preview.getByText("Added 2 ranks.")).toBeVisible();
  await preview.press("Open Tracking");

  await expect(preview.getByText("#8")).toBeVisible();
  await preview.openTab("Settings");
  await expect(page.getByRole("radio", { name: "6 hours" })).toBeChecked();
});
