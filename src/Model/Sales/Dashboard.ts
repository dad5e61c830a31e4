import groupBy from "lodash/groupBy";
import orderBy from "lodash/orderBy";
import sumBy from "lodash/sumBy";
import type { CountryCode } from "../Country";
import { sumTotals, type AppSales, type DaySummary, type SalesTotals } from "./DaySummary";
import type { ReportDay } from "./ReportDay";
import { getWindowDays, type SalesReport } from "./SalesReport";

const TOP_APP_COUNT = 5;
const TOP_TERRITORY_COUNT = 10;

/** A pending or missing day has no totals: it is a gap, not zero. */
export type TrendDay = { day: ReportDay } & (
  { status: "published"; totals: SalesTotals } | { status: "pending" | "missing" }
);

/** `appleId` is null, and `title` is the SKU, when no report in the window names the app. */
export type TopApp = SalesTotals & { sku: string; appleId: string | null; title: string };

export type TopTerritory = { country: CountryCode; downloads: number };

export type SalesDashboard = {
  firstDay: ReportDay;
  lastDay: ReportDay;
  /** The 30 days of the window, oldest first. */
  days: TrendDay[];
  /** The days that Apple has not published yet, in or after the window, oldest first. */
  pendingDays: ReportDay[];
  /** The days of the window that are not in the totals, pending or not, oldest first. */
  missingDays: ReportDay[];
  totals: SalesTotals;
  topApps: TopApp[];
  topTerritories: TopTerritory[];
};

/** Amounts in different currencies cannot be compared, so the home currency is followed by the most sold. */
const orderProceeds = (totals: SalesTotals, homeCurrency: string | null): SalesTotals => ({
  ...totals,
  proceeds: orderBy(
    totals.proceeds,
    [({ currency }) => currency === homeCurrency, "unitCount", "currency"],
    ["desc", "desc", "asc"],
  ),
});

const createTrendDay = (day: ReportDay, report: SalesReport | undefined): TrendDay => {
  if (report?.status !== "published") return { day, status: report?.status ?? "missing" };
  const { downloads, updates, proceeds } = report.summary;
  return { day, status: "published", totals: { downloads, updates, proceeds } };
};

const getTopApps = (summaries: DaySummary[], homeCurrency: string | null): TopApp[] => {
  const dailySales = summaries.flatMap((summary) => summary.apps);
  const countDownloads = ([, appDays]: [string, AppSales[]]) => sumBy(appDays, "downloads");
  return orderBy(Object.entries(groupBy(dailySales, "sku")), [countDownloads, ([sku]) => sku], ["desc", "asc"])
    .slice(0, TOP_APP_COUNT)
    .map(([sku, appDays]) => {
      // The newest title is used, since an app can be renamed.
      const identity = appDays.flatMap((appDay) => appDay.identity ?? []).at(-1);
      const totals = orderProceeds(sumTotals(appDays), homeCurrency);
      return { ...totals, sku, appleId: identity?.appleId ?? null, title: identity?.title || sku };
    });
};

const getTopTerritories = (summaries: DaySummary[]): TopTerritory[] => {
  const countries = new Set(summaries.flatMap((summary) => Object.keys(summary.downloadsByCountry)));
  const territories = [...countries]
    .map((country) => ({ country, downloads: sumBy(summaries, (summary) => summary.downloadsByCountry[country] ?? 0) }))
    .filter((territory) => territory.downloads > 0);
  return orderBy(territories, ["downloads", "country"], ["desc", "asc"]).slice(0, TOP_TERRITORY_COUNT);
};

/** Null when no report is published. */
export const buildDashboard = (
  reports: ReadonlyMap<ReportDay, SalesReport>,
  homeCurrency: string | null,
): SalesDashboard | null => {
  const windowDays = getWindowDays(reports);
  const [firstDay, lastDay] = [windowDays[0], windowDays.at(-1)];
  if (!firstDay || !lastDay) return null;

  const days = windowDays.map((day) => createTrendDay(day, reports.get(day)));
  const summaries = windowDays.flatMap((day) => {
    const report = reports.get(day);
    return report?.status === "published" ? [report.summary] : [];
  });
  return {
    firstDay,
    lastDay,
    days,
    pendingDays: [...reports.keys()].filter((day) => day >= firstDay && reports.get(day)?.status === "pending").sort(),
    missingDays: days.filter(({ status }) => status !== "published").map(({ day }) => day),
    totals: orderProceeds(sumTotals(summaries), homeCurrency),
    topApps: getTopApps(summaries, homeCurrency),
    topTerritories: getTopTerritories(summaries),
  };
};
