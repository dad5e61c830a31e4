import { act, fireEvent, screen } from "@testing-library/react-native";
import { focusManager } from "@tanstack/react-query";
import { simulateFullDisk } from "../../../test/fakes/SqlJsDatabase";
import { pullToRefresh } from "../../../test/support/pullToRefresh";
import { advanceTime, openTab, press, renderApp } from "../../../test/support/renderApp";
import { createTrackingScenario, toStoreApp, trackCatalogApp } from "../../../test/support/TrackingScenario";
import { HOUR_MS, MINUTE_MS } from "../../Model/Time";
import { trackApp } from "../../Services/Tracking/TrackedApps";

const openTracking = async (fakes) => {
  await renderApp(fakes);
  await openTab("Tracking");
};

const renderScenario = async (...parameters: Parameters<typeof createTrackingScenario>) => {
  const scenario = await createTrackingScenario(...parameters);
  await openTracking(scenario.fakes);
  return scenario;
};

describe("cards", () => {
  test("a card gives the best rank, its chart, the change and the refresh time", async () => {
    const { fakes, moveTo } = await createTrackingScenario(20);
    await moveTo(15);
    fakes.clock.advance(12 * MINUTE_MS);

    await openTracking(fakes);

    expect(
      screen.getByLabelText("Nimbus Weather, #15 in United States · Weather · iPhone, up 5, updated 12 min ago"),
    ).toHaveTextContent(/🇺🇸 Weather · iPhone#15.*512 min ago/);
  });

  test("an unranked app says in how many countries it was checked", async () => {
    await renderScenario(null, { countries: ["US", "JP"] });

    expect(screen.getByText("Not in the top 100 in 2 countries")).toBeVisible();
    expect(screen.getByText("100+")).toBeVisible();
  });

  test("an app that left its chart reads Out", async () => {
    const { fakes, moveTo } = await createTrackingScenario(95);
    await moveTo(null);

    await openTracking(fakes);

    expect(screen.getByText("Out")).toBeVisible();
  });

  test("a paid Mac app says that Apple has no such chart", async () => {
    const { catalog, context, fakes } = await createTrackingScenario(14);
    await trackCatalogApp(context, catalog.addApp({ platforms: ["mac"], price: 9.99 }));

    await openTracking(fakes);

    expect(screen.getByText("Apple publishes no paid or grossing charts for Mac.")).toBeVisible();
  });

  test("an app whose first charts time out shows progress, and then no rank", async () => {
    const { catalog, context, fakes } = await renderScenario(14);
    fakes.fakeAppStore.getFault = () => "timeout";

    act(() => void trackApp(context, toStoreApp(catalog.addApp()), { platform: "iphone", countries: ["JP"] }));

    expect(await screen.findByText("Checking the charts…")).toBeVisible();
    await advanceTime(16_000);
    expect(screen.getByText("No rank yet. Its charts haven't loaded.")).toBeVisible();
  });

  test("a platform without apps offers to show all", async () => {
    await renderScenario(14);
    await press("Mac", "radio");
    expect(screen.getByText("No apps tracked on Mac")).toBeVisible();

    await press("Show all apps");

    expect(screen.getByText("Nimbus Weather")).toBeVisible();
  });
});

describe("deleting", () => {
  test("confirming deletes the app", async () => {
    await renderScenario(14);
    await press("Delete Nimbus Weather");

    fireEvent.press(screen.getByLabelText("Delete"));

    expect(await screen.findByText("Track an app from Search.")).toBeVisible();
  });

  test("cancelling keeps the app", async () => {
    await renderScenario(14);
    await press("Delete Nimbus Weather");

    await press("Cancel");

    expect(screen.getByText("Nimbus Weather")).toBeVisible();
  });

  test("a screen reader has a Delete action", async () => {
    await renderScenario(14);

    fireEvent(screen.getByLabelText(/^Nimbus Weather, /), "accessibilityAction");

    expect(screen.getByText("Delete Nimbus Weather?")).toBeVisible();
  });
});

describe("refreshing", () => {
  test("inside the five-minute limit, a pull says when the next refresh is possible", async () => {
    const { fakes } = await renderScenario(14);
    fakes.clock.advance(2 * MINUTE_MS);

    await pullToRefresh("tracked-app-list");

    expect(screen.getByText("Up to date. You can refresh again in 3 min.")).toBeOnTheScreen();
  });

  test("Stop ends a refresh, and the banner counts what was skipped", async () => {
    const { fakes } = await renderScenario(14, { countries: ["US", "GB", "DE", "JP", "FR"] });
    await advanceTime(10 * MINUTE_MS);
    await press("Refresh ranks");
    expect(screen.getByText("Refreshing 1 of 10")).toBeVisible();

    await press("Stop");

    expect(screen.getByText("Skipped 9 of 10 charts. The refresh was stopped.")).toBeVisible();
    expect(fakes.fakeAppStore.countChartRequests()).toBe(11);
  });

  test("a failed refresh keeps the last rank, and Retry clears its banner", async () => {
    const { fakes } = await renderScenario(14);
    fakes.clock.advance(HOUR_MS);
    fakes.fakeAppStore.getFault = () => "serverError";
    await pullToRefresh("tracked-app-list");
    expect(screen.getByText("#14")).toBeVisible();
    fakes.fakeAppStore.getFault = () => null;

    await press("Retry");
    await advanceTime(1000);

    expect(screen.queryByText(/^Skipped/)).toBeNull();
  });

  test("offline, the cards stay under a banner with the last refresh time", async () => {
    const { fakes } = await renderScenario(14);

    act(() => fakes.networkMonitor.setOnline(false));

    expect(screen.getByText("Offline — last updated 12:00")).toBeVisible();
    expect(screen.getByText("#14")).toBeVisible();
  });

  test("a full disk during an automatic refresh shows a banner", async () => {
    const { app, catalog, context, fakes } = await createTrackingScenario(14);
    catalog.setRank(app, 8);
    fakes.clock.advance(4 * HOUR_MS);
    simulateFullDisk(context.database);

    await openTracking(fakes);

    expect(await screen.findByText("Your phone's storage is full. Free some space and try again.")).toBeVisible();
  });

  test("opening the app after the interval refreshes", async () => {
    const { app, catalog, fakes } = await createTrackingScenario(14);
    catalog.setRank(app, 12);
    fakes.clock.advance(4 * HOUR_MS);

    await openTracking(fakes);
    await advanceTime(1000);

    expect(screen.getByText("#12")).toBeVisible();
  });

  test("a refresh that falls due while first snapshots load starts when they have loaded", async () => {
    const { app, catalog, context, fakes } = await createTrackingScenario(14);
    const addedApp = toStoreApp(catalog.addApp());
    catalog.setRank(app, 12);
    fakes.clock.advance(4 * HOUR_MS);
    void trackApp(context, addedApp, { platform: "iphone", countries: ["GB", "DE"] });

    await openTracking(fakes);
    await advanceTime(3000);

    expect(screen.getByText("#12")).toBeVisible();
  });

  test.each([
    ["returning to the foreground", () => focusManager.onFocus(), 1000],
    ["staying open", () => {}, MINUTE_MS],
  ])("%s after the interval refreshes", async (_, emitEvent, durationMs) => {
    const { app, catalog, fakes } = await renderScenario(14);
    catalog.setRank(app, 12);
    fakes.clock.advance(4 * HOUR_MS);

    act(emitEvent);
    await advanceTime(durationMs + 1000);

    expect(screen.getByText("#12")).toBeVisible();
  });
});
