import { act, fireEvent, screen } from "@testing-library/react-native";
import { createSalesRow } from "../../../test/fakes/SalesWireFormat";
import { advanceTime, press, selectPickerOption } from "../../../test/support/renderApp";
import { openSalesTab } from "../../../test/support/SalesScreen";
import { createSalesTestContext } from "../../../test/support/SalesTestContext";
import { DAY_MS, SECOND_MS } from "../../Model/Time";

const createPaidRows = (currencies: string[]) =>
  currencies.map((currency, index) => createSalesRow({ currency, units: String(9 - index), unitProceeds: "1.50" }));

/** Connects with `apiOverrides` on the fake and opens the tab, which starts the first refresh. */
const openDashboard = async (apiOverrides = {}) => {
  const setup = await createSalesTestContext();
  await setup.connect();
  Object.assign(setup.api, apiOverrides);
  await openSalesTab(setup.fakes);
  return setup;
};

test("shows the dates covered", async () => {
  await openDashboard();

  expect(screen.getByText("Dec 11 – Jan 9 · Pacific Time")).toBeOnTheScreen();
});

test("shows progress and no partial total during the first load", async () => {
  await openDashboard({ latencyMs: SECOND_MS });

  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText("Loaded 10 of 30 days")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Downloads: /)).toBeNull();
});

test("counts the missing days after the first load is stopped", async () => {
  await openDashboard({ latencyMs: SECOND_MS });
  await advanceTime(2 * SECOND_MS);

  await press("Stop");

  expect(screen.getByText("These totals are missing 20 days.")).toBeOnTheScreen();
});

test("says so when there were no sales at all", async () => {
  await openDashboard({ getRows: () => [] });

  expect(screen.getByText("No sales in these 30 days")).toBeOnTheScreen();
});

test("names a pending day", async () => {
  await openDashboard({ publicationDelayMs: DAY_MS });

  expect(screen.getByText(/^Apple hasn't published Jan 9 yet/)).toBeOnTheScreen();
});

test("Retry fills in a failed day", async () => {
  const { api } = await openDashboard({ getFault: ({ day }) => (day === "2027-01-02" ? "serverError" : null) });
  await screen.findByText(/^These totals are missing Jan 2\./);
  api.getFault = () => null;

  await press("Retry");

  expect(screen.getByLabelText("Downloads: 300")).toBeOnTheScreen();
});

test("explains a first load that failed entirely", async () => {
  await openDashboard({ getFault: () => "agreementMissing" });

  expect(screen.getByText(/^Your Account Holder needs to accept/)).toBeOnTheScreen();
});

test("keeps the totals and offers Reconnect when the key is rejected later", async () => {
  const { api } = await openDashboard();
  api.credentials = null;

  await press("Sales options");
  await press(/^Refresh/);

  expect(await screen.findByRole("button", { name: "Reconnect" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Downloads: 300")).toBeOnTheScreen();
});

describe("offline on the next day", () => {
  const openOffline = async () => {
    const { fakes, connectAndSync } = await createSalesTestContext();
    await connectAndSync();
    fakes.clock.advance(DAY_MS);
    fakes.networkMonitor.setOnline(false);
    await openSalesTab(fakes);
    return fakes;
  };

  test("shows the stored totals under the banner", async () => {
    await openOffline();

    expect(screen.getByText("Offline — last updated Jan 10, 18:00")).toBeOnTheScreen();
    expect(screen.getByLabelText("Downloads: 300")).toBeOnTheScreen();
  });

  test("refreshes when the connection returns", async () => {
    const fakes = await openOffline();

    act(() => fakes.networkMonitor.setOnline(true));

    expect(await screen.findByText("Dec 12 – Jan 10 · Pacific Time")).toBeOnTheScreen();
  });
});

test("lists every currency in a sheet", async () => {
  await openDashboard({ getRows: () => createPaidRows(["USD", "EUR", "GBP", "CAD"]) });

  await press(/1 more currency/);

  expect(screen.getByText("CA$270.00")).toBeOnTheScreen();
});

test("plots the proceeds of the chosen currency", async () => {
  await openDashboard({ getRows: () => createPaidRows(["USD", "EUR"]) });

  await press("Proceeds", "radio");
  await selectPickerOption("Currency", "EUR");

  expect(screen.getByText("€12.00")).toBeOnTheScreen();
});

test("steps through the days with a screen reader", async () => {
  await openDashboard({ getFault: ({ day }) => (day === "2027-01-08" ? "serverError" : null) });
  const chart = screen.getByLabelText("Downloads per day, highest on Dec 11 with 10");

  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

  expect(chart).toHaveAccessibilityValue({ text: "Fri, Jan 8: Not loaded" });
});

test("shows the icon of a top app that the App Store lists", async () => {
  const { fakes, connect } = await createSalesTestContext();
  fakes.catalog.addApp({ id: "1000000001" });
  await connect();

  await openSalesTab(fakes);

  expect(await screen.findByTestId("app-icon", { includeHiddenElements: true })).toBeTruthy();
});

describe("Disconnect", () => {
  const openDisconnectDialog = async () => {
    const { fakes } = await openDashboard();
    await press("Sales options");
    await press("Disconnect");
    await screen.findByText("Disconnect App Store Connect?");
    return fakes;
  };

  test("keeps the key when it is cancelled", async () => {
    const fakes = await openDisconnectDialog();

    await press("Cancel");

    expect(fakes.secureStorage.items.size).toBe(1);
  });

  test("removes the key and shows an empty form when it is confirmed", async () => {
    const fakes = await openDisconnectDialog();

    await press("Disconnect");

    expect(await screen.findByLabelText("Issuer ID")).toHaveDisplayValue("");
    expect(fakes.secureStorage.items.size).toBe(0);
  });
});
