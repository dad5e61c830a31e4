import { FEATURED_APP_IDS as IDS, type DemoCatalog } from "../Catalog/DemoCatalog";
import { seedTrackedApps, type AppSeed } from "../Seeding/seedTrackedApps";
import type { Scenario } from "./Scenario";

const HISTORY_SPAN = { dayCount: 90, gap: { fromDaysAgo: 22, toDaysAgo: 19 } };

const listAppSeeds = (catalog: DemoCatalog): AppSeed[] => [
  {
    appId: IDS.nimbus,
    countries: ["GB", "SE", "US", "CA"],
    alertsJump: false,
    competitorIds: [IDS.radarLoop, IDS.sundial, IDS.gust, IDS.drizzle],
  },
  { appId: IDS.inkwell, trackedPlatforms: ["mac"], countries: ["DE", "US", "GB"], colorIndex: 2 },
  { appId: IDS.streakline, countries: ["US", "GB", "CA"], colorIndex: 3 },
  { appId: IDS.tidewise, colorIndex: 1 },
  {
    appId: IDS.darkframe,
    trackedPlatforms: ["iphone", "ipad"],
    countries: ["US", "DE"],
    competitorIds: catalog
      .getChart({ platform: "iphone", country: "US", categoryId: 6008, list: "paid" })
      .filter((app) => app.platforms.includes("ipad"))
      .slice(12, 14)
      .map((app) => app.id),
  },
];

/** Five tracked apps with 90 days of history, competitors, alerts and stored charts. */
export const seedDemo: Scenario = async ({ catalog, notifier }, context) => {
  seedTrackedApps({ context, catalog }, listAppSeeds(catalog), HISTORY_SPAN);
  notifier.permission = "granted";
  await context.deviceState.update({ recentSearches: ["weather", "puzzle"] });
};
