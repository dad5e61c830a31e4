import { createAppJson, createLargeBackupText } from "../../../test/fakes/BackupFiles";
import { restoreText } from "../../../test/support/BackupScenario";
import { createSalesTestContext } from "../../../test/support/SalesTestContext";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { createTrackingScenario } from "../../../test/support/TrackingScenario";
import { selectAlertEvents, updateAlertDelivery } from "../../Database/AlertEvents";
import { insertApp } from "../../Database/Apps";
import { deliverPendingAlerts } from "../Tracking/Alerts";
import { createBackup, shareBackup } from "./createBackup";

test("shares a dated JSON file and deletes the temporary copy", async () => {
  const { context, fakes } = await createTrackingScenario(8);

  await runUntilSettled(shareBackup(context));

  expect(fakes.files.sharedFiles).toMatchObject([
    { fileUri: "file:///cache/chartcrest-backup-2027-01-10.json", mimeType: "application/json" },
  ]);
  expect(fakes.files.temporaryFiles.size).toBe(0);
});

test("holds none of the sales credentials", async () => {
  const { context, credentials, connectAndSync } = await createSalesTestContext();
  await connectAndSync();

  const text = await runUntilSettled(createBackup(context));

  const { issuerId, keyId, vendorNumber, privateKey } = credentials;
  const secrets = [issuerId, keyId, vendorNumber, privateKey.split("\n")[1]];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

test("an alert that was pending at backup time posts no notification after a restore", async () => {
  const { context: source, moveTo } = await createTrackingScenario(14);
  await moveTo(8);
  updateAlertDelivery(source.database, [selectAlertEvents(source.database)[0].id], "pending");
  const { context, fakes } = await createTestContext();
  fakes.notifier.permission = "granted";

  await restoreText(context, await runUntilSettled(createBackup(source)));
  await deliverPendingAlerts(context);

  expect(selectAlertEvents(context.database)).toHaveLength(1);
  expect(fakes.notifier.notifications).toEqual([]);
});

test("500,000 snapshots make a file under 7 MB", async () => {
  const { context } = await createTestContext();
  const result = await restoreText(context, createLargeBackupText(20, Date.now()));

  const text = await runUntilSettled(createBackup(context));

  expect(result?.addedSnapshotCount).toBe(500_000);
  expect(Buffer.byteLength(text)).toBeLessThan(7_000_000);
});

test("refuses to share a file of more than 100 MB, which a restore would refuse", async () => {
  const { context, fakes } = await createTestContext();
  // Each character takes 3 bytes in UTF-8.
  insertApp(context.database, createAppJson("1", { name: "家".repeat(34_000_000) }), 0);

  await expect(runUntilSettled(shareBackup(context))).rejects.toThrow("over the 100 MB limit");

  expect(fakes.files.sharedFiles).toEqual([]);
});
