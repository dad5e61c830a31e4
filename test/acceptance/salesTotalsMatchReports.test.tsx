import { screen } from "@testing-library/react-native";
import { createSalesRow } from "../fakes/SalesWireFormat";
import { press } from "../support/renderApp";
import { fillSalesForm, openSalesTab } from "../support/SalesScreen";
import { createSalesTestContext } from "../support/SalesTestContext";

const PURCHASE = { sku: "NIMBUS.PLUS", title: "Plus", appleId: "1000000002", parentSku: "NIMBUS", productType: "IA1" };

const DAILY_ROWS = [
  { productType: "1F", country: "US", units: "4", unitProceeds: "2.10", currency: "USD" },
  // A refund.
  { productType: "1F", country: "US", units: "-1", unitProceeds: "2.10", currency: "USD" },
  { productType: "1F", country: "DE", units: "7", unitProceeds: "1.79", currency: "EUR" },
  { productType: "1F", country: "JP", units: "5" },
  { productType: "7F", country: "US", units: "41" },
  // A re-download.
  { productType: "3F", country: "US", units: "9" },
  { ...PURCHASE, country: "US", units: "11", unitProceeds: ".7", currency: "USD" },
].map(createSalesRow);

test("after connecting, the totals equal the sums of 30 reports and territories are ordered by units", async () => {
  const { fakes, api, credentials } = await createSalesTestContext();
  api.getRows = () => DAILY_ROWS;
  await openSalesTab(fakes);

  await fillSalesForm(credentials);
  await press("Connect");

  expect(await screen.findByLabelText("Downloads: 450")).toBeOnTheScreen();
  expect(screen.getByLabelText("Updates: 1,230")).toBeOnTheScreen();
  expect(screen.getByLabelText("Estimated proceeds: $420.00")).toBeOnTheScreen();
  expect(screen.getByText("€375.90")).toBeOnTheScreen();
  expect(
    screen.getAllByLabelText(/, \d+ downloads$/).map((row) => row.props["aria-label"] ?? row.props.accessibilityLabel),
  ).toEqual([
    "Nimbus Weather, 450 downloads",
    "Germany, 210 downloads",
    "Japan, 150 downloads",
    "United States, 90 downloads",
  ]);
});
