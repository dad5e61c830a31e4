import { OVERALL_CATEGORY_ID } from "../../src/Model/Category";
import { FEATURED_APP_IDS } from "../Catalog/FeaturedAppIds";
import { seedTrackedApps } from "../Seeding/seedTrackedApps";
import type { Scenario } from "./Scenario";
import { seedDemo } from "./seedDemo";

const ADDED_APP_COUNT = 45;

/** The demo with ten times the tracked apps. */
export const seedHeavyUse: Scenario = async (fakes, context) => {
  await seedDemo(fakes, context);
  const { catalog } = fakes;
  const featuredIds: string[] = Object.values(FEATURED_APP_IDS);
  const appSeeds = catalog
    .getChart({ platform: "iphone", country: "US", categoryId: OVERALL_CATEGORY_ID, list: "free" })
    .filter(({ id }) => !featuredIds.includes(id))
    .slice(0, ADDED_APP_COUNT)
    .map(({ id }) => ({ appId: id }));
  seedTrackedApps({ context, catalog }, appSeeds, { dayCount: 90 });
};
