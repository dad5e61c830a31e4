import { readFile } from "node:fs/promises";
import { FEATURED_APP_IDS as IDS } from "../../dev/Catalog/FeaturedAppIds";
import { downloadCard, openKeywords, openShareCard } from "../support/keywords";
import { expect, test } from "../support/preview";

test("a subtitle typed key by key keeps the focus and is counted", async ({ page, preview }) => {
  await openKeywords(page, preview, IDS.tidewise);
  await preview.press("Subtitle", "radio");

  await page.getByLabel("Subtitle unavailable").click();
  await page.keyboard.type("Kayak planner", { delay: 30 });

  await expect(page.getByLabel("kayak planner, 1 time, in Subtitle")).toBeVisible();
});

test("the card from a small screen is 1080 × 1350 with opaque corners", async ({ page, preview }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openShareCard(page, preview, IDS.nimbus);

  const download = await downloadCard(page, preview);

  const base64 = await readFile(await download.path(), "base64");
  const properties = await page.evaluate(async (dataUri) => {
    const image = await createImageBitmap(await (await fetch(dataUri)).blob());
    const { width, height } = image;
    const canvas = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
    canvas?.drawImage(image, 0, 0);
    const getAlpha = (x: number, y: number) => canvas?.getImageData(x, y, 1, 1).data[3];
    return { width, height, cornerAlphas: [0, width - 1].flatMap((x) => [getAlpha(x, 0), getAlpha(x, height - 1)]) };
  }, `data:image/png;base64,${base64}`);
  expect(properties).toEqual({ width: 1080, height: 1350, cornerAlphas: [255, 255, 255, 255] });
});
