import { TOP_COUNTRIES } from "../../src/Model/Country";
import { HOUR_MS } from "../../src/Model/Time";
import { createBackup } from "../../src/Services/Backup/createBackup";
import { loadAppContext } from "../../src/Services/loadAppContext";
import { createLargeBackupText } from "../../test/fakes/BackupFiles";
import { createFakeDependencies } from "../../test/fakes/FakeDependencies";
import { createPickedFile } from "../../test/fakes/FakeFiles";
import { simulateFullDisk } from "../../test/fakes/SqlJsDatabase";
import { createDemoCatalog, FEATURED_APP_IDS as IDS } from "../Catalog/DemoCatalog";
import { seedTrackedApps } from "../Seeding/seedTrackedApps";
import type { Scenario } from "./Scenario";
import { seedDemo } from "./seedDemo";

const FILE_NAME = "chartcrest-backup.json";

/** Makes the file picker return a backup of another phone that holds the demo data. */
const presetDemoBackup: Scenario = async ({ files }) => {
  const otherFakes = await createFakeDependencies(createDemoCatalog);
  const otherContext = await loadAppContext(otherFakes);
  await seedDemo(otherFakes, otherContext);
  files.pickedFile = createPickedFile(FILE_NAME, await createBackup(otherContext));
};

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  "settings-reset": async ({ notifier, clock }, { settings, deviceState }) => {
    // The stores load before a scenario runs, so this is the state that a corrupt value leaves.
    settings.resetFields.push("refreshHours");
    notifier.permission = "denied";
    await settings.update({ defaultCountries: TOP_COUNTRIES.slice(0, 10) });
    await deviceState.update({ lastBackgroundRunAt: clock.getNow() - 26 * HOUR_MS });
  },
  restore: presetDemoBackup,
  "restore-over-limits": async (fakes, context) => {
    await presetDemoBackup(fakes, context);
    const appSeed = {
      appId: IDS.nimbus,
      countries: TOP_COUNTRIES.slice(0, 10),
      competitorIds: [IDS.tidewise, IDS.radarLoop],
    };
    seedTrackedApps({ context, catalog: fakes.catalog }, [appSeed], { dayCount: 1 });
  },
  "restore-large": ({ files, clock }) => {
    files.pickedFile = createPickedFile(FILE_NAME, createLargeBackupText(20, clock.getNow()));
  },
  "restore-full-disk": async (fakes, context) => {
    await presetDemoBackup(fakes, context);
    simulateFullDisk(context.database);
  },
};
