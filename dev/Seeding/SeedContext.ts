import { parseListings } from "../../src/Api/AppStoreResponses";
import type { AppListing } from "../../src/Model/StoreApp";
import type { AppContext } from "../../src/Services/AppContext";
import { serializeResults } from "../../test/fakes/AppStoreWireFormat";
import type { DemoCatalog } from "../Catalog/DemoCatalog";

export type SeedContext = { context: AppContext; catalog: DemoCatalog };

/** The result of a lookup in the US at `timestamp`. */
export const getListingAt = (catalog: DemoCatalog, appId: string, timestamp: number): AppListing => {
  const [listing] = parseListings(JSON.parse(serializeResults([catalog.getAppAt(appId, "US", timestamp)])), "US");
  if (!listing) throw new Error(`The lookup of appId ${appId} has no result`);
  return listing;
};
