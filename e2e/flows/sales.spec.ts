import { DEMO_SALES_CREDENTIALS } from "../../dev/SalesCredentials";
import { createFakeSalesApi } from "../../test/fakes/FakeSalesApi";
import { generateSalesCredentials } from "../../test/fakes/SalesKeys";
import { createSalesRow } from "../../test/fakes/SalesWireFormat";
import { serveOnLoopback } from "../../test/support/serveOnLoopback";
import { fillSalesForm } from "../support/fillSalesForm";
import { expect, test } from "../support/preview";

test("connects over real HTTP with a picked key file", async ({ preview, page }) => {
  const api = createFakeSalesApi({ getNow: Date.now });
  const credentials = generateSalesCredentials();
  api.credentials = credentials;
  api.publicationDelayMs = 0;
  api.getRows = () => [createSalesRow({ units: "3", unitProceeds: "0.70", currency: "USD" })];
  const server = await serveOnLoopback(api);

  try {
    await preview.open("fresh", { salesUrl: server.url });
    await preview.openTab("Sales");
    const fileChooser = page.waitForEvent("filechooser");
    await preview.press("Choose file");
    const buffer = Buffer.from(credentials.privateKey);
    await (await fileChooser).setFiles({ name: "AuthKey_TEST2KEY34.p8", mimeType: "application/pkcs8", buffer });
    await fillSalesForm(page, { issuerId: credentials.issuerId, vendorNumber: credentials.vendorNumber });
    await preview.press("Connect");

    await expect(page.getByLabel("Estimated proceeds: $63.00")).toBeVisible();
    expect(api.requests).toHaveLength(31);
  } finally {
    server.close();
  }
});

test("connects a fresh install with a reformatted paste", async ({ preview, page }) => {
  const { issuerId, keyId, privateKey, vendorNumber } = DEMO_SALES_CREDENTIALS;
  await preview.open("fresh");
  await preview.openTab("Sales");

  await fillSalesForm(page, {
    issuerId: ` ${issuerId.toUpperCase()} `,
    keyId: keyId.toLowerCase(),
    privateKey: `“${privateKey.replaceAll("--", "—").replaceAll("\n", "\\n")}”`,
    vendorNumber: `${vendorNumber} `,
  });
  await preview.press("Connect");

  await expect(page.getByLabel(/^Nimbus Weather, [\d,]+ downloads$/)).toBeVisible();
});

test("keeps the figures of a revoked key until Disconnect", async ({ preview, page }) => {
  await preview.open("sales-rejected");
  await preview.openTab("Sales");
  await expect(preview.getByText(/Credentials rejected/)).toBeVisible();
  await expect(page.getByLabel(/^Downloads: /)).toBeVisible();

  await preview.press("Sales options");
  await preview.press("Disconnect");
  await expect(preview.getByText("Disconnect App Store Connect?")).toBeVisible();
  await preview.press("Disconnect");

  await expect(page.getByLabel("Issuer ID")).toHaveValue("");
  await expect(page.getByLabel(/^Downloads: /)).toHaveCount(0);
});

test("scrubbing highlights the bar under the pointer", async ({ preview, page }) => {
  await preview.open("demo");
  await preview.openTab("Sales");
  const bars = page.getByLabel(/^Downloads per day/).locator("rect[opacity]");
  await expect(bars).toHaveCount(30);
  await bars.nth(15).hover({ force: true });
  await page.mouse.down();

  for (const index of [0, 7, 28]) {
    const { x, y, width, height } = await bars.nth(index).boundingBox();
    await page.mouse.move(x + width / 2, y + height - 2, { steps: 20 });

    await expect(bars.nth(index)).toHaveAttribute("opacity", "1");
    await expect(bars.nth(index + 1)).toHaveAttribute("opacity", "0.35");
  }
});
