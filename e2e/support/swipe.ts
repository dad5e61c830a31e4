/** Drags the element 150 points to the left with the mouse. */
export const swipeLeft = async (page, locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + height / 2, { steps: 12 });
  await page.mouse.up();
};
