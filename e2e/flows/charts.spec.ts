import { expect, test } from "../support/preview";

test("an app tracked from a chart is marked in that chart", async ({ preview, page }) => {
  await preview.open("fresh");
  await preview.openTab("Charts");

  await preview.press(/^Number 1,/);
  await preview.press(/^Track$/);
  await preview.press(/^Close$/);

  await expect(page.getByRole("button", { name: /^Number 1, .*, tracking,/ })).toBeVisible();
});

test("choosing another chart scrolls back to the top", async ({ preview, page }) => {
  await preview.open("charts");
  await preview.openTab("Charts");
  await page.getByTestId("daily-chart").hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole("button", { name: /^Number 50,/ })).toBeInViewport();

  await page.getByRole("combobox", { name: "Category" }).selectOption({ label: "Overall" });

  await expect(page.getByRole("button", { name: /^Number 1,/ })).toBeInViewport();
});
