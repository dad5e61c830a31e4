import { expect, test } from "../support/preview";
import { swipeLeft } from "../support/swipe";

test("swiping a card and confirming deletes the app", async ({ preview, page }) => {
  await preview.open();
  await preview.openTab("Tracking");
  const card = page.getByRole("button", { name: /^Inkwell Notes/ });

  await swipeLeft(page, card);
  await preview.press("Delete Inkwell Notes");
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

  await expect(card).toBeHidden();
  await expect(preview.getByText("Streakline")).toBeVisible();
});

test("after a cancelled deletion, a tap opens the app's history", async ({ preview, page }) => {
  await preview.open();
  await preview.openTab("Tracking");
  const card = page.getByRole("button", { name: /^Inkwell Notes/ });
  await swipeLeft(page, card);
  await preview.press("Delete Inkwell Notes");
  await preview.press("Cancel");

  await card.click();

  await expect(page.getByRole("button", { name: "Close" })).toBeVisible();
});
