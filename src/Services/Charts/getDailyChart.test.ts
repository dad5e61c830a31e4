import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { getChart } from "./getChart";
import { getDailyChart } from "./getDailyChart";

const CHART_ID = createChartId();

const createScenario = async () => {
  const { context, fakes, catalog } = await createTestContext();
  const app = catalog.addApp({ name: "Nimbus Weather" });
  return {
    context,
    fakes,
    /** Fetches the chart at the UTC time `isoTime`, with the app at `rank`. */
    fetchAt: (isoTime: string, rank: number | null) => {
      jest.setSystemTime(Date.parse(`${isoTime}Z`));
      catalog.setRank(app, rank);
      return runUntilSettled(
        getChart(context, CHART_ID, { priority: "interactive", keepsVersions: true, maxAgeMs: 0 }),
      );
    },
    getAppChange: () => getDailyChart(context, CHART_ID)?.rows.find((row) => row.appId === app.id)?.change,
  };
};

test("is null for a chart that is not stored", async () => {
  const { context } = await createScenario();

  expect(getDailyChart(context, CHART_ID)).toBeNull();
});

test("has no change without a list from an earlier day", async () => {
  const { fetchAt, getAppChange } = await createScenario();
  await fetchAt("2027-01-10T00:05", null);
  await fetchAt("2027-01-10T23:55", 8);

  expect(getAppChange()).toBeNull();
});

test("compares with the newest list of an earlier calendar day", async () => {
  const { fetchAt, getAppChange } = await createScenario();
  await fetchAt("2027-01-09T08:00", 40);
  await fetchAt("2027-01-09T23:55", 14);
  await fetchAt("2027-01-10T00:05", 20);
  await fetchAt("2027-01-10T03:00", 8);

  expect(getAppChange()).toEqual({ kind: "moved", delta: 6 });
});

test("marks an app that the earlier list lacks as entered", async () => {
  const { fetchAt, getAppChange } = await createScenario();
  await fetchAt("2027-01-03T12:00", null);
  await fetchAt("2027-01-10T12:00", 8);

  expect(getAppChange()).toEqual({ kind: "entered" });
});

test("reports no movement when today's fetch repeats yesterday's list", async () => {
  const { fetchAt, getAppChange } = await createScenario();
  await fetchAt("2027-01-08T12:00", 14);
  await fetchAt("2027-01-09T12:00", 8);
  await fetchAt("2027-01-10T12:00", 8);

  expect(getAppChange()).toEqual({ kind: "moved", delta: 0 });
});

test("compares a copy from yesterday with the day before, not with itself", async () => {
  const { fetchAt, getAppChange } = await createScenario();
  await fetchAt("2027-01-08T12:00", 14);
  await fetchAt("2027-01-09T12:00", 8);
  jest.setSystemTime(Date.parse("2027-01-10T12:00Z"));

  expect(getAppChange()).toEqual({ kind: "moved", delta: 6 });
});

test("does not compare with an empty list", async () => {
  const { fakes, fetchAt, getAppChange } = await createScenario();
  fakes.fakeAppStore.getFault = () => "emptyChart";
  await fetchAt("2027-01-09T12:00", 8);
  fakes.fakeAppStore.getFault = () => null;
  await fetchAt("2027-01-10T12:00", 8);

  expect(getAppChange()).toBeNull();
});

test("has the top 100 of a chart with 200 entries", async () => {
  const { context, fakes, fetchAt } = await createScenario();
  fakes.fakeAppStore.maxEntryCount = 200;
  await fetchAt("2027-01-10T12:00", 8);

  expect(getDailyChart(context, CHART_ID)?.rows).toHaveLength(100);
});
