import { createSalesRow } from "../../../test/fakes/SalesWireFormat";
import { ALL_COUNTRIES } from "../Country";
import { buildDashboard } from "./Dashboard";
import { summarizeDay } from "./DaySummary";

const PURCHASE = { sku: "PRO", title: "Pro Upgrade", appleId: "2", parentSku: "NIMBUS", productType: "IA1" };

/** `rowsByDay` maps a day to its row overrides, or to "pending". */
const buildFromRows = (rowsByDay, homeCurrency = "USD") => {
  const reports = Object.entries(rowsByDay).map(([day, rows]) => [
    day,
    rows === "pending"
      ? { status: "pending" }
      : { status: "published", summary: summarizeDay(rows.map(createSalesRow)) },
  ]);
  return buildDashboard(new Map(reports), homeCurrency);
};

test("is null without a published report", () => {
  expect(buildFromRows({ "2027-01-09": "pending" })).toBeNull();
});

test("ends the window with the newest published report", () => {
  expect(buildFromRows({ "2027-01-08": [], "2027-01-09": "pending" })).toMatchObject({
    firstDay: "2026-12-10",
    lastDay: "2027-01-08",
    pendingDays: ["2027-01-09"],
  });
});

test("leaves a day before the window out of the totals", () => {
  const dashboard = buildFromRows({
    "2026-12-10": [{ units: "100" }],
    "2026-12-11": [{ units: "2" }],
    "2027-01-09": [],
  });

  expect(dashboard.totals.downloads).toBe(2);
});

test("distinguishes a missing day, a pending day and a day without sales", () => {
  expect(buildFromRows({ "2027-01-08": "pending", "2027-01-09": [] }).days.slice(-3)).toEqual([
    { day: "2027-01-07", status: "missing" },
    { day: "2027-01-08", status: "pending" },
    { day: "2027-01-09", status: "published", totals: { downloads: 0, updates: 0, proceeds: [] } },
  ]);
});

test("counts a pending day inside the window as missing from the totals", () => {
  expect(buildFromRows({ "2027-01-08": "pending", "2027-01-09": [] }).missingDays).toContain("2027-01-08");
});

test("puts the home currency first, then the currencies with the most units", () => {
  const rows = [
    { currency: "JPY", units: "2", unitProceeds: "300" },
    { currency: "USD", units: "9", unitProceeds: "2" },
    { currency: "EUR", units: "1", unitProceeds: "2" },
  ];

  const { proceeds } = buildFromRows({ "2027-01-09": rows }, "EUR").totals;

  expect(proceeds.map(({ currency }) => currency)).toEqual(["EUR", "USD", "JPY"]);
});

test("credits an in-app purchase to its parent app, also when the app has no row that day", () => {
  const dashboard = buildFromRows({
    "2027-01-08": [{ units: "3" }],
    "2027-01-09": [{ ...PURCHASE, units: "2", unitProceeds: "3.50", currency: "USD" }],
  });

  expect(dashboard.topApps).toMatchObject([
    { title: "Nimbus Weather", appleId: "1000000001", downloads: 3, proceeds: [{ amount: "7" }] },
  ]);
});

test("names an app by its SKU when only its in-app purchases sold", () => {
  expect(buildFromRows({ "2027-01-09": [PURCHASE] }).topApps).toMatchObject([{ title: "NIMBUS", appleId: null }]);
});

test("shows a renamed app once, under its newest title", () => {
  const dashboard = buildFromRows({ "2027-01-08": [{ title: "Old" }], "2027-01-09": [{ title: "New" }] });

  expect(dashboard.topApps).toMatchObject([{ title: "New", downloads: 2 }]);
});

test("lists the five most downloaded apps", () => {
  const rows = ["3", "60", "1", "20", "5", "4"].map((units) => ({ sku: `APP${units}`, units }));

  expect(buildFromRows({ "2027-01-09": rows }).topApps.map((app) => app.downloads)).toEqual([60, 20, 5, 4, 3]);
});

test("lists the ten territories with the most downloads", () => {
  const rows = ALL_COUNTRIES.slice(0, 12).map((country, index) => ({ country, units: String(index + 1) }));

  const { topTerritories } = buildFromRows({ "2027-01-09": rows });

  expect(topTerritories.map((territory) => territory.downloads)).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});

test("does not list a territory that has only updates", () => {
  expect(buildFromRows({ "2027-01-09": [{ productType: "7" }] }).topTerritories).toEqual([]);
});
