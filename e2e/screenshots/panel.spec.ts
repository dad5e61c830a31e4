import { expect, test } from "../support/preview";

test.use({ viewport: { width: 1280, height: 920 }, deviceScaleFactor: 1 });

test("dev panel", async ({ page, preview }) => {
  await page.goto("/");
  await expect(preview.getByText("Conditions")).toBeVisible();
  await page.frameLocator("iframe").getByLabel("Tracking tab").click();
  await preview.capture("panel");
});
