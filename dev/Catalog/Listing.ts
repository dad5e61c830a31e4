import memoize from "lodash/memoize";
import type { CountryCode } from "../../src/Model/Country";
import type { CatalogApp } from "../../test/fakes/StoreCatalog";
import { createIconUrl } from "./AppIcon";
import type { DemoApp } from "./DemoApp";

const getIconUrl = memoize(createIconUrl);

const createListing = (app: DemoApp, overrides: Partial<CatalogApp>): CatalogApp => {
  const { icon, localTexts, releases, ...fields } = app;
  return {
    ...fields,
    ...overrides,
    // A getter, because a search reads every listing but serializes only 25 icons.
    get iconUrl() {
      return icon && getIconUrl(icon);
    },
  };
};

const getDefaultListing = memoize((app: DemoApp) => createListing(app, {}));

/** `app` as the storefront of `country` presents it on `day`. */
export const getListing = (app: DemoApp, country: CountryCode, day: number): CatalogApp => {
  const localText = app.localTexts[country];
  if (!localText && app.releases.length === 0) return getDefaultListing(app);
  const releases = app.releases.filter((release) => release.day <= day);
  return createListing(app, {
    ...localText,
    version: releases.findLast((release) => release.version)?.version ?? app.version,
    price: releases.findLast((release) => release.price)?.price ?? app.price,
  });
};
