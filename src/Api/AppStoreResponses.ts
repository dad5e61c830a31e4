import castArray from "lodash/castArray";
import * as z from "zod";
import { GAMES_CATEGORY_ID, isGameSubgenre } from "../Model/Category";
import type { ChartEntry } from "../Model/Chart";
import type { CountryCode } from "../Model/Country";
import { AppStoreError } from "../Model/Errors";
import { PLATFORMS, type StorePlatform } from "../Model/Platform";
import { MAX_CHART_DEPTH } from "../Model/Rank";
import { appIdSchema, type AppListing } from "../Model/StoreApp";

const parseBody = <Output>(schema: z.ZodType<Output>, body: unknown, bodyName: string): Output => {
  const result = schema.safeParse(body);
  if (!result.success) throw new AppStoreError("malformed", `Invalid ${bodyName}: ${z.prettifyError(result.error)}`);
  return result.data;
};

const labelSchema = z.object({ label: z.string() });

const feedEntrySchema = z.object({
  id: z.object({ attributes: z.object({ "im:id": appIdSchema }) }),
  "im:name": labelSchema.optional(),
  "im:artist": labelSchema.optional(),
  "im:image": z.array(labelSchema).optional(),
});

// `entry` is an object when the chart has one app, and missing when it has none.
const chartFeedSchema = z.object({
  feed: z.object({ entry: z.union([z.array(feedEntrySchema).max(MAX_CHART_DEPTH), feedEntrySchema]).default([]) }),
});

export const parseChartFeed = (body: unknown): ChartEntry[] =>
  castArray(parseBody(chartFeedSchema, body, "chart feed").feed.entry).map((entry, index) => ({
    rank: index + 1,
    appId: entry.id.attributes["im:id"],
    name: entry["im:name"]?.label ?? "Unnamed app",
    seller: entry["im:artist"]?.label ?? "",
    iconUrl: entry["im:image"]?.at(-1)?.label ?? null,
  }));

const resultsSchema = z.object({ results: z.array(z.looseObject({ wrapperType: z.string().optional() })) });

const softwareSchema = z.object({
  trackId: z.int().transform(String).pipe(appIdSchema),
  trackName: z.string(),
  primaryGenreId: z.int(),
  kind: z.string().optional(),
  sellerName: z.string().default(""),
  artworkUrl100: z.string().optional(),
  description: z.string().default(""),
  genreIds: z.array(z.string()).default([]),
  price: z.number().optional(),
  formattedPrice: z.string().optional(),
  version: z.string().optional(),
  features: z.array(z.string()).default([]),
  supportedDevices: z.array(z.string()).default([]),
});

type SoftwareResult = z.infer<typeof softwareSchema>;

const classifyPlatforms = ({ kind, features, supportedDevices }: SoftwareResult): StorePlatform[] => {
  const listsDevice = (prefix: string) => supportedDevices.some((device) => device.startsWith(prefix));
  // A device list that is missing, or names only devices such as Apple Watch, rules out neither iOS chart.
  if (kind !== "mac-software" && !["iPhone", "iPad", "MacDesktop"].some(listsDevice)) return ["iphone", "ipad"];
  const isSupported: Record<StorePlatform, boolean> = {
    iphone: listsDevice("iPhone"),
    // iPhone-only apps list iPads too, because they run there in compatibility mode.
    ipad: features.includes("iosUniversal") || (listsDevice("iPad") && !listsDevice("iPhone")),
    mac: kind === "mac-software" || supportedDevices.includes("MacDesktop-MacDesktop"),
  };
  return PLATFORMS.filter((platform) => isSupported[platform]);
};

const createListing = (result: SoftwareResult, country: CountryCode): AppListing => ({
  id: result.trackId,
  name: result.trackName,
  seller: result.sellerName,
  iconUrl: result.artworkUrl100 ?? null,
  platforms: classifyPlatforms(result),
  categoryId: result.primaryGenreId,
  // An app with Games as its secondary category lists subgenres too, but does not chart in them.
  subgenreIds: result.primaryGenreId === GAMES_CATEGORY_ID ? result.genreIds.map(Number).filter(isGameSubgenre) : [],
  price: result.price ?? null,
  formattedPrice: result.formattedPrice ?? null,
  version: result.version ?? null,
  country,
  description: result.description,
});

/** Parses a search or lookup body from the storefront `country`. */
export const parseListings = (body: unknown, country: CountryCode): AppListing[] =>
  parseBody(resultsSchema, body, "search or lookup body")
    .results.filter((result) => result.wrapperType === "software")
    .map((result) => createListing(parseBody(softwareSchema, result, "software result"), country));
