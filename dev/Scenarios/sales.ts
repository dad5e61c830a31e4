import { getPacificDay, shiftDay } from "../../src/Model/Sales/ReportDay";
import { HOUR_MS } from "../../src/Model/Time";
import { connectSales } from "../../src/Services/Sales/Connection";
import { syncSalesReports } from "../../src/Services/Sales/syncSalesReports";
import type { FakeDependencies } from "../../test/fakes/FakeDependencies";
import type { FakeSalesApi } from "../../test/fakes/FakeSalesApi";
import { createSalesRow } from "../../test/fakes/SalesWireFormat";
import { createDemoSalesRows } from "../Catalog/DemoSalesRows";
import { FEATURED_APP_IDS } from "../Catalog/FeaturedAppIds";
import { FEATURED_APPS } from "../Catalog/FeaturedApps";
import { DEMO_SALES_CREDENTIALS } from "../SalesCredentials";
import type { Scenario } from "./Scenario";

const LATENCY_MS = 400;

/** Makes the fake sales API accept the test credentials and serve the demo figures, with every past day published. */
export const serveDemoSales = ({ fakeSalesApi, clock }: FakeDependencies): void => {
  const launchDay = getPacificDay(clock.getNow());
  fakeSalesApi.credentials = DEMO_SALES_CREDENTIALS;
  fakeSalesApi.getRows = (day) => createDemoSalesRows(day, launchDay);
  fakeSalesApi.publicationDelayMs = 0;
  fakeSalesApi.latencyMs = LATENCY_MS;
};

type ApiOverrides = Partial<FakeSalesApi>;

/** Connects and loads the reports without latency. `getOverrides` changes the fake between the two steps. */
const createConnectedScenario =
  (getOverrides: (today: string) => ApiOverrides = () => ({})): Scenario =>
  async (fakes, context) => {
    // With `salesUrl` the fake's adapter is gone, and that server does not know the test credentials.
    if (typeof fakes.salesHttp.defaults.adapter !== "function") return;
    fakes.fakeSalesApi.latencyMs = 0;
    await connectSales(context, DEMO_SALES_CREDENTIALS);
    Object.assign(fakes.fakeSalesApi, getOverrides(getPacificDay(fakes.clock.getNow())));
    await syncSalesReports(context);
    fakes.fakeSalesApi.latencyMs = LATENCY_MS;
  };

export const seedDemoSales = createConnectedScenario();

const LONG_TITLE = FEATURED_APPS.find(({ id }) => id === FEATURED_APP_IDS.withLongName)?.name;

const EXTREME_ROWS = [
  createSalesRow({
    sku: "long",
    appleId: FEATURED_APP_IDS.withLongName,
    title: LONG_TITLE,
    country: "JP",
    units: "41152",
  }),
  createSalesRow({ sku: "removed", title: "Removed From Sale", productType: "7F", units: "903117" }),
  createSalesRow({
    parentSku: "legacy.sku",
    productType: "IAY",
    units: "8123",
    unitProceeds: "41300.50",
    currency: "IDR",
  }),
  createSalesRow({ sku: "removed", title: "Removed From Sale", units: "-2", unitProceeds: "6.99", currency: "EUR" }),
];

export const SALES_SCENARIOS: Record<string, Scenario> = {
  "sales-loading": async (fakes, context) => {
    await connectSales(context, DEMO_SALES_CREDENTIALS);
    const stalledDay = shiftDay(getPacificDay(fakes.clock.getNow()), -18);
    fakes.fakeSalesApi.getFault = ({ day }) => (day < stalledDay ? "timeout" : null);
  },
  "sales-empty": createConnectedScenario(() => ({ getRows: () => [] })),
  "sales-pending": createConnectedScenario(() => ({ publicationDelayMs: 24 * HOUR_MS })),
  "sales-partial": createConnectedScenario((today) => ({
    getFault: ({ day }) => ([shiftDay(today, -6), shiftDay(today, -17)].includes(day) ? "disconnect" : null),
  })),
  "sales-failed": createConnectedScenario(() => ({ getFault: () => "agreementMissing" })),
  "sales-extreme": createConnectedScenario(() => ({ getRows: () => EXTREME_ROWS })),
  "sales-rejected": async (fakes, context) => {
    await seedDemoSales(fakes, context);
    fakes.fakeSalesApi.getFault = () => "unauthorized";
    await syncSalesReports(context);
  },
};
