import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "../../src/Model/Time";
import { createChartsScenario } from "../support/ChartsScenario";
import { openTab } from "../support/renderApp";

test("in airplane mode, Charts shows the cached list under the offline banner and Search is disabled", async () => {
  const { fakes, storeChart, openCharts } = await createChartsScenario();
  await storeChart(2 * HOUR_MS);
  fakes.networkMonitor.setOnline(false);

  await openCharts();

  expect(screen.getByText("Offline — last updated 12:00")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Number 3, Nimbus Weather/ })).toBeVisible();

  await openTab("Search");

  expect(screen.getByLabelText("Search apps")).toBeDisabled();
});
