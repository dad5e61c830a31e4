import type { CountryCode } from "../../src/Model/Country";
import type { CatalogApp } from "../../test/fakes/StoreCatalog";
import type { IconDesign } from "./AppIcon";

type LocalText = Pick<CatalogApp, "name" | "description">;

/** The values that a listing has from `day` on. Day 0 is the creation of the catalogue, and the past is negative. */
export type Release = { day: number } & Partial<Pick<CatalogApp, "version" | "price">>;

/** The definition from which the listing of any storefront and day is derived. */
export type DemoApp = Omit<CatalogApp, "iconUrl"> & {
  icon: IconDesign | null;
  localTexts: Partial<Record<CountryCode, LocalText>>;
  /** Oldest first. A price change never crosses zero, so an app stays in one download list. */
  releases: Release[];
};
