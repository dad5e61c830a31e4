import { act, screen } from "@testing-library/react-native";
import { advanceTime, openTab, press, renderApp } from "../../../test/support/renderApp";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { DAY_MS, HOUR_MS } from "../../Model/Time";
import { scanRanks } from "../../Services/Scan/scanRanks";
import { getListing } from "../../Services/Search/Listings";

/** An app that is #8 in the US, and whose US listing is stored. */
const createStoredApp = async () => {
  const { fakes, catalog, context } = await createTestContext();
  const app = catalog.addApp({ name: "Nimbus Weather" });
  catalog.setRank(app, 8);
  const listing = await runUntilSettled(getListing(context, app.id, "US", { priority: "interactive" }));
  const openAppDetail = async (country) => {
    await renderApp(fakes);
    act(() => fakes.links.receiveUrl(`chartcrest://app/${app.id}?country=${country}`));
    await advanceTime(2000);
    await advanceTime(2000);
  };
  return { fakes, catalog, context, app, listing, openAppDetail };
};

test("checks the requested country, not the country of a stored listing", async () => {
  const { catalog, app, openAppDetail } = await createStoredApp();
  catalog.setRank(app, 4, { country: "JP" });

  await openAppDetail("JP");

  expect(screen.getByRole("button", { name: "#4 in Weather, Japan" })).toBeVisible();
});

test("replaces a result that is older than 30 minutes", async () => {
  const { fakes, catalog, context, app, listing, openAppDetail } = await createStoredApp();
  const target = { app: listing, platform: "iphone", metric: "downloads" };
  await runUntilSettled(scanRanks(context, target, { countries: ["US"] }));
  fakes.clock.advance(HOUR_MS);
  catalog.setRank(app, 5);

  await openAppDetail("US");

  expect(screen.getByRole("button", { name: "#5 in Weather, United States" })).toBeVisible();
});

test("checks the paid list when the price changed since the listing was stored", async () => {
  const { fakes, catalog, app, openAppDetail } = await createStoredApp();
  fakes.clock.advance(DAY_MS);
  app.price = 4.99;
  catalog.setRank(app, null);
  catalog.setRank(app, 2, { list: "paid" });

  await openAppDetail("US");

  expect(screen.getByRole("button", { name: "#2 in Weather, United States" })).toBeVisible();
});

test("checks the platform of the chart that the app was opened from, although its listing omits it", async () => {
  const { fakes, catalog, context, app } = await createStoredApp();
  catalog.setRank(app, 1, { platform: "ipad" });
  await context.deviceState.update({ lastBrowsedChartKey: "ipad|US|6001|free" });
  await renderApp(fakes);
  await openTab("Charts");
  await advanceTime(1000);

  await press(/^Number 1, Nimbus Weather/);
  await advanceTime(1000);

  expect(screen.getByRole("button", { name: "#1 in Weather, United States" })).toBeVisible();
});
