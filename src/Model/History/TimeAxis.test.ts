import { TEST_START_TIME as NOW } from "../../../test/support/createDailySnapshots";
import { DAY_MS, HOUR_MS } from "../Time";
import { fitTimeAxis } from "./TimeAxis";

test.each([
  ["one point over six hours", 0, ["06:00", "08:00", "10:00", "12:00"]],
  ["one day by the hour, with the date at midnight", 24 * HOUR_MS, ["12:00", "18:00", "Jan 10", "06:00", "12:00"]],
  ["one week by every second day", 6 * DAY_MS, ["Jan 6", "Jan 8", "Jan 10"]],
  ["90 days back from today", 89 * DAY_MS, ["Nov 2", "Nov 25", "Dec 18", "Jan 10"]],
])("labels %s", (_name, durationMs, expectedLabels) => {
  const { ticks } = fitTimeAxis({ from: NOW - durationMs, to: NOW }, 4);

  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});
