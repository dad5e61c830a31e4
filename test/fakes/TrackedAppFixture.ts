import { DEFAULT_TRACKING_OPTIONS, type TrackedApp } from "../../src/Model/TrackedApp";

/** A free weather app, tracked on iPhone in the US, unless `overrides` says otherwise. */
export const createTrackedApp = (overrides: Partial<TrackedApp> = {}): TrackedApp => ({
  ...DEFAULT_TRACKING_OPTIONS,
  id: "1000000001",
  name: "Nimbus Weather",
  seller: "Fieldnote Labs",
  iconUrl: null,
  platforms: ["iphone", "mac"],
  categoryId: 6001,
  subgenreIds: [],
  price: 0,
  formattedPrice: "Free",
  version: "1.0",
  country: "US",
  trackedPlatforms: ["iphone"],
  countries: ["US"],
  colorIndex: 0,
  createdAt: 0,
  ...overrides,
});
