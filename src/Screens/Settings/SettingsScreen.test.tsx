import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { advanceTime, openTab, press, renderApp } from "../../../test/support/renderApp";
import { createTestContext, restartContext, runUntilSettled } from "../../../test/support/TestContext";
import { getChart } from "../../Services/Charts/getChart";

const openSettings = async (fakes) => {
  await renderApp(fakes);
  await openTab("Settings");
};

const loadStoredSettings = async (fakes) => (await restartContext(fakes)).settings.getState();

test("stores the default countries", async () => {
  const { fakes } = await createTestContext();
  await openSettings(fakes);

  await press(/Default countries/);
  await press(/Germany/, "checkbox");
  await press("Save (4 of 10 countries)");

  expect((await loadStoredSettings(fakes)).defaultCountries).toEqual(["US", "GB", "JP", "FR"]);
});

test("stores the default platform", async () => {
  const { fakes } = await createTestContext();
  await openSettings(fakes);

  await press("Mac", "radio");

  expect((await loadStoredSettings(fakes)).defaultPlatform).toBe("mac");
});

test("a new refresh interval reschedules the background task", async () => {
  const { fakes } = await createTestContext();
  await openSettings(fakes);

  await press("6 hours", "radio");

  expect(fakes.backgroundScheduler.intervalMinutes).toBe(360);
});

test("shows the time of the last background run", async () => {
  const { fakes, context } = await createTestContext();
  await context.deviceState.update({ lastBackgroundRunAt: Date.parse("2027-01-08T08:12:00Z") });

  await openSettings(fakes);

  expect(screen.getByText("Last background refresh: Jan 8, 08:12")).toBeOnTheScreen();
});

test("applies the dark appearance", async () => {
  const { fakes } = await createTestContext();
  await openSettings(fakes);

  await press("Dark", "radio");

  expect(fakes.systemUi.appearance).toBe("dark");
});

test("a setting that cannot be stored keeps its value and names the full disk", async () => {
  const { fakes } = await createTestContext();
  await openSettings(fakes);
  fakes.keyValueStorage.writeError = new Error("No space left on device");

  await press("6 hours", "radio");

  expect(screen.getByRole("radio", { name: "3 hours" })).toBeChecked();
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test("has no Widgets row on a platform without widgets", async () => {
  const { fakes } = await createTestContext();
  fakes.widgetHost.isSupported = false;

  await openSettings(fakes);

  expect(screen.queryByText("Widgets")).toBeNull();
});

test("Clear cache takes the size to zero after a confirmation", async () => {
  const { fakes, context } = await createTestContext();
  await runUntilSettled(getChart(context, createChartId(), { priority: "interactive" }));
  await openSettings(fakes);
  await screen.findByText(/^[1-9]\d* KB$/);

  await press(/Clear cache/);
  await press("Clear");

  expect(await screen.findByText("0 KB")).toBeOnTheScreen();
});

describe("notifications", () => {
  test("asks for the permission when it is undetermined", async () => {
    const { fakes } = await createTestContext();
    await openSettings(fakes);

    await press(/Notifications/);

    expect(await screen.findByText("On")).toBeOnTheScreen();
  });

  test("opens the system settings when it is denied", async () => {
    const { fakes } = await createTestContext();
    fakes.notifier.permission = "denied";
    await openSettings(fakes);

    await press(/Notifications/);

    expect(fakes.links.openedUrls).toEqual(["app-settings:"]);
  });

  test("reads the permission again on return to the foreground", async () => {
    const { fakes } = await createTestContext();
    fakes.notifier.permission = "denied";
    await openSettings(fakes);
    await screen.findByText("Off");

    act(() => focusManager.setFocused(false));
    fakes.notifier.permission = "granted";
    act(() => focusManager.setFocused(true));
    await advanceTime(100);

    expect(screen.getByText("On")).toBeOnTheScreen();
  });
});

describe("a corrupt stored setting", () => {
  const openWithCorruptInterval = async () => {
    const { fakes } = await createTestContext();
    fakes.keyValueStorage.items.set("settings.refreshHours", "{3");
    fakes.keyValueStorage.items.set("settings.defaultPlatform", '"mac"');
    await openSettings({ ...fakes });
    return fakes;
  };

  test("is named in a banner", async () => {
    await openWithCorruptInterval();

    expect(screen.getByText(/^Refresh interval couldn't be read/)).toBeOnTheScreen();
  });

  test("falls back to its default and leaves the other settings", async () => {
    await openWithCorruptInterval();

    expect(screen.getByRole("radio", { name: "3 hours" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Mac" })).toBeChecked();
  });

  test("is not reported again after Dismiss", async () => {
    const fakes = await openWithCorruptInterval();

    await press("Dismiss");

    expect(screen.queryByText(/couldn't be read/)).toBeNull();
    expect((await restartContext(fakes)).settings.resetFields).toEqual([]);
  });
});
