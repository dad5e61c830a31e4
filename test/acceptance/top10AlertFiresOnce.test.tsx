import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "../../src/Model/Time";
import { pullToRefresh } from "../support/pullToRefresh";
import { openTab, renderApp } from "../support/renderApp";
import { createTrackingScenario } from "../support/TrackingScenario";

test("a move from 14 to 8 fires one Top 10 notification, and a second refresh within 24 hours fires none", async () => {
  const { app, catalog, fakes, listNotificationTitles } = await createTrackingScenario(14);
  await renderApp(fakes);
  await openTab("Tracking");

  catalog.setRank(app, 8);
  fakes.clock.advance(HOUR_MS);
  await pullToRefresh("tracked-app-list");
  expect(screen.getByText("#8")).toBeVisible();
  expect(listNotificationTitles()).toEqual(["Nimbus Weather entered the Top 10"]);

  fakes.clock.advance(HOUR_MS);
  await pullToRefresh("tracked-app-list");
  expect(fakes.fakeAppStore.countChartRequests()).toBe(6);
  expect(listNotificationTitles()).toHaveLength(1);
});
