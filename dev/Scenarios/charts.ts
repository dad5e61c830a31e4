import { getChartKey, type ChartId } from "../../src/Model/Chart";
import { HOUR_MS } from "../../src/Model/Time";
import { FEATURED_APP_IDS as IDS } from "../Catalog/DemoCatalog";
import { seedTrackedApps } from "../Seeding/seedTrackedApps";
import type { Scenario } from "./Scenario";

const WEATHER_CHART_ID: ChartId = { platform: "iphone", country: "GB", categoryId: 6001, list: "free" };

/** One tracked app with two days of lists, and the Charts tab set to its chart. */
const seedWeatherChart: Scenario = async ({ catalog }, context) => {
  seedTrackedApps({ context, catalog }, [{ appId: IDS.nimbus, countries: ["GB"] }], { dayCount: 2 });
  await context.deviceState.update({ lastBrowsedChartKey: getChartKey(WEATHER_CHART_ID) });
};

export const CHARTS_SCENARIOS: Record<string, Scenario> = {
  charts: seedWeatherChart,
  "charts-offline": async (fakes, context) => {
    await seedWeatherChart(fakes, context);
    fakes.networkMonitor.setOnline(false);
  },
  "charts-failed": async (fakes, context) => {
    await seedWeatherChart(fakes, context);
    fakes.clock.advance(HOUR_MS);
    fakes.fakeAppStore.getFault = () => "serverError";
  },
  "charts-limited": ({ fakeAppStore }) => void (fakeAppStore.getFault = () => "rateLimited"),
  "charts-loading": ({ fakeAppStore }) => void (fakeAppStore.getFault = () => "timeout"),
  "charts-short": ({ fakeAppStore }) => void (fakeAppStore.maxEntryCount = 4),
  "charts-empty": ({ fakeAppStore }) => void (fakeAppStore.maxEntryCount = 0),
  "movers-waiting": ({ catalog }, context) =>
    seedTrackedApps({ context, catalog }, [{ appId: IDS.nimbus }], { dayCount: 0 }),
  "movers-partial": async (fakes, context) => {
    await seedWeatherChart(fakes, context);
    seedTrackedApps({ context, catalog: fakes.catalog }, [{ appId: IDS.streakline, countries: ["US"] }], {
      dayCount: 0,
    });
  },
};
