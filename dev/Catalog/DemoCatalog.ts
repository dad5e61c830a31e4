import keyBy from "lodash/keyBy";
import type { Clock } from "../../src/Device/Clock";
import { GAMES_CATEGORY_ID, isGameSubgenre, OVERALL_CATEGORY_ID } from "../../src/Model/Category";
import { getChartKey, type ChartId } from "../../src/Model/Chart";
import type { CountryCode } from "../../src/Model/Country";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/Model/Time";
import type { CatalogApp, StoreCatalog } from "../../test/fakes/StoreCatalog";
import { placeFeaturedApps, rankCategoryApps } from "./CategoryRanking";
import { getChartSize } from "./ChartSize";
import type { DemoApp } from "./DemoApp";
import { FEATURED_APPS } from "./FeaturedApps";
import { GENERATED_APPS } from "./GeneratedApps";
import { getListing } from "./Listing";
import { getMaxSlotCount, listOverallSlots } from "./OverallSlots";

export { FEATURED_APP_IDS } from "./FeaturedAppIds";

export const PUBLICATION_INTERVAL_MS = 3 * HOUR_MS;

/** The age of the current charts when the catalogue is created. */
const INITIAL_PUBLICATION_AGE_MS = 30 * MINUTE_MS;

const ALL_APPS = [...FEATURED_APPS, ...GENERATED_APPS];
const APPS_BY_ID = keyBy(ALL_APPS, "id");

/** A `StoreCatalog` that can also be read at any other time, which lets a scenario seed history. */
export type DemoCatalog = StoreCatalog & {
  getChartAt(chartId: ChartId, timestamp: number): CatalogApp[];
  /** The rank in `getChartAt`, or null. Builds no chart for a featured app, so it suits long histories. */
  getRankAt(appId: string, chartId: ChartId, timestamp: number): number | null;
  getAppAt(appId: string, country: CountryCode, timestamp: number): CatalogApp;
};

const getApp = (appId: string): DemoApp => {
  const app = APPS_BY_ID[appId];
  if (!app) throw new Error(`appId ${appId} is not in the demo catalogue`);
  return app;
};

/** Keeps one result a chart, so memory does not grow with the number of days read. */
const memoizeLastDay = <Result>(computeResult: (chartId: ChartId, day: number) => Result): typeof computeResult => {
  const cache = new Map<string, { day: number; result: Result }>();
  return (chartId, day) => {
    const chartKey = getChartKey(chartId);
    const cached = cache.get(chartKey);
    const result = cached?.day === day ? cached.result : computeResult(chartId, day);
    cache.set(chartKey, { day, result });
    return result;
  };
};

/** All times are relative to `clock.getNow()` at this call, so the content is the same on any date. */
export const createDemoCatalog = (clock: Clock): DemoCatalog => {
  const firstPublishedAt = clock.getNow() - INITIAL_PUBLICATION_AGE_MS;
  const getRanking = memoizeLastDay(rankCategoryApps);
  const getFeaturedIndexes = memoizeLastDay(placeFeaturedApps);
  const getOverallSlots = memoizeLastDay(listOverallSlots);

  /** The time of the last publication before `timestamp`, in days since `firstPublishedAt`. */
  const getPublicationDay = (timestamp: number): number =>
    (Math.floor((timestamp - firstPublishedAt) / PUBLICATION_INTERVAL_MS) * PUBLICATION_INTERVAL_MS) / DAY_MS;

  const listChartApps = (chartId: ChartId, day: number): DemoApp[] => {
    if (chartId.categoryId === OVERALL_CATEGORY_ID) {
      return getOverallSlots(chartId, day).flatMap(
        ({ categoryId, index }) => getRanking({ ...chartId, categoryId }, day)[index] ?? [],
      );
    }
    const apps = isGameSubgenre(chartId.categoryId)
      ? getRanking({ ...chartId, categoryId: GAMES_CATEGORY_ID }, day).filter((app) =>
          app.subgenreIds.includes(chartId.categoryId),
        )
      : getRanking(chartId, day);
    return apps.slice(0, getChartSize(chartId));
  };

  const findChartIndex = (app: DemoApp, chartId: ChartId, day: number): number => {
    if (chartId.categoryId === OVERALL_CATEGORY_ID) {
      const categoryIndex = findChartIndex(app, { ...chartId, categoryId: app.categoryId }, day);
      if (categoryIndex === -1 || categoryIndex >= getMaxSlotCount(app.categoryId)) return -1;
      return getOverallSlots(chartId, day).findIndex(
        ({ categoryId, index }) => categoryId === app.categoryId && index === categoryIndex,
      );
    }
    if (isGameSubgenre(chartId.categoryId) || !FEATURED_APPS.includes(app)) {
      return listChartApps(chartId, day).indexOf(app);
    }
    const index = getFeaturedIndexes(chartId, day).get(app) ?? -1;
    return index < getChartSize(chartId) ? index : -1;
  };

  const getChartAt: DemoCatalog["getChartAt"] = (chartId, timestamp) => {
    const day = getPublicationDay(timestamp);
    return listChartApps(chartId, day).map((app) => getListing(app, chartId.country, day));
  };

  return {
    listApps: (country) => {
      const day = getPublicationDay(clock.getNow());
      return ALL_APPS.map((app) => getListing(app, country, day));
    },
    getChart: (chartId) => getChartAt(chartId, clock.getNow()),
    getChartAt,
    getRankAt: (appId, chartId, timestamp) => {
      const index = findChartIndex(getApp(appId), chartId, getPublicationDay(timestamp));
      return index === -1 ? null : index + 1;
    },
    getAppAt: (appId, country, timestamp) => getListing(getApp(appId), country, getPublicationDay(timestamp)),
  };
};
