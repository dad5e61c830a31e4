import { screen } from "@testing-library/react-native";
import { press } from "../support/renderApp";
import { displayCapturedIcon, openShareCard } from "../support/ShareCardScenario";

test("with photo access denied, Save explains and Share still works", async () => {
  const { photoLibrary, files } = await openShareCard();
  displayCapturedIcon();
  photoLibrary.isPermitted = false;

  await press("Save to Photos");
  await press("Share");

  expect(screen.getByText(/isn't allowed to add to your photos. Use Share instead/)).toBeVisible();
  expect(photoLibrary.savedImages).toEqual([]);
  expect(files.sharedFiles).toMatchObject([{ mimeType: "image/png", content: "PNG 1080x1350" }]);
});
