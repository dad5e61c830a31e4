import type { Page } from "@playwright/test";
import { expect, test } from "../support/preview";

const getChart = (page: Page) => page.getByLabel(/^Rank history/).last();

/** Taps the chart at `fraction` of its width. */
const tapChart = async (page: Page, fraction: number) => {
  const box = await getChart(page).boundingBox();
  await getChart(page).tap({ position: { x: (box?.width ?? 0) * fraction, y: 60 } });
};

const scrollToTop = (page: Page, heading: string) =>
  page.getByRole("heading", { name: heading, exact: true }).evaluate((element) => element.scrollIntoView());

test("tracked detail @main", async ({ page, preview }) => {
  await preview.open("history");
  await tapChart(page, 0.78);
  await preview.capture("history-30d");
  await preview.press("90D", "radio");
  await preview.capture("history-90d");
  await preview.press("7D", "radio");
  await preview.capture("history-7d");
  await scrollToTop(page, "Competitors");
  await preview.capture("history-competitors");
  await scrollToTop(page, "Recent alerts");
  await preview.capture("history-settings");
});

test("sheets and dialogs", async ({ preview }) => {
  await preview.open("history");
  await preview.press("Edit countries");
  await preview.capture("history-countries");
  await preview.press("Close Countries");
  await preview.press("Edit jump size");
  await preview.capture("history-threshold");
  await preview.press("Cancel");
  await preview.press("More actions");
  await preview.capture("history-menu");
  await preview.press("Delete from tracking");
  await preview.capture("history-delete");
});

for (const state of [
  "one-point",
  "first-day",
  "gap",
  "never-ranked",
  "mac-paid",
  "long-name",
  "ten-countries",
  "denied",
  "loading",
  "skipped",
]) {
  test(`state: ${state}`, async ({ preview }) => {
    await preview.open(`history-${state}`);
    await expect(preview.getByText("Tracked charts")).toBeVisible();
    await preview.capture(`history-${state}`);
  });
}

test("version and price markers @main", async ({ preview }) => {
  await preview.open("history-paid");
  await preview.press("90D", "radio");
  await preview.capture("history-paid");
});

test("a paid app that became free", async ({ preview }) => {
  await preview.open("history-price-change");
  await expect(preview.getByText(/^Ranks until/)).toBeVisible();
  await preview.capture("history-price-change");
  await preview.press("Show");
  await expect(preview.getByText(/^The app moved to/)).toBeVisible();
  await preview.capture("history-price-change-former");
});

test("an app that was deleted while its history was open", async ({ preview }) => {
  await preview.open("history-untracked");
  await expect(preview.getByText("This app is no longer tracked.")).toBeVisible();
  await preview.capture("history-untracked");
});

test("competitors that cannot rank in the chart", async ({ page, preview }) => {
  await preview.open("history-gap");
  await preview.press(/^Add competitors/);
  for (const name of ["Darkframe", "Inkwell"]) {
    await page.getByLabel("Search for a competitor").fill(name);
    await preview.press(new RegExp(`^Add ${name}`));
  }
  await preview.press(/^Close$/);
  await preview.press(/^Compare$/);
  await preview.capture("compare-other-charts");
});

test("offline for nine days", async ({ preview }) => {
  await preview.open("history-offline");
  await expect(preview.getByText(/^Offline/)).toBeVisible();
  await preview.capture("history-offline");
  await preview.press("7D", "radio");
  await preview.capture("history-empty-range");
});

test("compare @main", async ({ page, preview }) => {
  await preview.open("history");
  await preview.press(/^Compare$/);
  await preview.capture("compare");
  await tapChart(page, 0.6);
  await preview.press(/^Gust/);
  await preview.capture("compare-selected");
  await preview.press("Edit competitors");
  await preview.press(/^Add .*#/);
  await expect(preview.getByText(/^The limit is 4/)).toBeVisible();
  await preview.capture("competitors-limit");
});

test("competitor picker", async ({ page, preview }) => {
  await preview.open("history-gap");
  await preview.press(/^Add competitors/);
  await preview.capture("competitors-suggestions");
  await page.getByLabel("Search for a competitor").fill("weather");
  await preview.press(/^Add RadarLoop.*, Weather/);
  await preview.capture("competitors-results");
  await page.getByLabel("Search for a competitor").fill("zzzz");
  await expect(preview.getByText("No other app found")).toBeVisible();
  await preview.capture("competitors-no-results");
  await preview.press(/^Remove RadarLoop/);
  await preview.capture("competitors-remove");
});
