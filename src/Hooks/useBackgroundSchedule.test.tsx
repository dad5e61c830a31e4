import { act } from "@testing-library/react-native";
import { renderApp } from "../../test/support/renderApp";
import { createTestContext } from "../../test/support/TestContext";

test("the background refresh is scheduled at launch, every 3 hours by default", async () => {
  const { fakes } = await createTestContext();

  await renderApp(fakes);

  expect(fakes.backgroundScheduler.intervalMinutes).toBe(180);
});

test("changing the refresh interval reschedules the background refresh", async () => {
  const { context, fakes } = await createTestContext();
  await renderApp(fakes);

  await act(() => context.settings.update({ refreshHours: 1 }));

  expect(fakes.backgroundScheduler.intervalMinutes).toBe(60);
});
