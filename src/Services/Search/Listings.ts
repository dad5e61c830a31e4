import uniq from "lodash/uniq";
import type { RequestOptions } from "../../Api/RequestQueue";
import { runInTransaction } from "../../Database/Database";
import { selectListing, upsertListing } from "../../Database/Listings";
import type { CountryCode } from "../../Model/Country";
import type { AppListing } from "../../Model/StoreApp";
import { HOUR_MS, isWithinAge } from "../../Model/Time";
import type { AppContext } from "../AppContext";

const LISTING_MAX_AGE_MS = HOUR_MS;

/** Stores listings so that App Detail and Keywords open without a request, and offline. */
export const saveListings = ({ database, clock }: AppContext, listings: AppListing[]): void =>
  runInTransaction(database, () => listings.forEach((listing) => upsertListing(database, listing, clock.getNow())));

/** The app's listing in `country`, or null when it is not sold there. */
export const getListing = async (
  context: AppContext,
  appId: string,
  country: CountryCode,
  options: RequestOptions,
): Promise<AppListing | null> => {
  const stored = selectListing(context.database, appId, country);
  if (
    stored?.listing.country === country &&
    isWithinAge(stored.fetchedAt, context.clock.getNow(), LISTING_MAX_AGE_MS)
  ) {
    return stored.listing;
  }
  const listings = await context.appStore.lookUpByIds([appId], country, options);
  saveListings(context, listings);
  return listings.find((listing) => listing.id === appId) ?? null;
};

/** The first result of `lookUp` in `country` and then in each default country, or null when there is none. */
export const lookUpWithFallback = async (
  context: AppContext,
  country: CountryCode,
  lookUp: (candidateCountry: CountryCode) => Promise<AppListing | null>,
): Promise<AppListing | null> => {
  for (const candidateCountry of uniq([country, ...context.settings.getState().defaultCountries])) {
    const listing = await lookUp(candidateCountry);
    if (listing) return listing;
  }
  return null;
};

/** The app's listing in `country`, or in the first default country that sells it. */
export const findListing = (
  context: AppContext,
  appId: string,
  country: CountryCode,
  options: RequestOptions,
): Promise<AppListing | null> =>
  lookUpWithFallback(context, country, (candidateCountry) => getListing(context, appId, candidateCountry, options));
