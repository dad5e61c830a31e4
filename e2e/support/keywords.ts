/** Calls a method of the dev panel's controls in the page. */
export const callControl = (page, name: string, value: unknown) =>
  page.evaluate(async (call) => (await window.previewControls)?.[call.name](call.value), { name, value });

const openAppDetail = async (page, preview, scenario: string, appId: string) => {
  await preview.open(scenario);
  await page.getByLabel("Search tab").waitFor();
  await callControl(page, "deliverLink", `chartcrest://app/${appId}?country=US`);
};

export const openKeywords = async (page, preview, appId: string) => {
  await openAppDetail(page, preview, "keywords", appId);
  await preview.press("Keywords");
  await preview.getByText(/of 30 characters/).waitFor();
};

export const chooseCountry = async (page, preview, countryName: string) => {
  await preview.press(/^Country: /);
  await page.getByLabel("Search countries").fill(countryName);
  await preview.press(countryName, "radio");
  await page.getByLabel("Search countries").waitFor({ state: "hidden" });
};

/** Scans the app and opens the card of its rank in the US Weather chart. */
export const openShareCard = async (page, preview, appId: string) => {
  await openAppDetail(page, preview, "share-card", appId);
  await preview.press(/^Scan$/);
  const rankCell = page.getByRole("button", { name: /^#\d+ in (?=.*Weather)(?=.*United States)/ }).first();
  await rankCell.waitFor();
  await preview.press("Stop scan");
  await rankCell.click();
  await preview.getByText("Share card").waitFor();
};

export const downloadCard = async (page, preview) => {
  const [download] = await Promise.all([page.waitForEvent("download"), preview.press(/^Share$/)]);
  return download;
};
