import { screen } from "@testing-library/react-native";
import { advanceTime, press, renderApp, selectPickerOption } from "../../../test/support/renderApp";
import { createTestContext } from "../../../test/support/TestContext";
import { createTrackingScenario } from "../../../test/support/TrackingScenario";

const openWidgetSettings = async (fakes) => {
  fakes.links.initialUrl = "chartcrest://widgets";
  await renderApp(fakes);
  await screen.findByRole("heading", { name: "Widgets" });
};

/** Nimbus Weather is #8 in the US and unranked in Japan. */
const chooseFirstApp = async () => {
  const { fakes } = await createTrackingScenario(8, { countries: ["JP", "US"] });
  await openWidgetSettings(fakes);
  await press("First app: Choose an app");
  await press("Nimbus Weather");
  return { getFirstRow: () => fakes.widgetHost.snapshot.apps.rows[0] };
};

test("choosing an app puts it in the widgets and in the preview", async () => {
  const { getFirstRow } = await chooseFirstApp();

  expect(getFirstRow()).toMatchObject({ title: "Nimbus Weather", rankText: "#8", flag: "🇺🇸" });
  expect(screen.getByLabelText(/^Nimbus Weather, #8, United States/)).toBeOnTheScreen();
});

test("choosing another country shows the rank there", async () => {
  const { getFirstRow } = await chooseFirstApp();

  await selectPickerOption("First app's country", "🇯🇵 Japan");

  expect(getFirstRow()).toMatchObject({ rankText: "100+", flag: "🇯🇵" });
});

test("removing the app empties its slot", async () => {
  const { getFirstRow } = await chooseFirstApp();

  await press("First app: Nimbus Weather");
  await press("Remove from widgets");

  expect(getFirstRow().title).toBe("Choose an app");
});

test("the small preview shows the time of the rank", async () => {
  await chooseFirstApp();

  await press("App Rank", "radio");

  expect(screen.getByText(/^As of Jan 10, 12:0\d$/)).toBeOnTheScreen();
  expect(screen.getByText("Weather · iPhone")).toBeOnTheScreen();
});

test("a choice that cannot be saved is reported and leaves the widgets as they were", async () => {
  const { fakes } = await createTrackingScenario(8);
  await openWidgetSettings(fakes);
  fakes.keyValueStorage.writeError = new Error("No space left on device");

  await press("First app: Choose an app");
  await press("Nimbus Weather");
  await advanceTime(100);

  expect(screen.getByText("Your phone's storage is full. Free some space and try again.")).toBeOnTheScreen();
  expect(fakes.widgetHost.snapshot.apps.rows[0].title).toBe("Choose an app");
});

test("with no tracked app, Find an app opens Search", async () => {
  await openWidgetSettings((await createTestContext()).fakes);

  await press("Find an app");

  expect(screen.getByRole("heading", { name: "Search" })).toBeOnTheScreen();
});
