import type { CountryCode } from "../Model/Country";
import type { AppListing } from "../Model/StoreApp";
import { selectFirst, type Database } from "./Database";

export type StoredListing = { listing: AppListing; fetchedAt: number };

export const upsertListing = (database: Database, listing: AppListing, fetchedAt: number): void =>
  database.execute("INSERT OR REPLACE INTO listings (app_id, country, fetched_at, listing) VALUES (?, ?, ?, ?)", [
    listing.id,
    listing.country,
    fetchedAt,
    JSON.stringify(listing),
  ]);

/** The listing from `preferredCountry`, otherwise the newest one from any storefront. */
export const selectListing = (
  database: Database,
  appId: string,
  preferredCountry: CountryCode,
): StoredListing | null => {
  const row = selectFirst<{ fetched_at: number; listing: string }>(
    database,
    "SELECT fetched_at, listing FROM listings WHERE app_id = ? ORDER BY country = ? DESC, fetched_at DESC LIMIT 1",
    [appId, preferredCountry],
  );
  return row && { listing: JSON.parse(row.listing) as AppListing, fetchedAt: row.fetched_at };
};

export const deleteListingsBefore = (database: Database, cutoff: number): void =>
  database.execute("DELETE FROM listings WHERE fetched_at < ?", [cutoff]);
