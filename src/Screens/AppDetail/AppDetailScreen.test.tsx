import { act, screen } from "@testing-library/react-native";
import { listRankLabels, openAppDetail, runScan } from "../../../test/support/AppDetailScenario";
import { advanceTime, press, renderApp, selectPickerOption } from "../../../test/support/renderApp";
import { createTestContext } from "../../../test/support/TestContext";
import { selectTrackedApp } from "../../Database/TrackedApps";

test("opened from a country search, shows that country's rank", async () => {
  await openAppDetail();

  expect(listRankLabels()).toEqual(["#8 in Weather, United States"]);
});

test("opened from a global search, scans 40 countries at once", async () => {
  await openAppDetail({ mode: "Global" });

  await advanceTime(10_000);

  expect(screen.getByText("Checked 40 countries · just now")).toBeVisible();
});

test("a scan lists the ranked countries and folds the others into one line", async () => {
  await openAppDetail();

  await runScan();

  expect(listRankLabels()).toEqual([
    "#3 in Weather, United Kingdom",
    "#11 in Overall, United Kingdom",
    "#8 in Weather, United States",
  ]);
  expect(screen.getByText("Not ranked in 38 countries")).toBeVisible();
});

test("pressing a column heading again reverses the order", async () => {
  await openAppDetail();
  await runScan();

  await press("Sort by Weather");

  expect(listRankLabels()[0]).toBe("#8 in Weather, United States");
});

test("Check all 26 categories states its time and size first", async () => {
  await openAppDetail();
  await runScan();

  await press("Check all 26 categories");

  expect(screen.getByText(/1,040 charts for 40 countries: about 4 min and up to 125 MB/)).toBeVisible();
});

test("Check all 26 categories adds a column for a rank outside the app's category", async () => {
  const { catalog, app } = await openAppDetail();
  catalog.setRank(app, 14, { categoryId: 6002 });
  await press("Check all 26 categories");

  await runScan("Check all");

  expect(screen.getByRole("button", { name: "#14 in Utilities, United States" })).toBeVisible();
});

test("reopening from a global search keeps a fresh check of every category", async () => {
  await openAppDetail({ mode: "Global" });
  await advanceTime(10_000);
  await press("Check all 26 categories");
  await runScan("Check all");
  await advanceTime(120_000);
  await press("Close");

  await press(/^Nimbus Weather/);

  expect(screen.getByText(/^Checked 40 countries · every category/)).toBeVisible();
});

test("choosing Grossing shows the grossing rank", async () => {
  const { catalog, app } = await openAppDetail();
  catalog.setRank(app, 12, { list: "grossing" });

  await selectPickerOption("List", "Grossing");
  await advanceTime(1000);

  expect(listRankLabels()).toEqual(["#12 in Weather, United States"]);
});

describe("a paid app with Mac selected", () => {
  const openOnMac = async () => {
    const fixture = await openAppDetail({ price: 9.99, platforms: ["iphone", "mac"] });
    await press("Mac", "radio");
    return fixture;
  };

  test("explains that Apple has no such chart", async () => {
    await openOnMac();

    expect(screen.getByText("Apple publishes no paid or grossing charts for Mac.")).toBeVisible();
  });

  test("offers the ranks of a platform that has a chart", async () => {
    await openOnMac();

    await press("Show iPhone ranks");

    expect(screen.getByRole("radio", { name: "iPhone" })).toBeChecked();
  });

  test("is tracked on a platform that has a chart", async () => {
    const { context, app } = await openOnMac();

    await press("Track");

    expect(selectTrackedApp(context.database, app.id).trackedPlatforms).toEqual(["iphone"]);
  });

  test("names the platform that it is tracked on", async () => {
    await openOnMac();

    await press("Track");

    expect(
      screen.getByText("Tracking on iPhone. Apple publishes no paid or grossing charts for Mac."),
    ).toBeOnTheScreen();
  });
});

test("offline, keeps the results and disables Scan", async () => {
  const { fakes } = await openAppDetail();

  await act(async () => fakes.networkMonitor.setOnline(false));

  expect(screen.getByText("Offline — last updated 12:00")).toBeVisible();
  expect(screen.getByRole("button", { name: "Scan" })).toBeDisabled();
});

test("after a scan, tracks the countries with the best ranks", async () => {
  const { context, app } = await openAppDetail();
  await runScan();

  await press("Track best 2");

  expect(selectTrackedApp(context.database, app.id).countries).toEqual(["GB", "US"]);
});

describe("an app without a stored listing", () => {
  const openLink = async (fakes) => {
    act(() => fakes.links.receiveUrl("chartcrest://app/281940292"));
    await advanceTime(2000);
  };

  test("is looked up again on the next visit after it was not found", async () => {
    const { fakes, catalog } = await createTestContext();
    await renderApp(fakes);
    await openLink(fakes);
    await press("Go to Search");
    catalog.addApp({ id: "281940292", name: "Darkframe" });

    await openLink(fakes);

    expect(screen.getByText("Darkframe")).toBeVisible();
  });

  test("says when its lookup continues during a back-off pause", async () => {
    const { fakes } = await createTestContext();
    fakes.fakeAppStore.getFault = () => "rateLimited";
    await renderApp(fakes);
    await openLink(fakes);

    await press("Retry");

    expect(screen.getByText(/^The App Store is limiting requests. Continuing in/)).toBeVisible();
  });
});
