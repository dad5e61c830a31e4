import { act, screen } from "@testing-library/react-native";
import { advanceTime, press, renderApp, searchFor, selectPickerOption } from "../../../test/support/renderApp";
import { sortByListPosition } from "../../../test/support/sortByListPosition";
import { createTestContext } from "../../../test/support/TestContext";
import { selectTrackedApp } from "../../Database/TrackedApps";

/** Opens an app that is #8 in the US and #3 in the UK, where it is also #41 in Overall. */
const openAppDetail = async ({ mode = "Country", ...appOverrides } = {}) => {
  const { fakes, catalog, context } = await createTestContext();
  const app = catalog.addApp({ name: "Nimbus Weather", ...appOverrides });
  catalog.setRank(app, 8);
  catalog.setRank(app, 3, { country: "GB" });
  catalog.setRank(app, 41, { country: "GB", categoryId: 36 });
  await renderApp(fakes);
  await press(mode, "radio");
  await searchFor("nimbus");
  await press(/^Nimbus Weather/);
  await advanceTime(1000);
  return { fakes, catalog, context, app, store: fakes.fakeAppStore };
};

const runScan = async (buttonName = "Scan") => {
  await press(buttonName);
  await advanceTime(120_000);
};

const listRankLabels = () =>
  sortByListPosition(screen.getAllByRole("button", { name: /^#\d+ in (Weather|Overall), / })).map(
    (cell) => cell.props.accessibilityLabel,
  );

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
    "#41 in Overall, United Kingdom",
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

test("a running scan shows its counts and the time left", async () => {
  await openAppDetail();

  await press("Extended scan");
  await advanceTime(5000);

  expect(screen.getByText(/^Scanned 2\d of 175 countries$/)).toBeVisible();
  expect(screen.getByText(/^About 3\d s left$/)).toBeVisible();
});

test("Stop scan ends the requests", async () => {
  const { store } = await openAppDetail({ mode: "Global" });

  await press("Stop scan");
  store.requests = [];
  await advanceTime(10_000);

  expect(store.requests).toEqual([]);
});

test("a scan continues after its screen is closed", async () => {
  await openAppDetail({ mode: "Global" });

  await press("Close");
  await advanceTime(15_000);
  await press(/^Nimbus Weather/);

  expect(screen.getByText("Not ranked in 38 countries")).toBeVisible();
});

test("a refused scan says why it stopped and how many countries were skipped", async () => {
  const { store } = await openAppDetail();
  store.requests = [];
  store.getFault = () => (store.requests.length > 100 ? "forbidden" : null);

  await runScan("Extended scan");

  expect(
    screen.getByText(
      "The scan stopped. The App Store is limiting requests. Try again in a minute. 75 countries skipped.",
    ),
  ).toBeVisible();
  expect(screen.getByText("Not ranked in 98 countries")).toBeVisible();
});

test("Retry skipped fills the gaps", async () => {
  const { store } = await openAppDetail();
  store.getFault = ({ chartId }) => (chartId?.country === "GB" ? "timeout" : null);
  await runScan();
  store.getFault = () => null;

  await runScan("Retry skipped");

  expect(listRankLabels()[0]).toBe("#3 in Weather, United Kingdom");
  expect(screen.queryByText(/skipped/)).toBeNull();
});

test("Check all 26 categories states its time and size first", async () => {
  await openAppDetail();
  await runScan();

  await press("Check all 26 categories");

  expect(screen.getByText(/1,040 charts for 40 countries: about 4 min and up to 125 MB/)).toBeVisible();
});

test("Check all 26 categories adds a column for a rank outside the app's category", async () => {
  const { catalog, app } = await openAppDetail();
  catalog.setRank(app, 77, { categoryId: 6002 });
  await press("Check all 26 categories");

  await runScan("Check all");

  expect(screen.getByRole("button", { name: "#77 in Utilities, United States" })).toBeVisible();
});

test("choosing Grossing shows the grossing rank", async () => {
  const { catalog, app } = await openAppDetail();
  catalog.setRank(app, 55, { list: "grossing" });

  await selectPickerOption("List", "Grossing");
  await advanceTime(1000);

  expect(listRankLabels()).toEqual(["#55 in Weather, United States"]);
});

test("a paid app on Mac explains that Apple has no such chart", async () => {
  await openAppDetail({ price: 9.99, platforms: ["iphone", "mac"] });

  await press("Mac", "radio");

  expect(screen.getByText("Apple publishes no paid or grossing charts for Mac.")).toBeVisible();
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
