import { createDailySnapshots, TEST_START_TIME } from "../../../test/support/createDailySnapshots";
import { describeHistory, getRangeStart } from "./HistoryRange";

test("seven days are today and the six days before it", () => {
  expect(getRangeStart(7, TEST_START_TIME)).toBe(Date.parse("2027-01-04T00:00:00Z"));
});

test.each([
  [[], "Nimbus: no data."],
  [[8], "Nimbus: #8 on Jan 10."],
  [[46, 2, 3], "Nimbus: #46 on Jan 8, #3 on Jan 10, up 43, best #2."],
  [[null, 90], "Nimbus: 100+ on Jan 9, #90 on Jan 10, new in the chart, best #90."],
  [[90, null], "Nimbus: #90 on Jan 9, 100+ on Jan 10, out of the chart, best #90."],
  [[null, null], "Nimbus: 100+ on Jan 9, 100+ on Jan 10, not in the chart."],
])("summarizes the daily ranks %j", (ranks, expectedSummary) => {
  expect(describeHistory("Nimbus", createDailySnapshots(ranks))).toBe(expectedSummary);
});
