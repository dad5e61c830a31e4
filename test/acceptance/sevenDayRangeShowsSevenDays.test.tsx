import range from "lodash/range";
import { createHistoryScenario, getRankChart, listLinePoints } from "../support/HistoryScenario";
import { press } from "../support/renderApp";

test("picking 7D with 30 days of snapshots shows 7 days of points", async () => {
  const { openHistory } = await createHistoryScenario(range(40, 10));
  await openHistory();
  expect(listLinePoints().flat()).toHaveLength(30);

  await press("7D", "radio");

  expect(listLinePoints().flat()).toHaveLength(7);
  expect(getRankChart()).toHaveAccessibleName(/#17 on Jan 4, #11 on Jan 10/);
});
