import type { StoreApp } from "./StoreApp";

export const APP_CHANGE_KINDS = ["version", "price"] as const;

/** A marker on the history chart. `value` is the new version, such as "3.2", or the new price as Apple formats it. */
export type AppChange = { kind: (typeof APP_CHANGE_KINDS)[number]; value: string; changedAt: number };

/** A missing value is not a change, and prices are comparable only within one storefront. */
export const detectAppChanges = (previous: StoreApp, current: StoreApp, changedAt: number): AppChange[] => {
  const changes: AppChange[] = [];
  if (previous.version !== null && current.version !== null && previous.version !== current.version) {
    changes.push({ kind: "version", value: current.version, changedAt });
  }
  const hasComparablePrices = previous.country === current.country && previous.price !== null && current.price !== null;
  if (hasComparablePrices && previous.price !== current.price) {
    changes.push({ kind: "price", value: current.formattedPrice ?? String(current.price), changedAt });
  }
  return changes;
};
