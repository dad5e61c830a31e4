import { getCategoryName } from "../../src/Model/Category";
import type { CatalogApp } from "./StoreCatalog";

const serializeFeedEntry = (app: CatalogApp) => ({
  "im:name": { label: app.name },
  "im:image": app.iconUrl === null ? undefined : [{ label: app.iconUrl, attributes: { height: "100" } }],
  "im:artist": { label: app.seller },
  title: { label: `${app.name} - ${app.seller}` },
  id: { label: `https://apps.apple.com/app/id${app.id}`, attributes: { "im:id": app.id, "im:bundleId": app.bundleId } },
  category: { attributes: { "im:id": String(app.categoryId), label: getCategoryName(app.categoryId) } },
});

/** As in Apple's feed, `entry` is an object for one app and missing for none. */
export const serializeChartFeed = (apps: CatalogApp[]): string => {
  const entries = apps.map(serializeFeedEntry);
  return JSON.stringify({
    feed: { author: { name: { label: "iTunes Store" } }, entry: entries.length > 1 ? entries : entries[0] },
  });
};

const serializeDeviceSupport = ({ platforms }: CatalogApp) => {
  const runsOnIphone = platforms.includes("iphone");
  const runsOnIpad = platforms.includes("ipad");
  if (!runsOnIphone && !runsOnIpad) return { kind: "mac-software" };
  return {
    kind: "software",
    features: runsOnIphone && runsOnIpad ? ["iosUniversal"] : [],
    supportedDevices: [
      ...(runsOnIphone ? ["iPhone15-iPhone15"] : []),
      "iPadAir-iPadAir",
      ...(platforms.includes("mac") ? ["MacDesktop-MacDesktop"] : []),
    ],
  };
};

const formatCatalogPrice = (price: number): string => (price === 0 ? "Free" : `$${price.toFixed(2)}`);

const serializeResult = (app: CatalogApp) => ({
  wrapperType: "software",
  ...serializeDeviceSupport(app),
  trackId: Number(app.id),
  trackName: app.name,
  bundleId: app.bundleId,
  sellerName: app.seller,
  artworkUrl100: app.iconUrl ?? undefined,
  description: app.description,
  primaryGenreId: app.categoryId,
  primaryGenreName: getCategoryName(app.categoryId),
  genreIds: [app.categoryId, ...app.subgenreIds].map(String),
  version: app.version,
  ...(app.price === null ? {} : { price: app.price, formattedPrice: formatCatalogPrice(app.price), currency: "USD" }),
});

/** Apple's search and lookup bodies start with blank lines. */
export const serializeResults = (apps: CatalogApp[]): string =>
  `\n\n\n${JSON.stringify({ resultCount: apps.length, results: apps.map(serializeResult) })}\n\n`;
