import { fireEvent, screen } from "@testing-library/react-native";
import { setWidgetSlot } from "../../src/Services/Widgets/WidgetSlots";
import { advanceTime, openTab, press, renderApp } from "../support/renderApp";
import { createTrackingScenario } from "../support/TrackingScenario";
import { createIosWidgetHost, renderWidget } from "../support/WidgetRuntime";

test("a deleted app disappears from Tracking, and its widget shows Choose an app", async () => {
  const { context, fakes, app, moveTo } = await createTrackingScenario(14);
  await moveTo(8);
  await setWidgetSlot(context, { slotIndex: 0, appId: app.id });
  await renderApp({ ...fakes, widgetHost: createIosWidgetHost() });
  await openTab("Tracking");
  expect(renderWidget("AppRank").texts).toContain("Nimbus Weather");

  await press("Delete Nimbus Weather");
  fireEvent.press(screen.getByLabelText("Delete"));
  await advanceTime(100);

  expect(screen.queryByText("Nimbus Weather")).toBeNull();
  expect(screen.getByText("Track an app from Search.")).toBeVisible();
  expect(renderWidget("AppRank").texts).toEqual(["Choose an app", "From the apps you track"]);
});
