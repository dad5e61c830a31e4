import { fireEvent, screen, within } from "@testing-library/react-native";
import { press } from "../../../test/support/renderApp";
import { displayCapturedIcon, getCapturedIcon, openShareCard } from "../../../test/support/ShareCardScenario";

const getCard = () => within(screen.getByRole("img", { name: /^Nimbus Weather, number 3/ }));
const getShareButton = () => screen.getByRole("button", { name: "Share" });

test("shows the app, the rank, its chart and its date", async () => {
  await openShareCard();

  for (const text of ["Nimbus Weather", "#3", "in Weather", "🇺🇸 United States · iPhone · Free", "January 10, 2027"]) {
    expect(getCard().getByText(text)).toBeVisible();
  }
});

test("the Light theme recolours the card", async () => {
  await openShareCard();

  await press("Light", "radio");

  expect(getCard().getByText("#3")).toHaveStyle({ color: "#3B4BD8" });
});

test("requests the icon at 512 pixels", async () => {
  await openShareCard();

  expect(getCapturedIcon().props.source).toMatchObject([{ uri: "https://icons.example/1000000001/512x512bb.jpg" }]);
});

test("cannot be captured before the icon is displayed", async () => {
  await openShareCard();

  expect(getShareButton()).toBeDisabled();
  expect(screen.getByRole("button", { name: "Save to Photos" })).toBeDisabled();
});

test("can be shared when the icon fails to load", async () => {
  await openShareCard();

  fireEvent(getCapturedIcon(), "error", { nativeEvent: { error: "HTTP 404" } });

  expect(getShareButton()).toBeEnabled();
});

test("can be shared at once when the app has no icon", async () => {
  await openShareCard({ iconUrl: null });

  expect(getShareButton()).toBeEnabled();
});

test("saves the image to Photos and confirms it", async () => {
  const { photoLibrary } = await openShareCard();
  displayCapturedIcon();

  await press("Save to Photos");

  expect(photoLibrary.savedImages).toEqual(["PNG 1080x1350"]);
  expect(await screen.findByText("Saved to Photos")).toBeOnTheScreen();
});

test("says why a save failed", async () => {
  const { photoLibrary } = await openShareCard();
  displayCapturedIcon();
  jest.spyOn(photoLibrary, "saveImage").mockRejectedValue(new Error("No space left on device"));

  await press("Save to Photos");

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test("opens the system settings from the explanation of a denial", async () => {
  const { photoLibrary, links } = await openShareCard();
  displayCapturedIcon();
  photoLibrary.isPermitted = false;
  await press("Save to Photos");

  await press("Settings");

  expect(links.openedUrls).toEqual(["app-settings:"]);
});
