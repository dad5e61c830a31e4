import { DEMO_SALES_CREDENTIALS } from "../../dev/SalesCredentials";
import { expect, test } from "../support/preview";

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 920 }, permissions: ["clipboard-read", "clipboard-write"] });

  const getApp = (page) => page.frameLocator("iframe");

  test("the app's window has the size of a phone", async ({ page, preview }) => {
    await preview.open("fresh");

    const size = await getApp(page)
      .locator("body")
      .evaluate(() => [window.innerWidth, window.innerHeight]);

    expect(size).toEqual([390, 844]);
  });

  test("choosing a scenario restarts the app in it", async ({ page, preview }) => {
    await preview.open("demo");

    await page.getByRole("combobox", { name: "Scenario" }).selectOption("fresh");

    await page.waitForURL(/scenario=fresh/);
    await getApp(page).getByLabel("Tracking tab").click();
    await expect(getApp(page).getByText("Track an app from Search.")).toBeVisible();
  });

  test("airplane mode shows the offline banner", async ({ page, preview }) => {
    await preview.open("demo");
    await getApp(page).getByLabel("Tracking tab").click();

    await preview.press("Airplane mode", "switch");

    await expect(
      getApp(page)
        .getByText(/^Offline — last updated/)
        .filter({ visible: true }),
    ).toBeVisible();
  });

  test("advancing the clock posts a notification that opens the app's history", async ({ page, preview }) => {
    await preview.open("demo");

    await preview.press("+3 h");
    await preview.press(/Streakline entered the Top 50/);

    await expect(getApp(page).getByRole("heading", { name: "Streakline" })).toBeVisible();
  });

  test("the copy button puts the whole private key on the clipboard", async ({ page, preview }) => {
    await preview.open("fresh");

    await preview.press("Copy Private key");

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(DEMO_SALES_CREDENTIALS.privateKey);
  });
});

test.describe("in a tablet's window", () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test("the app runs without a frame", async ({ page, preview }) => {
    await preview.open("fresh");

    await expect(page.getByLabel("Tracking tab")).toBeVisible();
    await expect(page.locator("iframe")).toHaveCount(0);
  });
});
