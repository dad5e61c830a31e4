import { HOUR_MS, MINUTE_MS } from "../../src/Model/Time";
import { trackApp } from "../../src/Services/Tracking/TrackedApps";
import { FEATURED_APP_IDS as IDS } from "../Catalog/DemoCatalog";
import { getListingAt } from "../Seeding/SeedContext";
import { seedTrackedApps } from "../Seeding/seedTrackedApps";
import type { Scenario } from "./Scenario";
import { seedDemo } from "./seedDemo";

/** The demo, opened after its refresh interval has passed. */
const seedStaleDemo: Scenario = async (fakes, context) => {
  await seedDemo(fakes, context);
  fakes.clock.advance(4 * HOUR_MS);
};

export const TRACKING_SCENARIOS: Record<string, Scenario> = {
  "tracking-refreshing": async (fakes, context) => {
    await seedStaleDemo(fakes, context);
    fakes.fakeAppStore.latencyMs = 3000;
  },
  "tracking-skipped": async (fakes, context) => {
    await seedStaleDemo(fakes, context);
    fakes.fakeAppStore.getFault = ({ chartId }) => (chartId?.country === "DE" ? "serverError" : null);
  },
  /** A long name, a two-week gap, one snapshot with no icon, no Mac paid chart, and first snapshots that are loading. */
  "tracking-edge-cases": ({ catalog, clock, fakeAppStore }, context) => {
    const seedContext = { context, catalog };
    const gap = { fromDaysAgo: 20, toDaysAgo: 6 };
    seedTrackedApps(seedContext, [{ appId: IDS.withLongName, countries: ["JP"] }], { dayCount: 30, gap });
    seedTrackedApps(seedContext, [{ appId: IDS.withoutIcon }, { appId: IDS.darkframe, trackedPlatforms: ["mac"] }], {
      dayCount: 0,
    });
    fakeAppStore.latencyMs = MINUTE_MS;
    void trackApp(context, getListingAt(catalog, IDS.tilefall, clock.getNow()), { platform: "iphone" });
  },
  "notifications-denied": async (fakes, context) => {
    await seedDemo(fakes, context);
    fakes.notifier.permission = "denied";
  },
};
