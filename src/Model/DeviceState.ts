import * as z from "zod";

/** What the app remembers on this device only. A backup excludes it. */
export const deviceStateSchema = z.object({
  recentSearches: z.array(z.string()),
  lastBrowsedChartKey: z.string().nullable(),
  lastBackgroundRunAt: z.number().nullable(),
  hasPromptedForNotifications: z.boolean(),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  recentSearches: [],
  lastBrowsedChartKey: null,
  lastBackgroundRunAt: null,
  hasPromptedForNotifications: false,
};
