import { expect, test } from "../support/preview";

test("an app that is chosen for a slot appears in the widget preview", async ({ page, preview }) => {
  await preview.open("widgets-partial");

  await preview.press("Third app: Choose an app");
  await preview.press("Streakline");

  await expect(page.getByLabel(/^Streakline, #46, up 23, United States/)).toBeVisible();
});

test("closing a modal that a launch link opened shows the tabs", async ({ page, preview }) => {
  await preview.open("widgets-fresh");

  await preview.press("Close");

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
