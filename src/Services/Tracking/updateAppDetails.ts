import groupBy from "lodash/groupBy";
import { insertAppChange } from "../../Database/AppChanges";
import { selectApp, selectApps, updateApp } from "../../Database/Apps";
import { runInTransaction } from "../../Database/Database";
import { detectAppChanges } from "../../Model/AppChange";
import type { CountryCode } from "../../Model/Country";
import { AppStoreError } from "../../Model/Errors";
import type { StoreApp } from "../../Model/StoreApp";
import { isWithinAge } from "../../Model/Time";
import type { AppContext } from "../AppContext";

const saveDetails = ({ database, clock, dataChanges }: AppContext, appIds: string[], listings: StoreApp[]): void => {
  const now = clock.getNow();
  runInTransaction(database, () => {
    for (const appId of appIds) {
      const previous = selectApp(database, appId);
      if (!previous) continue;
      // An app that was removed from sale has no listing, and keeps its last details.
      const listing = listings.find(({ id }) => id === appId) ?? previous;
      // A missing field keeps its last value, which the next lookup is compared with.
      const { price, formattedPrice } = listing.price === null ? previous : listing;
      const current = { ...listing, price, formattedPrice, version: listing.version ?? previous.version };
      detectAppChanges(previous, current, now).forEach((change) => insertAppChange(database, appId, change));
      updateApp(database, current, now);
    }
  });
  dataChanges.notify("tracking");
};

const updateStorefront = async (context: AppContext, country: CountryCode, appIds: string[], signal: AbortSignal) => {
  try {
    saveDetails(context, appIds, await context.appStore.lookUpByIds(appIds, country, { priority: "refresh", signal }));
  } catch (error) {
    // The apps stay due, so the next refresh repeats the lookup.
    if (!(error instanceof AppStoreError)) throw error;
  }
};

/**
 * Updates name, icon, price, category and version where they are older than `maxAgeMs`, and records version and price
 * changes. Each app is looked up in the storefront that its details came from, in one batch per storefront.
 */
export const updateAppDetails = async (context: AppContext, maxAgeMs: number, signal: AbortSignal): Promise<void> => {
  const now = context.clock.getNow();
  const dueBatches = Object.entries(groupBy(selectApps(context.database), ({ app }) => app.country)).filter(
    ([, rows]) => rows.some(({ updatedAt }) => !isWithinAge(updatedAt, now, maxAgeMs)),
  );
  await Promise.all(
    dueBatches.map(([country, rows]) =>
      updateStorefront(
        context,
        country,
        rows.map(({ app }) => app.id),
        signal,
      ),
    ),
  );
};
