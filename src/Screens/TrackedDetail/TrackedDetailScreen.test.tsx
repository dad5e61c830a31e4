import { act, fireEvent, screen } from "@testing-library/react-native";
import { CHART_EDGES, createHistoryScenario, getRankChart, tapChart } from "../../../test/support/HistoryScenario";
import { advanceTime, press, selectPickerOption } from "../../../test/support/renderApp";
import { trackCatalogApp } from "../../../test/support/TrackingScenario";
import { PullToRefresh } from "../../Components/PullToRefresh";
import { countUnreadAlerts } from "../../Database/AlertEvents";
import { selectTrackedApp } from "../../Database/TrackedApps";
import { DAY_MS, MINUTE_MS } from "../../Model/Time";
import { untrackApp } from "../../Services/Tracking/TrackedApps";

const renderHistory = async (...parameters: Parameters<typeof createHistoryScenario>) => {
  const scenario = await createHistoryScenario(...parameters);
  await scenario.openHistory();
  return { ...scenario, getStoredApp: () => selectTrackedApp(scenario.context.database, scenario.app.id) };
};

describe("choosing a chart", () => {
  /** #14 in the US and #3 in Japan. */
  const createTwoCountryScenario = async () => {
    const scenario = await createHistoryScenario([14], { countries: ["US", "JP"] });
    scenario.catalog.setRank(scenario.app, 3, { country: "JP" });
    await scenario.refreshAfter();
    return scenario;
  };

  test("opens on the country with the best rank", async () => {
    await (await createTwoCountryScenario()).openHistory();

    expect(screen.getByRole("radio", { name: "Japan, #3" })).toBeChecked();
  });

  test("opens on the chart of the link", async () => {
    await (await createTwoCountryScenario()).openHistory({ country: "US" });

    expect(screen.getByRole("radio", { name: "United States, #14" })).toBeChecked();
  });

  test("removing the selected country shows the best remaining chart", async () => {
    await (await createTwoCountryScenario()).openHistory({ country: "US" });

    await press("Edit countries");
    await press(/United States/, "checkbox");
    await press("Save (1 of 10 countries)");

    expect(screen.getByRole("radio", { name: "Japan, #3" })).toBeChecked();
  });

  test("a country chip shows that country's history", async () => {
    await (await createTwoCountryScenario()).openHistory();

    await press("United States, #14", "radio");

    expect(getRankChart()).toHaveAccessibleName(/#14 on Jan 10/);
  });

  test("switching on grossing offers its chart with a first rank", async () => {
    const { catalog, app } = await renderHistory([14]);
    catalog.setRank(app, 61, { list: "grossing" });

    await press("Top Grossing", "switch");
    await advanceTime(1000);
    await selectPickerOption("Chart", "Weather · iPhone · Grossing");

    expect(getRankChart()).toHaveAccessibleName(/#61 on Jan 10/);
  });

  test("the free chart's history stays available after the app becomes paid", async () => {
    const { app, refreshAfter, openHistory } = await createHistoryScenario([20, 14]);
    app.price = 2.99;
    await refreshAfter(DAY_MS + MINUTE_MS);
    await openHistory({ list: "paid" });

    await selectPickerOption("Chart", "Weather · iPhone");

    expect(getRankChart()).toHaveAccessibleName(/#20 on Jan 9/);
  });

  describe("after the app becomes paid", () => {
    const renderPriceChange = async (list: "free" | "paid") => {
      const { app, moveTo, openHistory } = await createHistoryScenario([20, 14]);
      app.price = 2.99;
      await moveTo(null);
      await openHistory({ list });
    };

    test("the paid chart links to the earlier ranks", async () => {
      await renderPriceChange("paid");
      expect(screen.getByText("Ranks until Jan 10 are in the free Weather chart.")).toBeVisible();

      await press("Show");

      expect(getRankChart()).toHaveAccessibleName(/#20 on Jan 9/);
    });

    test("the free chart names the chart that replaced it", async () => {
      await renderPriceChange("free");

      expect(screen.getByText("The app moved to the paid Weather chart.")).toBeVisible();
    });
  });

  test("a paid app tracked on Mac alone explains why it has no chart", async () => {
    const scenario = await createHistoryScenario([null]);
    const macApp = scenario.catalog.addApp({ name: "Darkframe", platforms: ["mac"], price: 9.99 });
    await trackCatalogApp(scenario.context, macApp, { platform: "mac" });
    await scenario.openHistory();

    act(() => scenario.fakes.links.receiveUrl(`chartcrest://tracked/${macApp.id}`));

    expect(await screen.findByText("No chart to follow")).toBeVisible();
  });
});

describe("settings", () => {
  const addJapan = async () => {
    await press("Edit countries");
    await press(/Japan/, "checkbox");
    await press("Save (2 of 10 countries)");
    await advanceTime(1000);
  };

  test("an added country gets a chip with its rank", async () => {
    const { catalog, app } = await renderHistory([14]);
    catalog.setRank(app, 40, { country: "JP" });

    await addJapan();

    expect(screen.getByRole("radio", { name: "Japan, #40" })).toBeVisible();
  });

  test("a country whose chart failed shows no rank", async () => {
    const { fakes } = await renderHistory([14]);
    fakes.fakeAppStore.getFault = () => "serverError";
    await addJapan();

    await press("Japan, no rank yet", "radio");

    expect(screen.getByText("No rank yet")).toBeVisible();
  });

  test("the last platform cannot be switched off", async () => {
    await renderHistory([14]);

    await press("iPhone", "switch");

    expect(screen.getByText("Keep at least one platform.")).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "iPhone" })).toBeChecked();
  });

  test("an alert switch is stored", async () => {
    const { getStoredApp } = await renderHistory([14]);

    await press("Enters Top 10", "switch");

    expect(getStoredApp()).toMatchObject({ alertsTop10: false, alertsTop50: true, alertsJump: true });
  });

  const saveThreshold = async (text: string) => {
    await press("Edit jump size");
    fireEvent.changeText(screen.getByLabelText("Places"), text);
    await press("Save");
  };

  test("a jump threshold typed with full-width digits and spaces is stored", async () => {
    await renderHistory([14]);

    await saveThreshold(" ３５ ");

    expect(screen.getByRole("switch", { name: "Jumps 35 or more" })).toBeVisible();
  });

  test.each(["", "201", "2.5"])("the jump threshold %j is refused beside its field", async (text) => {
    const { getStoredApp } = await renderHistory([14]);

    await saveThreshold(text);

    expect(screen.getByText("Enter a whole number from 1 to 200.")).toBeVisible();
    expect(getStoredApp()?.jumpThreshold).toBe(20);
  });
});

describe("alerts", () => {
  const renderTop10Alert = async (permission: "granted" | "denied") => {
    const scenario = await createHistoryScenario([14]);
    scenario.fakes.notifier.permission = permission;
    await scenario.moveTo(8);
    await scenario.openHistory();
    return scenario;
  };

  test("an alert that could not be posted is a banner", async () => {
    await renderTop10Alert("denied");

    expect(
      screen.getByText("Nimbus Weather entered the Top 10 (United States, #14 → #8). Notifications are off."),
    ).toBeVisible();
  });

  test("a posted alert is listed without a banner", async () => {
    await renderTop10Alert("granted");

    expect(screen.getByText("Entered the Top 10")).toBeVisible();
    expect(screen.queryByText(/\(United States, #14 → #8\)/)).toBeNull();
  });

  test("closing the screen marks its alerts read", async () => {
    const { context } = await renderTop10Alert("denied");
    expect(countUnreadAlerts(context.database)).toBe(1);

    await press("Close");

    expect(countUnreadAlerts(context.database)).toBe(0);
  });
});

describe("actions", () => {
  test("pulling down adds the new rank to the chart", async () => {
    const { fakes, catalog, app } = await renderHistory([20, 14]);
    catalog.setRank(app, 12);
    fakes.clock.advance(6 * MINUTE_MS);

    fireEvent(screen.UNSAFE_getAllByType(PullToRefresh).at(-1), "refresh");
    await advanceTime(1000);

    expect(getRankChart()).toHaveAccessibleName(/#12 on Jan 10/);
  });

  test("offline, the history stays under the banner", async () => {
    const { fakes } = await renderHistory([20, 14]);

    act(() => fakes.networkMonitor.setOnline(false));

    expect(screen.getByText("Offline — last updated 12:00")).toBeVisible();
    expect(getRankChart()).toBeVisible();
  });

  test("the share card has the selected rank and its date", async () => {
    await renderHistory([5, 20, 14]);
    await tapChart(CHART_EDGES.left);

    await press("Share rank");

    expect(screen.getByText("#5")).toBeVisible();
    expect(screen.getByText("January 8, 2027")).toBeVisible();
  });

  test("an unranked app has no rank to share", async () => {
    await renderHistory([null]);

    await press("Share rank");

    expect(screen.getByText(/^There is no rank to share/)).toBeOnTheScreen();
  });

  test("the menu exports the history as CSV", async () => {
    const { fakes } = await renderHistory([20, 14]);

    await press("More actions");
    await press(/Export history as CSV/);

    expect(fakes.files.sharedFiles.map(({ mimeType }) => mimeType)).toEqual(["text/csv"]);
  });

  test("confirming Delete removes the app and returns to Tracking", async () => {
    await renderHistory([20, 14]);

    await press("More actions");
    await press(/Delete from tracking/);
    await press("Delete");

    expect(screen.getByText("Track an app from Search.")).toBeVisible();
  });

  test("an app deleted elsewhere is reported as no longer tracked", async () => {
    const { context, app } = await renderHistory([20, 14]);

    untrackApp(context, app.id);

    expect(await screen.findByText("This app is no longer tracked.")).toBeVisible();
  });
});
