import { screen } from "@testing-library/react-native";
import { createChartsScenario } from "../../../test/support/ChartsScenario";
import { advanceTime, openTab, press, renderApp, selectPickerOption } from "../../../test/support/renderApp";
import { trackCatalogApp } from "../../../test/support/TrackingScenario";
import { DAY_MS } from "../../Model/Time";

describe("rows", () => {
  test("show no change on the first day", async () => {
    const { openCharts } = await createChartsScenario();

    await openCharts();

    expect(screen.getByLabelText("Number 3, Nimbus Weather, Fieldnote Labs")).toBeVisible();
    expect(screen.getByText("No earlier day to compare")).toBeVisible();
    expect(screen.queryByText("NEW")).toBeNull();
  });

  test.each([
    [1, "Change since yesterday"],
    [3, "Change since Jan 10"],
  ])("show the change from a list that is %i days old, and name its day", async (dayCount, expectedText) => {
    const { catalog, app, storeChart, openCharts } = await createChartsScenario();
    await storeChart(dayCount * DAY_MS);
    catalog.setRank(app, 1);

    await openCharts();

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByLabelText("Number 1, Nimbus Weather, Fieldnote Labs, up 2")).toBeVisible();
    expect(screen.getByLabelText("Number 3, Filler 3, Filler Inc., new in the chart")).toBeVisible();
  });

  test("mark a tracked app", async () => {
    const { context, app, openCharts } = await createChartsScenario();
    await trackCatalogApp(context, app);

    await openCharts();

    expect(screen.getByText("Tracking · Fieldnote Labs")).toBeVisible();
  });

  test("open App Detail for the chart's country and platform", async () => {
    const { context, catalog, openCharts } = await createChartsScenario();
    const app = catalog.addApp({ name: "Tidewise", platforms: ["iphone", "ipad"] }, ["NZ"]);
    catalog.setRank(app, 2, { platform: "ipad", country: "NZ" });
    await context.deviceState.update({ lastBrowsedChartKey: "ipad|NZ|6001|free" });
    await openCharts();

    await press(/^Number 2, Tidewise/);
    await advanceTime(1000);

    expect(screen.getByRole("button", { name: "#2 in Weather, New Zealand" })).toBeVisible();
  });

  test("are counted when the chart is short", async () => {
    const { openCharts } = await createChartsScenario();

    await openCharts();

    expect(screen.getByText("Apple lists only 5 apps in this chart.")).toBeVisible();
  });

  test("are replaced by an explanation when the chart is empty", async () => {
    const { catalog, app, openCharts } = await createChartsScenario();
    catalog.setRank(app, null);
    catalog.setChart([]);

    await openCharts();

    expect(screen.getByText("Apple lists no apps in this chart.")).toBeVisible();
  });
});

describe("pickers", () => {
  test("request the chosen platform, country, category and list", async () => {
    const { fakes, openCharts } = await createChartsScenario();
    await openCharts();

    await selectPickerOption("Platform", "iPad");
    await selectPickerOption("Category", "Puzzle Games");
    await press("Grossing", "radio");
    await press("Country: United States");
    await press(/United Kingdom/, "radio");
    await advanceTime(1000);

    expect(fakes.fakeAppStore.requests.at(-1)?.url.pathname).toBe(
      "/gb/rss/topgrossingipadapplications/limit=200/genre=7012/json",
    );
  });

  test("keep their choice after a restart", async () => {
    const { fakes, openCharts } = await createChartsScenario();
    await openCharts();
    await selectPickerOption("Category", "Finance");
    screen.unmount();

    await renderApp({ ...fakes });
    await openTab("Charts");

    expect(screen.getByLabelText("Category: Finance")).toBeVisible();
  });

  test("fall back to Overall, and say so, when the platform lacks the category", async () => {
    const { openCharts } = await createChartsScenario();
    await openCharts();
    await selectPickerOption("Category", "Books");

    await selectPickerOption("Platform", "Mac");

    expect(screen.getByLabelText("Category: Overall")).toBeVisible();
    expect(screen.getByText("Mac has no Books chart. Showing Overall.")).toBeOnTheScreen();
  });

  test.each(["Paid", "Grossing"])("explain that Mac has no %s feed, and request none", async (listName) => {
    const { fakes, openCharts } = await createChartsScenario();
    await openCharts();
    await press(listName, "radio");

    await selectPickerOption("Platform", "Mac");
    await advanceTime(1000);

    expect(screen.getByText("Apple publishes no paid or grossing charts for Mac.")).toBeVisible();
    expect(fakes.fakeAppStore.requests.map((request) => request.chartId?.platform)).toEqual(["iphone", "iphone"]);
  });
});
