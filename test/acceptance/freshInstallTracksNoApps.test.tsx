import { screen } from "@testing-library/react-native";
import { openTab, renderApp } from "../support/renderApp";
import { createTestContext } from "../support/TestContext";

test("a fresh install shows the empty state on Tracking and lists no apps", async () => {
  const { fakes } = await createTestContext();
  await renderApp(fakes);

  await openTab("Tracking");

  expect(screen.getByText("Track an app from Search.")).toBeVisible();
  expect(screen.queryByTestId("tracked-app-list")).toBeNull();
});
