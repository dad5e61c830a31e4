import range from "lodash/range";
import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { selectChart } from "../../Database/Charts";
import { selectChartVersions } from "../../Database/ChartVersions";
import { DAY_MS, HOUR_MS } from "../../Model/Time";
import { getChart } from "./getChart";
import { pruneCache } from "./pruneCache";

const CHART_ID = createChartId();

const loadChart = (context, keepsVersions) =>
  runUntilSettled(getChart(context, CHART_ID, { priority: "refresh", keepsVersions }));

test.each([
  [false, 0.9, true],
  [false, 1.1, false],
  [true, 29, true],
  [true, 31, false],
])("a chart with keepsVersions %s, %d days old, is kept: %s", async (keepsVersions, dayCount, isExpectedToStay) => {
  const { context, fakes } = await createTestContext();
  await loadChart(context, keepsVersions);
  fakes.clock.advance(dayCount * DAY_MS);

  pruneCache(context);

  expect(selectChart(context.database, CHART_ID) !== null).toBe(isExpectedToStay);
});

test("keeps every version for 48 hours, then one a day for 30 days", async () => {
  const { context, catalog, fakes } = await createTestContext();
  const app = catalog.addApp();
  for (const index of range(80)) {
    fakes.clock.advance(12 * HOUR_MS);
    catalog.setRank(app, index + 1);
    await loadChart(context, true);
  }
  fakes.clock.advance(HOUR_MS);

  pruneCache(context);

  const agesInHours = selectChartVersions(context.database, CHART_ID).map(({ takenAt }) =>
    Math.round((fakes.clock.getNow() - takenAt) / HOUR_MS),
  );
  expect(agesInHours).toEqual([1, 13, 25, 37, ...range(49, 720, 24)]);
});
