import { expect, test } from "../support/preview";

test.use({ viewport: { width: 1280, height: 920 }, deviceScaleFactor: 1 });

test("dev panel", async ({ page, preview }) => {
  await page.goto("/");
  await page.frameLocator("iframe").getByLabel("Tracking tab").click();
  await preview.press("+3 h");
  await expect(preview.getByText("Streakline entered the Top 50")).toBeVisible();
  await preview.capture("panel");
});
