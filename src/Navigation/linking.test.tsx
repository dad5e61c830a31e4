import { act, screen } from "@testing-library/react-native";
import { advanceTime, press, renderApp } from "../../test/support/renderApp";
import { createTrackingScenario } from "../../test/support/TrackingScenario";
import { untrackApp } from "../Services/Tracking/TrackedApps";

const TRACKED_APP_URL = "chartcrest://tracked/1000000001";

const queryHeading = (name: string) => screen.queryByRole("heading", { name });
const isTrackedDetailVisible = () => screen.queryByRole("radio", { name: "30D" }) !== null;
const isAppDetailVisible = () => screen.queryByRole("button", { name: "Scan" }) !== null;

const launchApp = async (fakes, url: string | null) => {
  fakes.links.initialUrl = url;
  await renderApp(fakes);
  await advanceTime(1000);
};

const receiveUrl = async (fakes, url: string) => {
  act(() => fakes.links.receiveUrl(url));
  await advanceTime(1000);
};

describe.each([
  ["from a cold start", launchApp],
  [
    "while another modal is open",
    async (fakes, url: string) => {
      await launchApp(fakes, "chartcrest://app/1");
      await receiveUrl(fakes, url);
    },
  ],
])("%s", (_state, openUrl) => {
  test("a tracked app's link opens its history", async () => {
    await openUrl((await createTrackingScenario(8)).fakes, TRACKED_APP_URL);

    expect(isTrackedDetailVisible()).toBe(true);
  });

  test("closing a linked modal shows the tab under it", async () => {
    await openUrl((await createTrackingScenario(8)).fakes, TRACKED_APP_URL);

    await press("Close");

    expect(queryHeading("Tracking")).toBeVisible();
  });

  test("an app's link opens its details", async () => {
    const { fakes, catalog } = await createTrackingScenario(8);
    catalog.addApp({ id: "42", name: "Tidewise" });

    await openUrl(fakes, "chartcrest://app/42?country=JP");

    expect(screen.getByText("Tidewise")).toBeVisible();
  });

  test("the movers link selects Top Movers", async () => {
    await openUrl((await createTrackingScenario(8)).fakes, "chartcrest://movers");

    expect(screen.getByRole("radio", { name: "Top Movers" })).toBeChecked();
  });

  test("the widgets link opens the widget settings", async () => {
    await openUrl((await createTrackingScenario(8)).fakes, "chartcrest://widgets");

    expect(queryHeading("Widgets")).toBeVisible();
  });
});

test("a deleted app's link opens its details", async () => {
  const { context, fakes, app } = await createTrackingScenario(8);
  untrackApp(context, app.id);

  await launchApp(fakes, TRACKED_APP_URL);

  expect(isAppDetailVisible()).toBe(true);
});

test("a link to a chart that the app is not tracked in opens its details", async () => {
  await launchApp((await createTrackingScenario(8)).fakes, `${TRACKED_APP_URL}?chart=iphone|JP|6001|free`);

  expect(isAppDetailVisible()).toBe(true);
});

test("an invalid id opens the Tracking tab", async () => {
  await launchApp((await createTrackingScenario(8)).fakes, "chartcrest://tracked/abc");

  expect(queryHeading("Tracking")).toBeVisible();
});

test("an id that the store does not know shows App not found", async () => {
  const { fakes } = await createTrackingScenario(8);

  await launchApp(fakes, "chartcrest://tracked/42");
  await advanceTime(2000);

  expect(screen.getByText("App not found")).toBeVisible();
});

test("the widgets link opens Settings on a platform without widgets", async () => {
  const { fakes } = await createTrackingScenario(8);
  fakes.widgetHost.isSupported = false;

  await launchApp(fakes, "chartcrest://widgets");

  expect(queryHeading("Settings")).toBeVisible();
});

test("the movers link works again after the user changed the segment", async () => {
  const { fakes } = await createTrackingScenario(8);
  await launchApp(fakes, "chartcrest://movers");
  await press("My apps", "radio");

  await receiveUrl(fakes, "chartcrest://movers");

  expect(screen.getByRole("radio", { name: "Top Movers" })).toBeChecked();
});

test("an unknown link leaves the current screen open", async () => {
  const { fakes } = await createTrackingScenario(8);
  await launchApp(fakes, "chartcrest://widgets");

  await receiveUrl(fakes, "chartcrest://unknown");

  expect(queryHeading("Widgets")).toBeVisible();
});

test.each(["chartcrest://widgets", "chartcrest://movers"])("%s closes a sheet that is open on a tab", async (url) => {
  const { fakes } = await createTrackingScenario(8);
  await launchApp(fakes, null);
  await press("Country: United States");
  expect(screen.getByLabelText("Search countries")).toBeVisible();

  await receiveUrl(fakes, url);

  expect(screen.queryByLabelText("Search countries", { includeHiddenElements: true })).toBeNull();
});
