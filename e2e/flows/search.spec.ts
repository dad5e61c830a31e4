import { createFakeAppStore } from "../../test/fakes/FakeAppStore";
import { createScriptedCatalog } from "../../test/fakes/ScriptedCatalog";
import { serveOnLoopback } from "../../test/support/serveOnLoopback";
import { expect, test } from "../support/preview";
import { openGlobalResult, waitForScan } from "../support/search";

test("a global search for weather ends in a full rank table", async ({ page, preview }) => {
  await preview.open();

  await openGlobalResult(page, preview, "weather", "Nimbus Weather");
  await waitForScan(page, 40);

  await expect(page.getByRole("button", { name: "#3 in Weather, United Kingdom" })).toBeVisible();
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
