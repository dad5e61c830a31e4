import { act, screen } from "@testing-library/react-native";
import { createChartId } from "../../../test/fakes/ScriptedCatalog";
import { createChartsScenario } from "../../../test/support/ChartsScenario";
import { pullToRefresh } from "../../../test/support/pullToRefresh";
import { advanceTime, openTab, press } from "../../../test/support/renderApp";
import { HOUR_MS, MINUTE_MS } from "../../Model/Time";
import { getChart } from "../../Services/Charts/getChart";

const findNimbusRow = (rank: number) => screen.findByLabelText(new RegExp(`^Number ${rank}, Nimbus Weather`));

describe("a stored chart", () => {
  test("opens with no request while it is fresh", async () => {
    const { fakes, storeChart, openCharts } = await createChartsScenario();
    await storeChart(29 * MINUTE_MS);

    await openCharts();

    expect(await findNimbusRow(3)).toBeVisible();
    expect(fakes.fakeAppStore.requests).toHaveLength(1);
  });

  test("shows at once while a newer one loads", async () => {
    const { fakes, storeChart, openCharts } = await createChartsScenario();
    await storeChart(HOUR_MS);
    fakes.fakeAppStore.latencyMs = 10_000;

    await openCharts();

    expect(await findNimbusRow(3)).toBeVisible();
    expect(screen.getByText("Updating…")).toBeVisible();
  });

  test("is replaced on returning to the tab after it went stale", async () => {
    const { fakes, catalog, app, openCharts } = await createChartsScenario();
    await openCharts();
    await openTab("Sales");
    catalog.setRank(app, 1);
    fakes.clock.advance(HOUR_MS);

    await openTab("Charts");

    expect(await findNimbusRow(1)).toBeVisible();
  });
});

describe("pull to refresh", () => {
  test("fetches a chart that is older than five minutes", async () => {
    const { catalog, app, storeChart, openCharts } = await createChartsScenario();
    await storeChart(6 * MINUTE_MS);
    catalog.setRank(app, 1);
    await openCharts();

    await pullToRefresh("daily-chart");

    expect(await findNimbusRow(1)).toBeVisible();
  });

  test("says when the next refresh is possible inside five minutes", async () => {
    const { storeChart, openCharts } = await createChartsScenario();
    await storeChart(2 * MINUTE_MS);
    await openCharts();

    await pullToRefresh("daily-chart");

    expect(screen.getByText("Up to date. You can refresh again in 3 min.")).toBeOnTheScreen();
  });

  test("shows a failure above the last good list", async () => {
    const { fakes, storeChart, openCharts } = await createChartsScenario();
    await storeChart(6 * MINUTE_MS);
    fakes.fakeAppStore.getFault = () => "serverError";
    await openCharts();

    await pullToRefresh("daily-chart");

    expect(await screen.findByText("The App Store is having trouble right now.")).toBeVisible();
    expect(await findNimbusRow(3)).toBeVisible();
  });
});

describe("a failed request", () => {
  test("is retried from the error state", async () => {
    const { fakes, openCharts } = await createChartsScenario();
    fakes.fakeAppStore.getFault = () => "truncatedBody";
    await openCharts();
    fakes.fakeAppStore.getFault = () => null;

    await press("Retry");

    expect(await findNimbusRow(3)).toBeVisible();
  });

  test("that looked like an empty chart can be retried at once", async () => {
    const { fakes, openCharts } = await createChartsScenario();
    fakes.fakeAppStore.getFault = () => "emptyChart";
    await openCharts();
    fakes.fakeAppStore.getFault = () => null;

    await press("Check again");

    expect(await findNimbusRow(3)).toBeVisible();
  });

  test("is no longer reported once another feature stores the chart", async () => {
    const { context, fakes, storeChart, openCharts } = await createChartsScenario();
    await storeChart(HOUR_MS);
    fakes.fakeAppStore.getFault = () => "serverError";
    await openCharts();
    await screen.findByRole("button", { name: "Retry" });
    fakes.fakeAppStore.getFault = () => null;

    void getChart(context, createChartId(), { priority: "refresh" });
    await advanceTime(1000);

    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });

  test("explains the wait when it is retried during a back-off pause", async () => {
    const { fakes, openCharts } = await createChartsScenario();
    fakes.fakeAppStore.getFault = () => "rateLimited";
    await openCharts();

    await press("Retry");

    expect(screen.getByText("The App Store is limiting requests. Continuing in 30 s.")).toBeVisible();
  });
});

describe("offline", () => {
  test("says that a chart without a stored copy was never loaded", async () => {
    const { fakes, openCharts } = await createChartsScenario();
    fakes.networkMonitor.setOnline(false);

    await openCharts();

    expect(screen.getByText("This chart was never loaded.")).toBeVisible();
  });

  test("loads the chart when the connection returns", async () => {
    const { fakes, openCharts } = await createChartsScenario();
    fakes.networkMonitor.setOnline(false);
    await openCharts();

    act(() => fakes.networkMonitor.setOnline(true));

    expect(await findNimbusRow(3)).toBeVisible();
  });
});
