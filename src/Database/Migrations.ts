import { UserError } from "../Model/Errors";
import { runInTransaction, selectFirst, type Database } from "./Database";
import { CHART_SCHEMA } from "./Schema/ChartSchema";
import { SALES_SCHEMA } from "./Schema/SalesSchema";
import { TRACKING_SCHEMA } from "./Schema/TrackingSchema";

/** The script at index n upgrades `user_version` n to n + 1. A released script is never edited; append a new one. */
const MIGRATIONS = [CHART_SCHEMA + TRACKING_SCHEMA + SALES_SCHEMA];

/** Configures the connection and applies the pending migrations atomically: a failure leaves the file unchanged. */
export const migrateDatabase = (database: Database): void => {
  database.executeScript("PRAGMA foreign_keys = ON");
  const version = selectFirst<{ user_version: number }>(database, "PRAGMA user_version")?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new UserError("Your data was saved by a newer version of Chartcrest. Update the app to open it.");
  }
  runInTransaction(database, () => {
    MIGRATIONS.slice(version).forEach((script) => database.executeScript(script));
    database.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
};
