import sortBy from "lodash/sortBy";
import { upsertSubtitle } from "../../src/Database/Subtitles";
import { getChartKey } from "../../src/Model/Chart";
import { HOUR_MS } from "../../src/Model/Time";
import { createChartId } from "../../test/fakes/ScriptedCatalog";
import { FEATURED_APP_IDS as IDS } from "../Catalog/DemoCatalog";
import { seedTrackedApps } from "../Seeding/seedTrackedApps";
import type { Scenario } from "./Scenario";

const UTILITIES_CATEGORY_ID = 6002;
const THAI_DESCRIPTION = "พยากรณ์อากาศรายชั่วโมง เรดาร์ฝน แจ้งเตือนพายุ\nเรดาร์ฝน ดูง่ายบนหน้าจอหลัก";

/**
 * Nimbus has a US subtitle and four competitors, and Tidewise has none. Nimbus is not sold in France and has Thai text
 * in Thailand. In Canada one competitor is not sold and the lookup of another fails.
 */
const seedKeywords: Scenario = ({ catalog, fakeAppStore }, context) => {
  const competitorIds = [IDS.radarLoop, IDS.sundial, IDS.gust, IDS.drizzle];
  const appSeeds = [{ appId: IDS.nimbus, countries: ["US", "CA"], competitorIds }, { appId: IDS.tidewise }];
  seedTrackedApps({ context, catalog }, appSeeds, { dayCount: 2 });
  upsertSubtitle(context.database, { appId: IDS.nimbus, country: "US", text: "Rain radar & hourly forecast" });

  const unsoldAppIds: Record<string, string> = { FR: IDS.nimbus, CA: IDS.gust };
  const { listApps } = catalog;
  catalog.listApps = (country) =>
    listApps(country)
      .filter(({ id }) => id !== unsoldAppIds[country])
      .map((app) => (country === "TH" ? { ...app, description: THAI_DESCRIPTION } : app));
  fakeAppStore.getFault = ({ url: { searchParams } }) =>
    searchParams.get("id") === IDS.drizzle && searchParams.get("country")?.toUpperCase() === "CA"
      ? "serverError"
      : null;
};

/**
 * In the US Weather chart: Nimbus with a trend, the 60-character name at #100 with a trend, the app without an icon at
 * #27 with no history, and Skylog at #40 with an icon URL that fails to load and that a test can delay.
 */
const seedShareCards: Scenario = ({ catalog, clock }, context) => {
  const appSeeds = [IDS.nimbus, IDS.withLongName].map((appId) => ({ appId, countries: ["US"] }));
  seedTrackedApps({ context, catalog }, appSeeds, { dayCount: 30 });
  // The seeded chart is still fresh, and a scan would reuse it.
  clock.advance(HOUR_MS);

  const fixedRanks = { [IDS.withoutIcon]: 27, [IDS.withoutPrice]: 40, [IDS.withLongName]: 100 };
  const { getChart, listApps } = catalog;
  catalog.listApps = (country) =>
    listApps(country).map((app) => (app.id === IDS.withoutPrice ? { ...app, iconUrl: "/missing-icon.png" } : app));
  catalog.getChart = (chartId) => {
    if (getChartKey(chartId) !== getChartKey(createChartId())) return getChart(chartId);
    // The Weather chart has fewer than 100 apps, so Utilities fills it.
    const candidates = [...getChart(chartId), ...getChart({ ...chartId, categoryId: UTILITIES_CATEGORY_ID })];
    const apps = candidates.filter(({ id }) => !(id in fixedRanks));
    for (const [appId, rank] of sortBy(Object.entries(fixedRanks), 1)) {
      apps.splice(rank - 1, 0, catalog.getAppAt(appId, "US", clock.getNow()));
    }
    return apps;
  };
};

export const KEYWORDS_SCENARIOS: Record<string, Scenario> = { keywords: seedKeywords, "share-card": seedShareCards };
