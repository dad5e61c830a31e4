import { FEATURED_APP_IDS as IDS } from "../../dev/Catalog/FeaturedAppIds";
import { HOUR_MS } from "../../src/Model/Time";
import { callControl, chooseCountry, openKeywords } from "../support/keywords";
import { test } from "../support/preview";

test("keywords, list and gap @main", async ({ page, preview }) => {
  await openKeywords(page, preview, IDS.nimbus);
  await preview.capture("keywords");
  await preview.press("Competitor gap", "radio");
  await preview.capture("keywords-gap");
  await chooseCountry(page, preview, "Canada");
  await preview.getByText(/couldn't be loaded/).waitFor();
  await preview.capture("keywords-gap-partial");
});

test("keywords, long name and subtitle states @main", async ({ page, preview }) => {
  await openKeywords(page, preview, IDS.withLongName);
  await preview.press("Subtitle", "radio");
  await preview.capture("keywords-no-subtitle");
  await page.getByLabel("Subtitle unavailable").fill("Rain radar, storm alerts and hourly forecast");
  await preview.capture("keywords-long-subtitle");
});

test("keywords, other storefronts", async ({ page, preview }) => {
  await openKeywords(page, preview, IDS.nimbus);
  for (const countryName of ["Japan", "Thailand"]) {
    await chooseCountry(page, preview, countryName);
    await preview.getByText("Subtitle unavailable").waitFor();
    await preview.capture(`keywords-${countryName.toLowerCase()}`);
  }
  await chooseCountry(page, preview, "France");
  await preview.getByText("Not sold in France").waitFor();
  await preview.capture("keywords-not-sold");
});

test("keywords, no competitors", async ({ page, preview }) => {
  await openKeywords(page, preview, IDS.tidewise);
  await preview.press("Competitor gap", "radio");
  await preview.capture("keywords-no-competitors");
});

test("keywords, failures", async ({ page, preview }) => {
  await openKeywords(page, preview, IDS.nimbus);
  await callControl(page, "setStoreFault", "serverError");
  await callControl(page, "advanceClock", 2 * HOUR_MS);
  await preview.getByText(/Last updated/).waitFor();
  await preview.capture("keywords-stale");
  await chooseCountry(page, preview, "Spain");
  await preview.getByText("This listing didn't load.").waitFor();
  await preview.capture("keywords-failed");
  await callControl(page, "setStoreFault", "timeout");
  await preview.press("Retry");
  await preview.capture("keywords-loading");
});

test("keywords, offline", async ({ page, preview }) => {
  await openKeywords(page, preview, IDS.nimbus);
  await callControl(page, "setOnline", false);
  await preview.capture("keywords-offline");
  await chooseCountry(page, preview, "Spain");
  await preview.capture("keywords-offline-empty");
});
