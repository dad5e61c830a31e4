import { DEMO_SALES_CREDENTIALS } from "../../dev/SalesCredentials";
import { fillSalesForm } from "../support/fillSalesForm";
import { expect, test } from "../support/preview";

const openSales = async (preview, scenario: string, expectedText: string | RegExp) => {
  await preview.open(scenario);
  await preview.openTab("Sales");
  await expect(preview.getByText(expectedText)).toBeVisible();
};

const waitForIcons = (page) => expect(page.getByTestId("app-icon").filter({ visible: true }).first()).toBeVisible();

test("dashboard @main", async ({ preview, page }) => {
  await openSales(preview, "demo", "Top apps");
  await waitForIcons(page);
  await preview.capture("sales-dashboard");

  await preview.press("Proceeds", "radio");
  await page.getByLabel(/^Proceeds per day/).tap();
  await preview.capture("sales-proceeds-trend");

  await preview.getByText("Top territories").evaluate((heading) => heading.scrollIntoView({ block: "center" }));
  await preview.capture("sales-top-lists");
});

test("sheets", async ({ preview }) => {
  await openSales(preview, "demo", "Top apps");
  await preview.press(/more currencies/);
  await preview.capture("sales-currencies");

  await preview.press("Close Estimated proceeds");
  await preview.press(/^Inkwell Notes, /);
  await preview.capture("sales-app");

  await preview.press("Close Inkwell Notes");
  await preview.press("Sales options");
  await preview.capture("sales-menu");

  await preview.press("Disconnect");
  await preview.capture("sales-disconnect");
});

test("connect form @main", async ({ preview, page }) => {
  await openSales(preview, "fresh", "Issuer ID");
  await preview.capture("sales-connect");

  const { privateKey } = DEMO_SALES_CREDENTIALS;
  await fillSalesForm(page, { issuerId: "0000-de30", keyId: "demo12", privateKey: privateKey.slice(0, 150) });
  await preview.press("Connect");
  await preview.capture("sales-connect-errors");

  await fillSalesForm(page, { ...DEMO_SALES_CREDENTIALS, keyId: "REVOKED123" });
  await preview.press("Connect");
  await expect(preview.getByText(/^Credentials rejected/)).toBeVisible();
  await preview.capture("sales-connect-rejected");
});

test("key rejected later", async ({ preview }) => {
  await openSales(preview, "sales-rejected", /Credentials rejected/);
  await preview.capture("sales-rejected");

  await preview.press("Reconnect");
  await preview.capture("sales-reconnect");
});

test("extreme figures @main", async ({ preview, page }) => {
  await openSales(preview, "sales-extreme", "Top apps");
  await waitForIcons(page);
  await preview.press("Proceeds", "radio");
  await preview.capture("sales-extreme");
});

for (const [name, scenario, expectedText] of [
  ["sales-loading", "sales-loading", "Loaded 18 of 30 days"],
  ["sales-empty", "sales-empty", "No sales in these 30 days"],
  ["sales-pending", "sales-pending", "Apple hasn't published"],
  ["sales-partial", "sales-partial", "These totals are missing"],
  ["sales-failed", "sales-failed", "Your sales couldn't be loaded."],
  ["sales-offline", "offline", "Top apps"],
]) {
  test(name, async ({ preview }) => {
    await openSales(preview, scenario, expectedText);
    await preview.capture(name);
  });
}
