import { getChartKey } from "../../src/Model/Chart";
import { getChart } from "../../src/Services/Charts/getChart";
import { createChartId } from "../fakes/ScriptedCatalog";
import { advanceTime, openTab, renderApp } from "./renderApp";
import { createTestContext, runUntilSettled } from "./TestContext";

/** A five-entry US iPhone free Weather chart with Nimbus Weather at #3, remembered as the last browsed chart. */
export const createChartsScenario = async () => {
  jest.setSystemTime(Date.parse("2027-01-10T12:00:00Z"));
  const { context, fakes, catalog } = await createTestContext();
  const app = catalog.addApp({ name: "Nimbus Weather" });
  catalog.setRank(app, 3);
  fakes.fakeAppStore.maxEntryCount = 5;
  await context.deviceState.update({ lastBrowsedChartKey: getChartKey(createChartId()) });

  return {
    context,
    fakes,
    catalog,
    app,
    /** Stores the chart as an earlier visit would have, then advances the clock by `ageMs`. */
    storeChart: async (ageMs: number) => {
      await runUntilSettled(getChart(context, createChartId(), { priority: "interactive", keepsVersions: true }));
      fakes.clock.advance(ageMs);
    },
    openCharts: async () => {
      await renderApp(fakes);
      await openTab("Charts");
      await advanceTime(500);
    },
  };
};
