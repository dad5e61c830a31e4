import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { createTestContext, runUntilSettled } from "../../../test/support/TestContext";
import { selectChart } from "../../Database/Charts";
import { selectChartVersions } from "../../Database/ChartVersions";
import { HOUR_MS, MINUTE_MS } from "../../Model/Time";
import { getChart } from "./getChart";

const CHART_ID = createChartId();

const loadChart = (context, options = {}, chartId = CHART_ID) =>
  runUntilSettled(getChart(context, chartId, { priority: "interactive", ...options }));

test("reduces a feed to ranked entries", async () => {
  const { context, catalog } = await createTestContext();
  catalog.setRank(catalog.addApp({ id: "281940292", name: "Nimbus" }), 8);

  const chart = await loadChart(context);

  expect(chart.entries[7]).toEqual({
    rank: 8,
    appId: "281940292",
    name: "Nimbus",
    seller: "Fieldnote Labs",
    iconUrl: "https://icons.example/281940292/100x100bb.jpg",
  });
});

test.each([
  [{}, "/us/rss/topfreeapplications/limit=200/genre=6001/json"],
  [{ categoryId: 36, country: "JP", list: "paid" }, "/jp/rss/toppaidapplications/limit=200/json"],
  [{ platform: "ipad", list: "grossing" }, "/us/rss/topgrossingipadapplications/limit=200/genre=6001/json"],
  [{ platform: "mac" }, "/us/rss/topfreemacapps/limit=200/genre=6001/json"],
])("requests chart %j from %s", async (overrides, expectedPath) => {
  const { context, fakes } = await createTestContext();

  await loadChart(context, {}, createChartId(overrides));

  expect(fakes.fakeAppStore.requests[0].url.pathname).toBe(expectedPath);
});

test.each([{ platform: "mac", list: "paid" }, { platform: "mac", categoryId: 6018 }, { categoryId: 6025 }])(
  "never requests the unpublished chart %j",
  async (overrides) => {
    const { context, fakes } = await createTestContext();

    await expect(loadChart(context, {}, createChartId(overrides))).rejects.toMatchObject({ kind: "unavailable" });
    expect(fakes.fakeAppStore.requests).toEqual([]);
  },
);

test.each([0, 1, 2])("accepts a chart of %i entries", async (entryCount) => {
  const { context, catalog } = await createTestContext();
  catalog.setChart(Array.from({ length: entryCount }, () => catalog.addApp()));

  expect((await loadChart(context)).entries).toHaveLength(entryCount);
});

test.each([
  [29 * MINUTE_MS, 1],
  [31 * MINUTE_MS, 2],
  [-HOUR_MS, 2],
])("after the clock moves by %i ms, two loads cost %i requests", async (elapsedMs, expectedRequestCount) => {
  const { context, fakes } = await createTestContext();
  await loadChart(context);
  fakes.clock.advance(elapsedMs);

  await loadChart(context);

  expect(fakes.fakeAppStore.countChartRequests()).toBe(expectedRequestCount);
});

test("concurrent callers share one request", async () => {
  const { context, fakes } = await createTestContext();

  await runUntilSettled(Promise.all(["scan", "refresh"].map((priority) => getChart(context, CHART_ID, { priority }))));

  expect(fakes.fakeAppStore.countChartRequests()).toBe(1);
});

test.each([
  ["forbidden", "refused"],
  ["rateLimited", "refused"],
  ["serverError", "http"],
  ["emptyBody", "malformed"],
  ["truncatedBody", "malformed"],
  ["emptyChart", "malformed"],
  ["timeout", "timeout"],
  ["disconnect", "offline"],
])("fault %s rejects as %s and leaves the stored chart unchanged", async (fault, expectedKind) => {
  const { context, fakes } = await createTestContext();
  const storedChart = await loadChart(context);
  fakes.fakeAppStore.getFault = () => fault;

  await expect(loadChart(context, { maxAgeMs: 0 })).rejects.toMatchObject({ kind: expectedKind });
  expect(selectChart(context.database, CHART_ID)).toEqual(storedChart);
});

test("keeps one version per distinct order", async () => {
  const { context, catalog, fakes } = await createTestContext();
  const app = catalog.addApp();

  for (const rank of [14, 14, 8]) {
    catalog.setRank(app, rank);
    await loadChart(context, { keepsVersions: true });
    fakes.clock.advance(HOUR_MS);
  }

  const versions = selectChartVersions(context.database, CHART_ID);
  expect(versions.map((version) => version.appIds.indexOf(app.id) + 1)).toEqual([8, 14]);
});

test("keeps no version of a chart that is only scanned", async () => {
  const { context } = await createTestContext();

  await loadChart(context);

  expect(selectChartVersions(context.database, CHART_ID)).toEqual([]);
});
