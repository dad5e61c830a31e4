import { createTestContext } from "../../../test/support/TestContext";
import { trackCatalogApp } from "../../../test/support/TrackingScenario";
import { editNotificationPermission } from "./NotificationPermission";

/** The user refuses each prompt, and the permission stays undetermined, as after the first refusal on Android. */
const createRefusingContext = async () => {
  const { context, catalog, fakes } = await createTestContext();
  fakes.notifier.promptResult = "undetermined";
  return {
    context,
    requestPermission: jest.spyOn(fakes.notifier, "requestPermission"),
    trackNewApp: () => trackCatalogApp(context, catalog.addApp()),
  };
};

test("tracking a second app does not repeat a refused prompt", async () => {
  const { requestPermission, trackNewApp } = await createRefusingContext();
  await trackNewApp();

  await trackNewApp();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("tracking an app does not repeat a prompt that was refused in Settings", async () => {
  const { context, requestPermission, trackNewApp } = await createRefusingContext();
  await editNotificationPermission(context);

  await trackNewApp();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test("a tap in Settings repeats a refused prompt", async () => {
  const { context, requestPermission, trackNewApp } = await createRefusingContext();
  await trackNewApp();

  await editNotificationPermission(context);

  expect(requestPermission).toHaveBeenCalledTimes(2);
});
