import { test } from "../support/preview";

const openBackup = async (preview, scenario) => {
  await preview.open(scenario);
  await preview.openTab("Settings");
  await preview.press(/Backup and restore/);
};

const openBackupFile = async (preview, scenario) => {
  await openBackup(preview, scenario);
  await preview.press("Choose backup file");
  await preview.getByText("Apps in this backup").waitFor();
};

test("settings @main", async ({ preview }) => {
  await preview.open();
  await preview.openTab("Settings");
  await preview.capture("settings");
  await preview.getByText("not affiliated").scrollIntoViewIfNeeded();
  await preview.capture("settings-end");
  await preview.press(/Clear cache/);
  await preview.capture("settings-clear-cache");
});

test("settings, reset value and denied notifications", async ({ preview }) => {
  await preview.open("settings-reset");
  await preview.openTab("Settings");
  await preview.capture("settings-reset");
  await preview.press(/Default countries/);
  await preview.capture("settings-countries");
});

test("backup @main", async ({ preview }) => {
  await openBackup(preview, "demo");
  await preview.capture("backup");
});

test("backup, empty and with a truncated file", async ({ page, preview }) => {
  await openBackup(preview, "fresh");
  await preview.capture("backup-empty");
  const fileChooser = page.waitForEvent("filechooser");
  await preview.press("Choose backup file");
  const buffer = Buffer.from('{"format":"chartcrest-backup","version":1,"apps":[');
  await (await fileChooser).setFiles({ name: "backup.json", mimeType: "application/json", buffer });
  await preview.getByText("cut off").waitFor();
  await preview.capture("backup-truncated");
});

test("restore @main", async ({ preview }) => {
  await openBackupFile(preview, "restore");
  await preview.capture("restore-preview");
  await preview.press(/^Restore$/);
  await preview.getByText("Backup restored").waitFor();
  await preview.capture("restore-done");
});

test("restore, over the limits", async ({ preview }) => {
  await openBackupFile(preview, "restore-over-limits");
  await preview.capture("restore-over-limits");
});

test("restore, in progress", async ({ page, preview }) => {
  await page.clock.install();
  await openBackupFile(preview, "restore-large");
  // With the timers paused, the restore waits after its first chunk.
  await page.clock.pauseAt(Date.now() + 60_000);
  await preview.press(/^Restore$/);
  await page.clock.runFor(10);
  await preview.getByText("of 500,000 ranks").waitFor();
  await preview.capture("restore-progress");
});

test("restore, full disk", async ({ preview }) => {
  await openBackupFile(preview, "restore-full-disk");
  await preview.press(/^Restore$/);
  await preview.getByText("storage is full").waitFor();
  await preview.capture("restore-full-disk");
});
