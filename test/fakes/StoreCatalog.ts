import type { ChartId } from "../../src/Model/Chart";
import type { CountryCode } from "../../src/Model/Country";
import type { StorePlatform } from "../../src/Model/Platform";

export type CatalogApp = {
  id: string;
  name: string;
  seller: string;
  bundleId: string;
  iconUrl: string | null;
  description: string;
  platforms: StorePlatform[];
  categoryId: number;
  subgenreIds: number[];
  /** In US dollars; null omits the price from responses. */
  price: number | null;
  version: string;
};

/** The content behind the fake App Store. */
export type StoreCatalog = {
  /** The apps sold in `country`, with that storefront's text, in order of search relevance. */
  listApps(country: CountryCode): CatalogApp[];
  /** The chart as published now, best first. */
  getChart(chartId: ChartId): CatalogApp[];
};
