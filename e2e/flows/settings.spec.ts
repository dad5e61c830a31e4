import { readFileSync } from "node:fs";
import { expect, test } from "../support/preview";

const openBackup = async (preview) => {
  await preview.openTab("Settings");
  await preview.press(/Backup and restore/);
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

  await preview.open("fresh");
  await openBackup(preview);
  // Offline, so that no refresh adds a snapshot to the restored history.
  await page.evaluate(async () => (await window.previewControls).setOnline(false));
  const fileChooser = page.waitForEvent("filechooser");
  await preview.press("Choose backup file");
  await (await fileChooser).setFiles(backupPath);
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
