import { screen } from "@testing-library/react-native";
import { openTab, press, renderApp } from "../../../test/support/renderApp";
import { createTestContext } from "../../../test/support/TestContext";
import { createTrackingScenario } from "../../../test/support/TrackingScenario";
import { DAY_MS } from "../../Model/Time";

const openAlerts = async (fakes, bellLabel: string | RegExp = /^Alerts/) => {
  await renderApp(fakes);
  await openTab("Tracking");
  await press(bellLabel);
};

test("lists each move under its day, newest first", async () => {
  const { fakes, moveTo } = await createTrackingScenario(14);
  await moveTo(8);
  await moveTo(40, DAY_MS);

  await openAlerts(fakes);

  expect(screen.getByTestId("alert-list")).toHaveTextContent(
    /Today.*#40.*Fell 32 placeswas #8.*Yesterday.*#8.*Entered the Top 10was #14.*13:00/,
  );
});

test("closing the list clears the bell's count", async () => {
  const { fakes, moveTo } = await createTrackingScenario(90);
  await moveTo(8);
  await openAlerts(fakes, "Alerts, 1 new");

  await press("Close");

  expect(await screen.findByRole("button", { name: "Alerts" })).toBeVisible();
});

test("with permission denied, Turn on opens the system settings", async () => {
  const { fakes } = await createTrackingScenario(14);
  fakes.notifier.permission = "denied";
  await openAlerts(fakes);

  await press("Turn on");

  expect(fakes.links.openedUrls).toEqual(["app-settings:"]);
});

test("with permission undetermined, Turn on asks for it and the banner goes", async () => {
  const { fakes } = await createTrackingScenario(14);
  fakes.notifier.permission = "undetermined";
  await openAlerts(fakes);

  await press("Turn on");

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

test("with no tracked app, the empty state leads to Search", async () => {
  await openAlerts((await createTestContext()).fakes);

  await press("Find an app");

  expect(screen.getByRole("heading", { name: "Search" })).toBeVisible();
});
