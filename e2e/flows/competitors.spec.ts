import type { Page } from "@playwright/test";
import { DAY_MS } from "../../src/Model/Time";
import { expect, test } from "../support/preview";
import { searchFor } from "../support/search";

/** Returns to the app `dayCount` days later, and waits for the refresh that this starts. */
const returnAfterDays = async (page: Page, dayCount: number) => {
  await page.evaluate(
    async (durationMs) => (await window.previewControls)?.advanceClock(durationMs),
    dayCount * DAY_MS,
  );
  await page.getByText(/^Refreshing/).waitFor({ state: "attached" });
  await page.getByText(/^Refreshing/).waitFor({ state: "detached" });
};

const toggleCountry = async (preview, countryName: string) => {
  await preview.press("Edit countries");
  await preview.press(countryName, "checkbox");
  await preview.press(/^Save/);
};

test("four competitors keep their history through a removed country and two weeks away", async ({ page, preview }) => {
  await preview.open("fresh");
  await searchFor(page, "weather");
  await preview.press("Track Nimbus Weather");
  await preview.openTab("Tracking");
  await preview.press(/^Nimbus Weather, #3/);
  await preview.press(/^Add competitors/);
  for (const competitorCount of [1, 2, 3, 4]) {
    await preview.press(/^Add .*, #/);
    await expect(preview.getByText(`${competitorCount} of 4`)).toBeVisible();
  }
  await preview.press(/^Close$/);

  await toggleCountry(preview, "United Kingdom");
  await returnAfterDays(page, 1);
  await toggleCountry(preview, "United Kingdom");
  await preview.press(/^United Kingdom, #/, "radio");
  await returnAfterDays(page, 14);
  await preview.press(/^Compare$/);

  const chart = page.getByLabel(/^Rank history/).last();
  await expect(chart).toHaveAttribute("aria-label", /^Rank history\. Nimbus Weather: #3 on (.+: #\d+ on ){4}/);
  await expect(chart.getByText("No data")).toBeVisible();
});
