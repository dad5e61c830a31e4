import { screen } from "@testing-library/react-native";
import { selectTrackedApp } from "../../src/Database/TrackedApps";
import { advanceTime, openTab, press, renderApp, searchFor } from "../support/renderApp";
import { createTestContext } from "../support/TestContext";

test("Track in App Detail adds the app to Tracking with the default countries and a first snapshot", async () => {
  const { fakes, catalog, context } = await createTestContext();
  const app = catalog.addApp({ name: "Nimbus Weather" });
  catalog.setRank(app, 14, { country: "DE" });
  await renderApp(fakes);
  await searchFor("nimbus");
  await press(/^Nimbus Weather/);

  await press("Track");
  await advanceTime(5000);
  await press("Close");
  await openTab("Tracking");

  expect(screen.getByText("Nimbus Weather")).toBeVisible();
  expect(screen.getByText("#14")).toBeVisible();
  expect(selectTrackedApp(context.database, app.id).countries).toEqual(["US", "GB", "DE", "JP", "FR"]);
});
