import { screen, within } from "@testing-library/react-native";
import range from "lodash/range";
import { advanceTime, openTab, press, renderApp } from "../../../../test/support/renderApp";
import { createTestContext } from "../../../../test/support/TestContext";
import { createTrackingScenario, trackCatalogApp } from "../../../../test/support/TrackingScenario";
import { DAY_MS, HOUR_MS } from "../../../Model/Time";

const openTopMovers = async (fakes: Parameters<typeof renderApp>[0]) => {
  await renderApp(fakes);
  await openTab("Tracking");
  await press("Top Movers", "radio");
};

const getSection = (direction: "rising" | "falling") => within(screen.getByTestId(`movers-${direction}`));

test("a rising row has both ranks, both times, the chart and the tracking mark", async () => {
  const { fakes, moveTo } = await createTrackingScenario(14);
  await moveTo(8, 3 * HOUR_MS);

  await openTopMovers(fakes);

  expect(getSection("rising").getByRole("button", { name: /^Nimbus Weather, tracking, up 6,/ })).toHaveTextContent(
    /Tracking · 🇺🇸 Weather · iPhone#14 → #812:00 – 15:00/,
  );
});

test("a move since an earlier day says that it ended today", async () => {
  const { fakes, moveTo } = await createTrackingScenario(14);
  await moveTo(8, 14 * DAY_MS);

  await openTopMovers(fakes);

  expect(getSection("rising").getByRole("button", { name: /^Nimbus Weather/ })).toHaveTextContent(
    /Jan 10, 12:00 – today 12:00/,
  );
});

test("an app that left the chart falls to 100+ and reads Out", async () => {
  const { fakes, moveTo } = await createTrackingScenario(14);
  await moveTo(null);

  await openTopMovers(fakes);

  expect(getSection("falling").getByText("#14 → 100+")).toBeVisible();
  expect(getSection("falling").getByText("Out")).toBeVisible();
});

test("a row opens App Detail in the country of its chart", async () => {
  const { fakes, catalog, refreshAfter } = await createTrackingScenario(null, { countries: ["NZ"] });
  catalog.setRank(catalog.addApp({ name: "Tidewise" }, ["NZ"]), 2, { country: "NZ" });
  await refreshAfter();
  await openTopMovers(fakes);

  await press(/^Tidewise/);
  await advanceTime(1000);

  expect(screen.getByRole("button", { name: "#2 in Weather, New Zealand" })).toBeVisible();
});

test("a section expands to all of its movers", async () => {
  const { fakes, catalog, refreshAfter } = await createTrackingScenario(90);
  for (const rank of range(1, 7)) catalog.setRank(catalog.addApp({ name: `Entrant ${rank}` }), rank);
  await refreshAfter();
  await openTopMovers(fakes);
  expect(screen.queryByText("Entrant 6")).toBeNull();

  await press("Show top 6 rising apps");

  expect(screen.getByText("Entrant 6")).toBeVisible();
});

test("counts the charts that have no second list", async () => {
  const { fakes, moveTo } = await createTrackingScenario(14);
  await moveTo(8);

  await openTopMovers(fakes);

  expect(screen.getByText("Waiting for a change in 1 of 2 charts.")).toBeVisible();
});

test("says when the first movers are expected", async () => {
  const { fakes } = await createTrackingScenario(14);

  await openTopMovers(fakes);

  expect(screen.getByText(/Expect the first movers around 15:00\./)).toBeVisible();
});

test("shows movers as soon as a refresh fetches a second list", async () => {
  const { fakes, catalog, app } = await createTrackingScenario(14);
  await openTopMovers(fakes);
  catalog.setRank(app, 8);
  fakes.clock.advance(HOUR_MS);

  await press("Refresh ranks");
  await advanceTime(3000);

  expect(getSection("rising").getByText("#14 → #8")).toBeVisible();
});

test("keeps the movers under the offline banner", async () => {
  const { fakes, moveTo } = await createTrackingScenario(14);
  await moveTo(8);
  fakes.networkMonitor.setOnline(false);

  await openTopMovers(fakes);

  expect(screen.getByText("Offline — last updated 13:00")).toBeVisible();
  expect(screen.getByText("#14 → #8")).toBeVisible();
});

test("the platform filter hides the movers of other platforms", async () => {
  const { fakes, moveTo } = await createTrackingScenario(14);
  await moveTo(8);
  await openTopMovers(fakes);

  await press("iPad", "radio");

  expect(screen.getByText("Track an app on iPad to see Top Movers.")).toBeVisible();
});

test("explains that a paid app on Mac has no chart", async () => {
  const { context, fakes, catalog } = await createTestContext();
  await trackCatalogApp(context, catalog.addApp({ platforms: ["mac"], price: 5 }), { platform: "mac" });

  await openTopMovers(fakes);

  expect(screen.getByText("Apple publishes no paid or grossing charts for Mac.")).toBeVisible();
});

test("leads to Search when no app is tracked", async () => {
  await openTopMovers((await createTestContext()).fakes);

  await press("Find an app");

  expect(screen.getByRole("heading", { name: "Search" })).toBeVisible();
});
