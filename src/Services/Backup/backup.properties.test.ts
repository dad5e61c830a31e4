import fc from "fast-check";
import { createAppJson } from "../../../test/fakes/BackupFiles";
import { dumpUserData, restoreText } from "../../../test/support/BackupScenario";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { insertAlertEvent } from "../../Database/AlertEvents";
import { insertAppChange } from "../../Database/AppChanges";
import { deleteUnreferencedApps, insertApp } from "../../Database/Apps";
import { insertCompetitorLink } from "../../Database/CompetitorLinks";
import { insertSnapshots } from "../../Database/Snapshots";
import { upsertSubtitle } from "../../Database/Subtitles";
import { upsertTrackedApp } from "../../Database/TrackedApps";
import { ALERT_KINDS } from "../../Model/Alert";
import { APP_CHANGE_KINDS } from "../../Model/AppChange";
import { TOP_COUNTRIES } from "../../Model/Country";
import { PLATFORMS } from "../../Model/Platform";
import { createBackup } from "./createBackup";

const PARAMETERS = { seed: 6, numRuns: 40 };
const APP_IDS = ["11", "12", "13", "14", "15", "16", "17"];

// Few distinct values, so that two phones often hold the same key.
const timestamp = fc.integer({ min: 0, max: 8 }).map((index) => 1_799_000_000_001 + index * 3_600_000);
const country = fc.constantFrom(...TOP_COUNTRIES.slice(0, 14));
const countries = fc.uniqueArray(country, { minLength: 1, maxLength: 10 });
const text = fc.string({ unit: "grapheme" });
const rank = fc.option(fc.integer({ min: 1, max: 100 }));
const depth = fc.constantFrom(100, 200);

const alert = fc.record({
  kind: fc.constantFrom(...ALERT_KINDS),
  fromRank: rank,
  toRank: rank,
  depth,
  firedAt: timestamp,
  delivery: fc.constantFrom("posted", "suppressed"),
  isRead: fc.boolean(),
});

const series = fc.record({
  chartId: fc.record({
    platform: fc.constantFrom(...PLATFORMS),
    country: fc.constantFrom("US", "JP"),
    categoryId: fc.constant(6001),
    list: fc.constant("free"),
  }),
  snapshots: fc.array(fc.record({ takenAt: timestamp, rank, depth }), { minLength: 1 }),
  alerts: fc.array(alert, { maxLength: 3 }),
});

const trackingOptions = fc.record({
  trackedPlatforms: fc.shuffledSubarray([...PLATFORMS], { minLength: 1 }),
  countries,
  tracksGrossing: fc.boolean(),
  alertsTop50: fc.boolean(),
  alertsTop10: fc.boolean(),
  alertsJump: fc.boolean(),
  jumpThreshold: fc.integer({ min: 1, max: 200 }),
  colorIndex: fc.nat(3),
  createdAt: timestamp,
});

const app = fc.record({
  id: fc.constantFrom(...APP_IDS),
  listing: fc.record({ name: text, seller: text, version: fc.option(text), price: fc.constantFrom(null, 0, 2.99) }),
  updatedAt: timestamp,
  options: fc.option(trackingOptions, { freq: 3 }),
  competitorIds: fc.shuffledSubarray(APP_IDS, { maxLength: 4 }),
  changes: fc.array(fc.record({ kind: fc.constantFrom(...APP_CHANGE_KINDS), value: text, changedAt: timestamp })),
  seriesList: fc.array(series, { maxLength: 3 }),
});

const userData = fc.record({
  apps: fc.uniqueArray(app, { selector: ({ id }) => id, maxLength: APP_IDS.length }),
  subtitles: fc.array(
    fc.record({ appId: fc.constantFrom(...APP_IDS), country, text: fc.constantFrom("家計簿 📒", `It's "new"`) }),
  ),
  settings: fc.record({ defaultCountries: countries, refreshHours: fc.constantFrom(1, 3, 6) }),
});

const createContextWith = async ({ apps, subtitles, settings }) => {
  const { context } = await createTestContext();
  const { database } = context;
  apps.forEach(({ id, listing, updatedAt }) => insertApp(database, createAppJson(id, listing), updatedAt));
  for (const { id, options, competitorIds, changes, seriesList } of apps) {
    if (options) {
      upsertTrackedApp(database, { id, ...options });
      competitorIds.forEach((competitorId, index) => {
        const isStored = apps.some((other) => other.id === competitorId);
        if (isStored && competitorId !== id) insertCompetitorLink(database, id, competitorId, index + 1);
      });
    }
    changes.forEach((change) => insertAppChange(database, id, change));
    for (const { chartId, snapshots, alerts } of seriesList) {
      insertSnapshots(database, { appId: id, chartId }, snapshots);
      alerts.forEach((event) => insertAlertEvent(database, { appId: id, chartId, ...event }));
    }
  }
  deleteUnreferencedApps(database);
  subtitles.forEach((subtitle) => upsertSubtitle(database, subtitle));
  await context.settings.update(settings);
  return context;
};

const createBackupOf = async (data) => runUntilSettled(createBackup(await createContextWith(data)));

test("a backup restored into an empty database gives the same data", () =>
  fc.assert(
    fc.asyncProperty(userData, async (data) => {
      const source = await createContextWith(data);
      const { context: target } = await createTestContext();

      await restoreText(target, await runUntilSettled(createBackup(source)));

      expect(dumpUserData(target)).toEqual(dumpUserData(source));
    }),
    PARAMETERS,
  ));

test("a second restore of the same file changes nothing, whatever the database held", () =>
  fc.assert(
    fc.asyncProperty(userData, userData, async (backupData, localData) => {
      const backupText = await createBackupOf(backupData);
      const context = await createContextWith(localData);
      await restoreText(context, backupText);
      const expectedData = dumpUserData(context);

      await restoreText(context, backupText);

      expect(dumpUserData(context)).toEqual(expectedData);
    }),
    PARAMETERS,
  ));

test("a restore keeps every local snapshot, alert, marker, competitor and subtitle", () =>
  fc.assert(
    fc.asyncProperty(userData, userData, async (backupData, localData) => {
      const context = await createContextWith(localData);
      const before = dumpUserData(context);

      await restoreText(context, await createBackupOf(backupData));

      const after = dumpUserData(context);
      for (const table of ["snapshots", "alerts", "appChanges", "competitorLinks", "subtitles"]) {
        expect(after[table]).toEqual(expect.arrayContaining(before[table]));
      }
    }),
    PARAMETERS,
  ));
