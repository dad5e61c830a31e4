import { FEATURED_APP_IDS as IDS } from "../../dev/Catalog/FeaturedAppIds";
import { createFakeAppStore } from "../../test/fakes/FakeAppStore";
import { createScriptedCatalog } from "../../test/fakes/ScriptedCatalog";
import { serveOnLoopback } from "../../test/support/serveOnLoopback";
import { downloadCard } from "../support/keywords";
import { expect, test } from "../support/preview";
import { openGlobalResult, searchFor, waitForScan } from "../support/search";

test("a global search for weather ends in a full rank table", async ({ page, preview }) => {
  await preview.open();

  await openGlobalResult(page, preview, "weather", "Nimbus Weather");
  await waitForScan(page, 40);

  await expect(page.getByRole("button", { name: "#3 in Weather, United Kingdom" })).toBeVisible();
});

test("a paid app that is also on Mac goes from its link to a shared rank", async ({ page, preview }) => {
  await preview.open("fresh");
  await preview.press("Mac", "radio");
  await searchFor(page, `https://apps.apple.com/de/app/darkframe/id${IDS.darkframe}`);
  await preview.getByText(/^Darkframe/).click();

  await preview.press(/^Track$/);
  await expect(preview.getByText("Tracking on iPhone.")).toBeVisible();
  await preview.press("Show iPhone ranks");
  await preview.getByText("Checked 1 country").waitFor();
  await preview.press(/^Scan$/);
  await waitForScan(page, 40);
  await preview.press("Share best rank");

  expect((await downloadCard(page, preview)).suggestedFilename()).toMatch(/\.png$/);
});

test("a result loads its badges when it scrolls into view", async ({ page, preview }) => {
  await preview.open("fresh");
  await searchFor(page, "daily");
  const resultButtons = page.getByRole("button", { name: /^Track / });
  const firstButtonName = await resultButtons.first().getAttribute("aria-label");
  await resultButtons.first().hover();

  await page.mouse.wheel(0, 10_000);

  await expect(page.getByLabel(firstButtonName, { exact: true })).not.toBeInViewport();
  for (const badge of await page.getByLabel(/: loading$/).all()) await expect(badge).not.toBeInViewport();
});

test("searches and scans over real HTTP through appStoreUrl", async ({ page, preview }) => {
  const catalog = createScriptedCatalog();
  const app = catalog.addApp({ name: "Loopback Weather", iconUrl: null });
  catalog.setRank(app, 2, { country: "NZ" });
  catalog.setRank(app, 64, { country: "NZ", categoryId: 36 });
  const store = createFakeAppStore(catalog);
  const server = await serveOnLoopback(store);

  try {
    await preview.open("fresh", { appStoreUrl: server.url });
    await openGlobalResult(page, preview, "weather", "Loopback Weather");
    await waitForScan(page, 40);

    await expect(page.getByRole("button", { name: "#64 in Overall, New Zealand" })).toBeVisible();
    expect(store.countChartRequests()).toBe(41);
  } finally {
    server.close();
  }
});
