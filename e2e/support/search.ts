export const searchFor = async (page, text: string) => {
  await page.getByLabel("Search apps").fill(text);
  await page.getByLabel("Search apps").press("Enter");
};

/** Searches in Global mode and opens the result named `appName`, which starts its scan. */
export const openGlobalResult = async (page, preview, text: string, appName: string) => {
  await preview.press("Global", "radio");
  await searchFor(page, text);
  await preview.getByText(appName).click();
};

export const waitForScan = (page, countryCount: number) =>
  page.getByText(`Checked ${countryCount} countries`).waitFor({ timeout: 80_000 });
