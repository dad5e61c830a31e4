import { selectAlertEvents, updateAlertDelivery } from "../../src/Database/AlertEvents";
import { TOP_COUNTRIES } from "../../src/Model/Country";
import { getTrackedAppLink } from "../../src/Model/DeepLinks";
import { DAY_MS, HOUR_MS } from "../../src/Model/Time";
import { untrackApp, updateTrackedApp } from "../../src/Services/Tracking/TrackedApps";
import { createChartId } from "../../test/fakes/ScriptedCatalog";
import { FEATURED_APP_IDS as IDS } from "../Catalog/FeaturedAppIds";
import type { HistorySpan } from "../Seeding/RefreshTimes";
import { seedTrackedApps, type AppSeed } from "../Seeding/seedTrackedApps";
import type { Scenario } from "./Scenario";
import { seedDemo } from "./seedDemo";

const NIMBUS: AppSeed = { appId: IDS.nimbus, countries: ["GB", "SE", "US"] };
const TWO_WEEK_GAP = { fromDaysAgo: 21, toDaysAgo: 7 };

/** Tracks one app throughout `span`, opens on its history, and then runs `prepare`. */
const createScenario =
  (appSeed: AppSeed, span: HistorySpan, prepare?: Scenario): Scenario =>
  (fakes, context) => {
    seedTrackedApps({ context, catalog: fakes.catalog }, [appSeed], span);
    fakes.links.initialUrl = getTrackedAppLink(appSeed.appId);
    return prepare?.(fakes, context);
  };

const FREE_CHART_INDEX = 11;

/** Moves Darkframe from the paid charts to the free ones, four hours after the last refresh. */
const makeDarkframeFree: Scenario = ({ catalog, clock }) => {
  const { listApps, getChart } = catalog;
  const isDarkframe = ({ id }: { id: string }) => id === IDS.darkframe;
  catalog.listApps = (country) => listApps(country).map((app) => (isDarkframe(app) ? { ...app, price: 0 } : app));
  catalog.getChart = (chartId) => {
    const apps = getChart(chartId).filter((app) => !isDarkframe(app));
    const darkframe = catalog.listApps(chartId.country).find(isDarkframe);
    if (chartId.list === "free" && darkframe?.categoryId === chartId.categoryId) {
      apps.splice(FREE_CHART_INDEX, 0, darkframe);
    }
    return apps;
  };
  clock.advance(4 * HOUR_MS);
};

export const HISTORY_SCENARIOS: Record<string, Scenario> = {
  history: async (fakes, context) => {
    await seedDemo(fakes, context);
    fakes.links.initialUrl = getTrackedAppLink(IDS.nimbus);
  },
  "history-one-point": createScenario(NIMBUS, { dayCount: 0 }),
  "history-first-day": createScenario({ ...NIMBUS, colorIndex: 1 }, { dayCount: 1 }),
  "history-gap": createScenario({ ...NIMBUS, colorIndex: 3 }, { dayCount: 40, gap: TWO_WEEK_GAP }),
  "history-never-ranked": createScenario({ appId: IDS.tidewise, colorIndex: 1 }, { dayCount: 40 }),
  "history-paid": createScenario(
    { appId: IDS.darkframe, trackedPlatforms: ["iphone", "mac"], countries: ["US", "DE"], colorIndex: 2 },
    { dayCount: 90 },
  ),
  "history-price-change": createScenario(
    { appId: IDS.darkframe, countries: ["US"] },
    { dayCount: 20 },
    makeDarkframeFree,
  ),
  "history-ten-countries": createScenario(
    { ...NIMBUS, countries: TOP_COUNTRIES.slice(0, 10) },
    { dayCount: 7 },
    ({ links }) => {
      links.initialUrl = getTrackedAppLink(IDS.nimbus, createChartId({ country: "FR" }));
    },
  ),
  "history-untracked": createScenario(NIMBUS, { dayCount: 0 }, ({ systemUi }, context) => {
    // Called once the initial link has opened the history. A link to an app that is not tracked opens App Detail.
    systemUi.hideSplashScreen = async () => untrackApp(context, IDS.nimbus);
  }),
  "history-mac-paid": createScenario({ appId: IDS.darkframe, trackedPlatforms: ["mac"] }, { dayCount: 0 }),
  "history-long-name": createScenario({ appId: IDS.withLongName, countries: ["JP"] }, { dayCount: 30 }),
  "history-offline": createScenario(NIMBUS, { dayCount: 30 }, ({ clock, networkMonitor }) => {
    networkMonitor.setOnline(false);
    clock.advance(9 * DAY_MS);
  }),
  "history-denied": createScenario(NIMBUS, { dayCount: 30 }, ({ notifier }, { database }) => {
    notifier.permission = "denied";
    const eventIds = selectAlertEvents(database).map(({ id }) => id);
    updateAlertDelivery(database, eventIds, "suppressed");
  }),
  "history-loading": createScenario(NIMBUS, { dayCount: 0 }, ({ fakeAppStore }, context) => {
    fakeAppStore.getFault = () => "timeout";
    void updateTrackedApp(context, IDS.nimbus, { countries: ["FR"] });
  }),
  "history-skipped": createScenario(NIMBUS, { dayCount: 0 }, ({ fakeAppStore }, context) => {
    fakeAppStore.getFault = () => "serverError";
    return updateTrackedApp(context, IDS.nimbus, { countries: ["FR"] });
  }),
};
