import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { createTrackingScenario } from "../../../test/support/TrackingScenario";
import { DAY_MS } from "../../Model/Time";
import { getCardTrend } from "./getCardTrend";

const FIRST_SNAPSHOT_AT = Date.parse("2027-01-10T12:00:00Z");

/** The app was #20, #14 and #8 on three consecutive days. */
const createHistory = async () => {
  const { context, app, moveTo } = await createTrackingScenario(20);
  await moveTo(14, DAY_MS);
  await moveTo(8, DAY_MS);
  return (rank: number, dayOffset: number, chartId = createChartId()) =>
    getCardTrend(context, { app, chartId, rank, rankedAt: FIRST_SNAPSHOT_AT + dayOffset * DAY_MS }).map(
      (snapshot) => snapshot.rank,
    );
};

test("ends with the shared rank when that is newer than the history", async () => {
  const listTrendRanks = await createHistory();

  expect(listTrendRanks(3, 3)).toEqual([20, 14, 8, 3]);
});

test("leaves out the snapshots after the shared rank", async () => {
  const listTrendRanks = await createHistory();

  expect(listTrendRanks(12, 1.5)).toEqual([20, 14, 12]);
});

test("leaves out the snapshots more than 30 days before the shared rank", async () => {
  const listTrendRanks = await createHistory();

  expect(listTrendRanks(3, 31.5)).toEqual([8, 3]);
});

test("is empty for a chart without history", async () => {
  const listTrendRanks = await createHistory();

  expect(listTrendRanks(3, 3, createChartId({ country: "GB" }))).toEqual([]);
});
