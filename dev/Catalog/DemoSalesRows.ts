import Big from "big.js";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";
import type { SalesRow } from "../../src/Model/Sales/DaySummary";
import type { ReportDay } from "../../src/Model/Sales/ReportDay";
import { createSalesRow } from "../../test/fakes/SalesWireFormat";
import { FEATURED_APP_IDS, type FeaturedAppKey } from "./FeaturedAppIds";
import { FEATURED_APPS } from "./FeaturedApps";
import { createSeed, sampleNoise, sampleUniform } from "./Noise";

/** `unitProceeds` is what a subscription of the lowest price tier pays out. */
const TERRITORIES = [
  { country: "US", share: 0.38, currency: "USD", unitProceeds: "2.54" },
  { country: "GB", share: 0.17, currency: "GBP", unitProceeds: "2.12" },
  { country: "DE", share: 0.11, currency: "EUR", unitProceeds: "2.14" },
  { country: "CA", share: 0.07, currency: "CAD", unitProceeds: "3.39" },
  { country: "JP", share: 0.06, currency: "JPY", unitProceeds: "386" },
  { country: "AU", share: 0.05, currency: "AUD", unitProceeds: "3.86" },
  { country: "FR", share: 0.045, currency: "EUR", unitProceeds: "2.12" },
  { country: "SE", share: 0.04, currency: "SEK", unitProceeds: "26.52" },
  { country: "NZ", share: 0.03, currency: "NZD", unitProceeds: "3.69" },
  { country: "NL", share: 0.02, currency: "EUR", unitProceeds: "2.10" },
  { country: "CH", share: 0.015, currency: "CHF", unitProceeds: "2.36" },
  { country: "IE", share: 0.01, currency: "EUR", unitProceeds: "2.07" },
];

/** `releaseAge` is the number of days between the app's last release and the launch of the preview. */
const APPS: { key: FeaturedAppKey; dailyDownloads: number; priceTier: number; releaseAge: number }[] = [
  { key: "nimbus", dailyDownloads: 240, priceTier: 1, releaseAge: 13 },
  { key: "inkwell", dailyDownloads: 74, priceTier: 3, releaseAge: 41 },
  { key: "streakline", dailyDownloads: 36, priceTier: 1, releaseAge: 11 },
  { key: "tidewise", dailyDownloads: 13, priceTier: 2, releaseAge: 24 },
  { key: "withoutIcon", dailyDownloads: 5, priceTier: 1, releaseAge: 200 },
];

const PURCHASES_PER_DOWNLOAD = 0.22;
const REFUNDS_PER_DOWNLOAD = 0.004;
const REDOWNLOADS_PER_DOWNLOAD = 0.3;

const createAppRows = (app: (typeof APPS)[number], day: ReportDay, launchDay: ReportDay): SalesRow[] => {
  const appleId = FEATURED_APP_IDS[app.key];
  const appFields = { sku: app.key, appleId, title: FEATURED_APPS.find(({ id }) => id === appleId)?.name ?? app.key };
  const dayOffset = differenceInCalendarDays(parseISO(day), parseISO(launchDay));
  const daysSinceRelease = dayOffset + app.releaseAge;
  const isAfterRelease = daysSinceRelease >= 0;
  const releaseFactor = isAfterRelease ? 1 + 0.5 * Math.exp(-daysSinceRelease / 25) : 0.9;
  const weekdayFactor = isWeekend(parseISO(day)) ? 1.15 : 1;
  const noiseFactor = 1 + 0.14 * sampleNoise(createSeed(app.key), dayOffset / 1.5);
  const downloads = app.dailyDownloads * releaseFactor * weekdayFactor * noiseFactor;
  const updates = app.dailyDownloads * (0.6 + (isAfterRelease ? 16 * Math.exp(-daysSinceRelease / 3.5) : 0));

  return TERRITORIES.flatMap(({ country, share, currency, unitProceeds }) => {
    // A random fraction before flooring keeps the mean of small counts.
    const sampleUnits = (name: string, mean: number) =>
      Math.floor(mean * share + sampleUniform(createSeed(`${app.key} ${country} ${name}`), dayOffset));
    const purchaseFields = {
      sku: `${app.key}.plus`,
      parentSku: app.key,
      appleId: `${appleId}1`,
      title: "Plus",
      productType: "IAY",
      currency,
      unitProceeds: new Big(unitProceeds).times(app.priceTier).toFixed(2),
    };
    return [
      { ...appFields, productType: "1F", units: sampleUnits("downloads", downloads) },
      { ...appFields, productType: "7F", units: sampleUnits("updates", updates) },
      { ...appFields, productType: "3F", units: sampleUnits("redownloads", downloads * REDOWNLOADS_PER_DOWNLOAD) },
      { ...purchaseFields, units: sampleUnits("purchases", downloads * PURCHASES_PER_DOWNLOAD) },
      { ...purchaseFields, units: -sampleUnits("refunds", downloads * REFUNDS_PER_DOWNLOAD) },
    ]
      .filter(({ units }) => units !== 0)
      .map((fields) => createSalesRow({ ...fields, country, units: String(fields.units) }));
  });
};

/** The report of `day` for five featured apps. It depends only on `day` and the day on which the preview launched. */
export const createDemoSalesRows = (day: ReportDay, launchDay: ReportDay): SalesRow[] =>
  APPS.flatMap((app) => createAppRows(app, day, launchDay));
