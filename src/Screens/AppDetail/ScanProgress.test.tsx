import { screen } from "@testing-library/react-native";
import { listRankLabels, openAppDetail, runScan } from "../../../test/support/AppDetailScenario";
import { advanceTime, press, selectPickerOption } from "../../../test/support/renderApp";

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

test("a stopped scan counts the countries that are left", async () => {
  await openAppDetail({ mode: "Global" });

  await press("Stop scan");

  expect(screen.getByText(/^Scan stopped with 3\d countries left\.$/)).toBeVisible();
});

test("Resume finishes a stopped extended scan", async () => {
  await openAppDetail();
  await press("Extended scan");
  await press("Stop scan");

  await runScan("Resume");

  expect(screen.getByText("Not ranked in 173 countries")).toBeVisible();
});

test("reopening the app does not restart a stopped scan", async () => {
  await openAppDetail({ mode: "Global" });
  await press("Stop scan");
  await press("Close");

  await press(/^Nimbus Weather/);

  expect(screen.queryByRole("button", { name: "Stop scan" })).toBeNull();
});

test("a scan that starts during a back-off pause says when it continues", async () => {
  const { store } = await openAppDetail();
  store.getFault = () => "rateLimited";
  await selectPickerOption("List", "Grossing");

  await press("Scan");

  expect(screen.getByText(/^The App Store is limiting requests. Continuing in \d+ s/)).toBeVisible();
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
