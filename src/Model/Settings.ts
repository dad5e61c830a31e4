import uniq from "lodash/uniq";
import * as z from "zod";
import { countrySchema, isStorefront, MAX_TRACKED_COUNTRIES } from "./Country";
import { PLATFORMS } from "./Platform";
import { appIdSchema } from "./StoreApp";

export const REFRESH_HOURS = [1, 3, 6] as const;
export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

const widgetSlotSchema = z.object({ appId: appIdSchema, country: countrySchema }).nullable();

/** The user's choices. A backup includes them. */
export const settingsSchema = z.object({
  defaultCountries: z.array(countrySchema).min(1).max(MAX_TRACKED_COUNTRIES),
  defaultPlatform: z.enum(PLATFORMS),
  refreshHours: z.literal(REFRESH_HOURS),
  appearance: z.enum(APPEARANCES),
  widgetSlots: z.tuple([widgetSlotSchema, widgetSlotSchema, widgetSlotSchema]),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_COUNTRY_COUNT = 5;

export const getDefaultSettings = (regionCode: string | null): Settings => {
  const homeCountries = regionCode !== null && isStorefront(regionCode) ? [regionCode] : [];
  return {
    defaultCountries: uniq([...homeCountries, "US", "GB", "DE", "JP", "FR"]).slice(0, DEFAULT_COUNTRY_COUNT),
    defaultPlatform: "iphone",
    refreshHours: 3,
    appearance: "system",
    widgetSlots: [null, null, null],
  };
};

/** The first default country, which pickers start from. */
export const getHomeCountry = ({ defaultCountries }: Pick<Settings, "defaultCountries">): string =>
  defaultCountries[0] ?? "US";
