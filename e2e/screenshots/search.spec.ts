import { expect, test } from "../support/preview";
import { openGlobalResult, searchFor, waitForScan } from "../support/search";

const waitForBadges = async (page) => {
  await page
    .getByLabel(/^iPhone: #/)
    .first()
    .waitFor();
  // Rows below the screen are mounted, but request nothing.
  await expect(page.getByLabel(/: loading$/).first()).not.toBeInViewport();
};

for (const [scenario, text] of [
  ["fresh", "Search any app by name or ID."],
  ["search-recent", "Recent searches"],
  ["offline", "search needs a connection"],
]) {
  test(`search at start, ${scenario}`, async ({ preview }) => {
    await preview.open(scenario);
    await preview.getByText(text).waitFor();
    await preview.capture(`search-start-${scenario}`);
  });
}

for (const [name, scenario, query, text] of [
  ["search-loading", "search-loading", "weather", "Country"],
  ["search-no-results", "fresh", "qwzx", "No apps found"],
  ["search-unknown-id", "fresh", "id281940292", "No app with this ID"],
  ["search-rate-limited", "search-rate-limited", "weather", "Too many searches"],
  ["search-failed", "search-failed", "weather", "Search didn't work."],
  ["search-badges-failed", "search-badges-failed", "weather", "Some ranks didn't load."],
]) {
  test(name, async ({ page, preview }) => {
    await preview.open(scenario);
    await searchFor(page, query);
    await preview.getByText(text).waitFor();
    await preview.capture(name);
  });
}

test("search results @main", async ({ page, preview }) => {
  await preview.open();
  await searchFor(page, "weather");
  await waitForBadges(page);
  await preview.capture("search-results");
  await preview.press("Global", "radio");
  await page.getByLabel("iPhone: #3 in United Kingdom").first().waitFor();
  await waitForBadges(page);
  await preview.capture("search-global");
  await preview.press("Country", "radio");
  await preview.press(/^Country:/);
  await preview.capture("search-country-sheet");
});

test("scan @main", async ({ page, preview }) => {
  await preview.open("fresh");
  await openGlobalResult(page, preview, "weather", "Nimbus Weather");
  await preview.getByText(/Scanned (2[4-9]|3\d) of 40/).waitFor();
  await preview.capture("scan-running");
  await waitForScan(page, 40);
  await preview.capture("scan-finished");
  await preview.press(/^Not ranked in/);
  await preview.getByText("Tap a rank").scrollIntoViewIfNeeded();
  await preview.capture("scan-table");
  await preview.press("Check all 26 categories");
  await preview.capture("scan-check-all");
});

test("scan of a game @main", async ({ page, preview }) => {
  await preview.open("fresh");
  await openGlobalResult(page, preview, "tilefall", "Tilefall");
  await preview.getByText(/Scanned [89] of 40/).waitFor();
  await preview.press("Stop scan");
  await preview.capture("scan-stopped");
  await preview.getByText("Tap a rank").scrollIntoViewIfNeeded();
  await preview.capture("scan-game");
});

test("scan with skipped countries", async ({ page, preview }) => {
  await preview.open("scan-skipped");
  await openGlobalResult(page, preview, "weather", "Nimbus Weather");
  await page.getByRole("button", { name: "Retry skipped" }).waitFor({ timeout: 60_000 });
  await preview.capture("scan-skipped");
});

test("scan during a back-off pause", async ({ page, preview }) => {
  await preview.open("scan-paused");
  await openGlobalResult(page, preview, "weather", "Nimbus Weather");
  await preview.getByText("Continuing in").waitFor();
  await preview.capture("scan-paused");
});

test("app detail of a paid Mac app", async ({ page, preview }) => {
  await preview.open("fresh");
  await searchFor(page, "darkframe");
  await preview.getByText(/^Darkframe/).click();
  await preview.getByText("Checked 1 country").waitFor();
  await preview.capture("app-detail-one-country");
  await preview.press("Mac", "radio");
  await preview.press(/^Track$/);
  await preview.capture("app-detail-mac-paid");
});

test("app detail with a 60-character name", async ({ page, preview }) => {
  await preview.open("fresh");
  await searchFor(page, "6455082146");
  await page.getByLabel(/^iPhone: /).click();
  await preview.getByText("Checked 1 country").waitFor();
  await preview.capture("app-detail-long-name");
});
