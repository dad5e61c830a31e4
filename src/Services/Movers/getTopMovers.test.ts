import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { runUntilSettled } from "../../../test/support/TestContext";
import { createTrackingScenario } from "../../../test/support/TrackingScenario";
import { DAY_MS, HOUR_MS } from "../../Model/Time";
import { getChart } from "../Charts/getChart";
import { getTopMovers } from "./getTopMovers";

const getHour = (timestamp: number | null | undefined) => new Date(timestamp ?? NaN).getUTCHours();

test("compares no chart after the first fetch", async () => {
  const { context } = await createTrackingScenario(14);

  expect(getTopMovers(context)).toMatchObject({ rising: [], falling: [], chartCount: 2, comparedChartCount: 0 });
});

test("marks a tracked app and names its chart", async () => {
  const { context, moveTo } = await createTrackingScenario(14);
  await moveTo(8);

  expect(getTopMovers(context).rising).toMatchObject([
    { name: "Filler 14", isTracked: false },
    { name: "Nimbus Weather", isTracked: true, chartId: createChartId(), from: { rank: 14 }, to: { rank: 8 } },
  ]);
});

test("names an app that left the chart", async () => {
  const { context, moveTo } = await createTrackingScenario(14);
  await moveTo(null);

  expect(getTopMovers(context).falling).toMatchObject([{ name: "Nimbus Weather", to: { rank: null } }]);
});

test("keeps the last two different lists when a refresh repeats one", async () => {
  const { context, moveTo, refreshAfter } = await createTrackingScenario(14);
  await moveTo(8, 3 * HOUR_MS);
  await refreshAfter(HOUR_MS);

  const { rising, lastFetchedAt } = getTopMovers(context);

  expect([rising[0]?.fromTakenAt, rising[0]?.toTakenAt, lastFetchedAt].map(getHour)).toEqual([12, 15, 16]);
});

test("compares only the newest two of three lists", async () => {
  const { context, moveTo } = await createTrackingScenario(30);
  await moveTo(14);
  await moveTo(8);

  expect(getTopMovers(context).rising.find((mover) => mover.isTracked)?.from.rank).toBe(14);
});

test("filters charts by platform", async () => {
  const { context, moveTo } = await createTrackingScenario(14);
  await moveTo(8);

  expect(getTopMovers(context, { platform: "ipad" })).toMatchObject({ rising: [], chartCount: 0 });
});

test("ignores a chart that is only browsed", async () => {
  const { context, catalog, app } = await createTrackingScenario(14);
  const options = { priority: "interactive", keepsVersions: true, maxAgeMs: 0 } as const;
  await runUntilSettled(getChart(context, createChartId({ country: "SE" }), options));
  catalog.setRank(app, 1, { country: "SE" });
  await runUntilSettled(getChart(context, createChartId({ country: "SE" }), options));

  expect(getTopMovers(context).rising).toEqual([]);
});

test("does not compare with an empty list", async () => {
  const { context, catalog, app, refreshAfter } = await createTrackingScenario(null);
  catalog.setChart([app]);
  await refreshAfter();
  catalog.setChart([]);
  await refreshAfter();
  catalog.setChart([app]);
  await refreshAfter();

  expect(getTopMovers(context)).toMatchObject({ rising: [], comparedChartCount: 0 });
});

test("ignores a list that was fetched while the clock was ahead", async () => {
  const { context, moveTo } = await createTrackingScenario(14);
  await moveTo(50, DAY_MS);
  await moveTo(8, HOUR_MS - DAY_MS);

  expect(getTopMovers(context).rising.find((mover) => mover.isTracked)).toMatchObject({
    from: { rank: 14 },
    to: { rank: 8 },
  });
});
