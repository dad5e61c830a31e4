import minBy from "lodash/minBy";
import range from "lodash/range";
import uniq from "lodash/uniq";
import uniqBy from "lodash/uniqBy";
import * as z from "zod";
import { getChartKey, type ChartId, type ChartList } from "./Chart";
import { countrySchema, MAX_TRACKED_COUNTRIES } from "./Country";
import { UserError } from "./Errors";
import { PLATFORMS } from "./Platform";
import { getAppCategoryIds, getPriceLists, type StoreApp } from "./StoreApp";

export const MAX_COMPETITORS = 4;
export const TRACKED_COLOR_COUNT = 4;
const MAX_JUMP_THRESHOLD = 200;

const JUMP_THRESHOLD_MESSAGE = `Enter a whole number from 1 to ${MAX_JUMP_THRESHOLD}.`;

/** What the user can change about a tracked app. The messages are shown to the user. */
export const trackingOptionsSchema = z.object({
  /** The platforms whose charts are read; `StoreApp.platforms` are the ones that the app runs on. */
  trackedPlatforms: z.array(z.enum(PLATFORMS)).min(1, "Keep at least one platform.").overwrite(uniq),
  countries: z
    .array(countrySchema)
    .overwrite(uniq)
    .min(1, "Keep at least one country.")
    .max(MAX_TRACKED_COUNTRIES, `The limit is ${MAX_TRACKED_COUNTRIES} countries for each app.`),
  tracksGrossing: z.boolean(),
  alertsTop50: z.boolean(),
  alertsTop10: z.boolean(),
  alertsJump: z.boolean(),
  jumpThreshold: z
    .int(JUMP_THRESHOLD_MESSAGE)
    .min(1, JUMP_THRESHOLD_MESSAGE)
    .max(MAX_JUMP_THRESHOLD, JUMP_THRESHOLD_MESSAGE),
});

export type TrackingOptions = z.infer<typeof trackingOptionsSchema>;

export type TrackedApp = StoreApp &
  TrackingOptions & {
    /** 0 to 3: the index of the app's series colour. */
    colorIndex: number;
    createdAt: number;
  };

/** `position` is 1 to 4 and stays fixed when another competitor is removed, so it can select a colour. */
export type Competitor = StoreApp & { position: number };

export const DEFAULT_TRACKING_OPTIONS = {
  tracksGrossing: false,
  alertsTop50: true,
  alertsTop10: true,
  alertsJump: true,
  jumpThreshold: 20,
} satisfies Partial<TrackingOptions>;

/** Throws a `UserError` that names the first broken rule. */
export const validateTrackingOptions = (options: TrackingOptions): TrackingOptions => {
  const result = trackingOptionsSchema.safeParse(options);
  if (!result.success) throw new UserError(result.error.issues[0]?.message);
  return result.data;
};

/** The lowest competitor position that is not in `usedPositions`, or undefined when all are taken. */
export const findFreePosition = (usedPositions: readonly number[]): number | undefined =>
  range(1, MAX_COMPETITORS + 1).find((position) => !usedPositions.includes(position));

/** The least used colour, lowest index first. */
export const getNextColorIndex = (trackedApps: readonly Pick<TrackedApp, "colorIndex">[]): number =>
  minBy(range(TRACKED_COLOR_COUNT), (index) => trackedApps.filter((app) => app.colorIndex === index).length) ?? 0;

/**
 * Every chart that a refresh reads for `app`, ordered by platform, country, list and category.
 * Empty for a paid app that is tracked on Mac only.
 */
export const listTrackedChartIds = (app: TrackedApp): ChartId[] => {
  const lists: ChartList[] = app.tracksGrossing ? [...getPriceLists(app), "grossing"] : getPriceLists(app);
  return app.trackedPlatforms.flatMap((platform) => {
    const feeds = lists.flatMap((list) =>
      getAppCategoryIds(app, platform, list).map((categoryId) => ({ categoryId, list })),
    );
    return app.countries.flatMap((country) => feeds.map((feed) => ({ platform, country, ...feed })));
  });
};

/** The charts of `owner`, then the primary category of `competitor` where that is another chart. */
export const listCompetitorChartIds = (owner: TrackedApp, competitor: StoreApp): ChartId[] => {
  const { categoryId, price, platforms } = competitor;
  const ownCategoryChartIds = listTrackedChartIds({ ...owner, categoryId, price }).filter(
    (chartId) => chartId.categoryId === categoryId && platforms.includes(chartId.platform),
  );
  return uniqBy([...listTrackedChartIds(owner), ...ownCategoryChartIds], getChartKey);
};
