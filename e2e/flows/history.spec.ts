import type { Page } from "@playwright/test";
import { expect, test } from "../support/preview";

const HINT = "Drag across the chart to read a rank";

const getChart = (page: Page) => page.getByLabel(/^Rank history/).last();

/** Drags one finger from the centre of the chart by the given distance. */
const dragFromChartCenter = async (page: Page, { deltaX = 0, deltaY = 0 }) => {
  await expect(getChart(page)).toBeVisible();
  const { x = 0, y = 0, width = 0, height = 0 } = (await getChart(page).boundingBox()) ?? {};
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) => [
    { x: x + width / 2 + progress * deltaX, y: y + height / 2 + progress * deltaY },
  ];
  // Sent without waiting in between, so that a slow machine does not turn the drag into a hold.
  await Promise.all([
    session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(0) }),
    ...[0.25, 0.5, 0.75, 1].map((progress) =>
      session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: getTouchPoints(progress) }),
    ),
  ]);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
};

test("a horizontal drag on the chart selects a snapshot", async ({ page, preview }) => {
  await preview.open("history");

  await dragFromChartCenter(page, { deltaX: 160 });

  await expect(getChart(page)).toHaveAttribute("aria-valuetext", /Nimbus Weather #3$/);
});

test("a vertical drag on the chart scrolls the page and selects nothing", async ({ page, preview }) => {
  await preview.open("history");

  await dragFromChartCenter(page, { deltaY: -300 });

  await expect(preview.getByText("Enters Top 50")).toBeInViewport();
  await expect(page.getByText(HINT)).toBeAttached();
});

test("a suggested competitor appears in Compare with its history", async ({ page, preview }) => {
  await preview.open("history-gap");
  await preview.press(/Add competitors/);
  await preview.press(/^Add .*, #2 /);
  await expect(preview.getByText("1 of 4")).toBeVisible();
  await preview.press(/^Close$/);

  await preview.press(/^Compare$/);

  await expect(getChart(page)).toHaveAttribute("aria-label", /best #3\. .+, #2 on /);
});

test("with ten countries, the linked country and the country editor are in view", async ({ page, preview }) => {
  await preview.open("history-ten-countries");

  await expect(page.getByRole("radio", { name: /^France/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Edit countries" })).toBeInViewport({ ratio: 1 });
});
