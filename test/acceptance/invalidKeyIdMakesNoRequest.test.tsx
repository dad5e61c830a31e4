import { screen } from "@testing-library/react-native";
import { press } from "../support/renderApp";
import { fillSalesForm, openSalesTab } from "../support/SalesScreen";
import { createSalesTestContext } from "../support/SalesTestContext";

test("an invalid Key ID shows a field error and makes no network call", async () => {
  const { fakes, api, credentials } = await createSalesTestContext();
  await openSalesTab(fakes);

  await fillSalesForm({ ...credentials, keyId: "ABC123" });
  await press("Connect");

  expect(screen.getByText("A Key ID has 10 letters and digits.")).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});
