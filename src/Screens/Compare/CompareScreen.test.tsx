import { screen } from "@testing-library/react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { CHART_EDGES, createHistoryScenario, tapChart } from "../../../test/support/HistoryScenario";
import { press, selectPickerOption } from "../../../test/support/renderApp";
import { runUntilSettled } from "../../../test/support/TestContext";
import { toStoreApp } from "../../../test/support/TrackingScenario";
import { addCompetitor } from "../../Services/Tracking/Competitors";

const renderComparison = async () => {
  const { addRankedCompetitor, refreshAfter, openHistory } = await createHistoryScenario([46, 20, 3]);
  await addRankedCompetitor("RadarLoop", [7, 9, 14]);
  await addRankedCompetitor("Sundial", [null, 90, 80]);
  await addRankedCompetitor("Gust", [50, 99, null]);
  await addRankedCompetitor("Drizzle", [undefined, 30, 30]);
  await refreshAfter();
  await openHistory();
  await press("Compare");
};

const listLegendLabels = () =>
  screen.getAllByRole("button", { name: / · (#|100\+|No data)/ }).map(({ props }) => props.accessibilityLabel);

const listSeries = (): { color: string; strokeOpacity: number }[] =>
  screen.UNSAFE_getAllByType(LineChart).at(-1)?.props.series;

test("the legend says who is rising and who is falling", async () => {
  await renderComparison();

  expect(listLegendLabels()).toEqual([
    "Nimbus Weather · #3 · up 43",
    "RadarLoop · #14 · down 7",
    "Sundial · #80 · new in the chart",
    "Gust · 100+ · out of the chart",
    "Drizzle · #30 · unchanged",
  ]);
});

test("five apps have five colours", async () => {
  await renderComparison();

  expect(new Set(listSeries().map(({ color }) => color)).size).toBe(5);
});

test("scrubbing shows each app's rank at that time", async () => {
  await renderComparison();

  await tapChart(CHART_EDGES.left);

  expect(listLegendLabels()).toEqual([
    "Nimbus Weather · #46",
    "RadarLoop · #7",
    "Sundial · 100+",
    "Gust · #50",
    "Drizzle · No data",
  ]);
});

test("pressing a legend row dims the other lines", async () => {
  await renderComparison();

  await press(/^Gust/);

  expect(listSeries().filter(({ strokeOpacity }) => strokeOpacity === 1)).toMatchObject([{ color: "#B82A7A" }]);
});

test("a competitor's own category is offered, without a rank for the tracked app", async () => {
  const { context, catalog, app, openHistory } = await createHistoryScenario([3]);
  const competitor = catalog.addApp({ name: "Inkwell", categoryId: 6007 });
  catalog.setRank(competitor, 19, { categoryId: 6007 });
  await runUntilSettled(addCompetitor(context, app.id, toStoreApp(competitor)));
  await openHistory();
  await press("Compare");

  await selectPickerOption("Chart", "Productivity · iPhone");

  expect(listLegendLabels()).toEqual(["Nimbus Weather · No data · In Weather", "Inkwell · #19"]);
});

test.each([
  [{ price: 2.99 }, "Paid app"],
  [{ categoryId: 6007 }, "In Productivity"],
  [{ platforms: ["mac" as const] }, "Not on iPhone"],
])("a competitor with %j, which cannot rank in the chart, is captioned %j", async (listing, expectedCaption) => {
  const { context, catalog, app, openHistory } = await createHistoryScenario([3]);
  await runUntilSettled(addCompetitor(context, app.id, toStoreApp(catalog.addApp(listing))));
  await openHistory();

  await press("Compare");

  expect(screen.getByText(expectedCaption)).toBeVisible();
});
