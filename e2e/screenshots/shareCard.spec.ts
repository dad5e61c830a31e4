import { FEATURED_APP_IDS as IDS } from "../../dev/Catalog/FeaturedAppIds";
import { callControl, downloadCard, openShareCard } from "../support/keywords";
import { test } from "../support/preview";

const APP_IDS_BY_CASE = { trend: IDS.nimbus, "long-name": IDS.withLongName, "no-icon": IDS.withoutIcon };

for (const [caseName, appId] of Object.entries(APP_IDS_BY_CASE)) {
  test(`share card, ${caseName}`, async ({ page, preview }, { project }) => {
    await openShareCard(page, preview, appId);
    for (const variant of ["Dark", "Light"]) {
      const suffix = `${caseName}-${variant.toLowerCase()}`;
      await preview.press(variant, "radio");
      await preview.capture(`share-card-${suffix}`);
      await (await downloadCard(page, preview)).saveAs(`screenshots/${project.name}/share-card-image-${suffix}.png`);
    }
  });
}

test("share card, photo access denied @main", async ({ page, preview }) => {
  await openShareCard(page, preview, IDS.nimbus);
  await preview.capture("share-card");
  await callControl(page, "setPhotosDenied", true);
  await preview.press("Save to Photos");
  await preview.capture("share-card-denied");
});

test("share card, icon loading", async ({ page, preview }) => {
  await page.route("**/missing-icon.png", () => {});
  await openShareCard(page, preview, IDS.withoutPrice);
  await preview.getByText("Loading the app icon…").waitFor();
  await preview.capture("share-card-loading");
});
