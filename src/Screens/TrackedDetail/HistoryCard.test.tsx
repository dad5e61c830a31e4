import { fireEvent, screen, within } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { StyleSheet } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { TEST_START_TIME } from "../../../test/support/createDailySnapshots";
import {
  CHART_EDGES,
  createHistoryScenario,
  dragAcrossChart,
  getRankChart,
  listLinePoints,
  tapChart,
} from "../../../test/support/HistoryScenario";
import { advanceTime, press } from "../../../test/support/renderApp";
import { LINE_CHART_INSETS } from "../../Components/Chart/RankLines";
import { SelectionBox } from "../../Components/Chart/SelectionBox";
import { StatRow } from "../../Components/StatRow";
import { insertAppChange } from "../../Database/AppChanges";
import { DAY_MS } from "../../Model/Time";

const HINT = "Drag across the chart to read a rank";

const renderHistory = async (ranks: (number | null | undefined)[]) => {
  const scenario = await createHistoryScenario(ranks);
  await scenario.openHistory();
  return scenario;
};

const listTexts = <Props,>(component: ComponentType<Props>): string[] =>
  within(screen.UNSAFE_getByType(component))
    .getAllByText(/./)
    .map(({ children }) => children.join(""));

const getLabelCenterY = (label: string): number =>
  StyleSheet.flatten(screen.getAllByText(label).at(-1)?.props.style).top + 8;

describe("drawing", () => {
  test("now, best and change cover the range", async () => {
    await renderHistory([46, 2, 3]);

    expect(listTexts(StatRow)).toEqual(["#3", "Now", "#2", "Best", "43", "Since Jan 8"]);
  });

  test("a day is the same distance wherever it is on the time axis", async () => {
    await renderHistory([20, 21, undefined, 22]);

    const [first = NaN, second = NaN, third = NaN] = listLinePoints()
      .flat()
      .map(({ x }) => x);
    expect((third - second) / (second - first)).toBeCloseTo(2);
  });

  test("the line passes #1 and unranked at the height of their labels", async () => {
    await renderHistory([1, null]);

    const heights = listLinePoints()
      .flat()
      .map(({ y }) => y - LINE_CHART_INSETS.top);
    expect(heights).toEqual([getLabelCenterY("#1"), getLabelCenterY("100+")]);
  });

  test("the end dot is centred on the end of the line", async () => {
    await renderHistory([46, 23]);

    const { left, width } = StyleSheet.flatten(screen.getByTestId("rank-dot").props.style);
    expect(left + width / 2 + LINE_CHART_INSETS.left).toBeCloseTo(listLinePoints().flat().at(-1)?.x ?? NaN, 1);
  });

  test("two weeks without data break the line and are labelled", async () => {
    await renderHistory([20, 21, ...Array<undefined>(14), 9, 8, 7]);

    expect(listLinePoints().map((run) => run.length)).toEqual([2, 3]);
    expect(screen.getByText("No data")).toBeVisible();
  });

  test("one snapshot is a dot with an explanation", async () => {
    await renderHistory([8]);

    expect(screen.getByTestId("rank-dot")).toBeVisible();
    expect(screen.getByText("One rank in this range")).toBeVisible();
  });

  test("an app that never ranked says so", async () => {
    await renderHistory([null, null]);

    expect(screen.getByText("Not in the top 100")).toBeVisible();
  });

  test("a version change is marked", async () => {
    const { context, app, openHistory } = await createHistoryScenario([20, 15, 9]);
    insertAppChange(context.database, app.id, { kind: "version", value: "3.2", changedAt: TEST_START_TIME - DAY_MS });

    await openHistory();

    expect(screen.getByText("v3.2")).toBeVisible();
  });

  test("a rank older than two days is dated and not called current", async () => {
    const { fakes, openHistory } = await createHistoryScenario([20, 15]);
    fakes.networkMonitor.setOnline(false);
    fakes.clock.advance(3 * DAY_MS);

    await openHistory();

    expect(listTexts(StatRow).slice(0, 2)).toEqual(["#15", "On Jan 10"]);
  });

  test("a range without snapshots says so", async () => {
    const { fakes, openHistory } = await createHistoryScenario([20, 15]);
    fakes.networkMonitor.setOnline(false);
    fakes.clock.advance(9 * DAY_MS);
    await openHistory();

    await press("7D", "radio");

    expect(screen.getByText("No ranks in the last 7 days")).toBeVisible();
  });
});

describe("scrubbing", () => {
  test("a drag fills the selection box with the time, the rank and its change", async () => {
    await renderHistory([30, 20, 14]);

    await dragAcrossChart(CHART_EDGES.left, CHART_EDGES.right);

    expect(listTexts(SelectionBox)).toEqual(["Sun, Jan 10 · 12:00", "#14", "6"]);
  });

  test("a drag does not redraw the lines", async () => {
    await renderHistory([30, 20, 14]);
    const rows = screen.UNSAFE_getByType(LineChart).props.data;

    await dragAcrossChart(CHART_EDGES.right, CHART_EDGES.left);

    expect(screen.UNSAFE_getByType(LineChart).props.data).toBe(rows);
  });

  test("a second tap on the selected point clears the selection", async () => {
    await renderHistory([30, 20, 14]);
    await tapChart(CHART_EDGES.left);
    await advanceTime(0);
    expect(screen.queryByText(HINT)).toBeNull();

    await tapChart(CHART_EDGES.left);

    expect(screen.getByText(HINT)).toBeVisible();
  });

  test("changing the range clears the selection", async () => {
    await renderHistory([30, 20, 14]);
    await tapChart(CHART_EDGES.left);

    await press("90D", "radio");

    expect(screen.getByText(HINT)).toBeVisible();
  });

  test("a screen reader steps back from the latest snapshot", async () => {
    await renderHistory([30, 20, 14]);
    const stepBack = () =>
      fireEvent(getRankChart(), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

    stepBack();
    stepBack();

    expect(getRankChart()).toHaveAccessibilityValue({ text: "Sat, Jan 9 · 12:00: Nimbus Weather #20" });
  });
});
