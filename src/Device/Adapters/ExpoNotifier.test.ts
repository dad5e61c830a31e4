import { getPermissionsAsync, scheduleNotificationAsync } from "expo-notifications";
import { createNotifier } from "./ExpoNotifier";

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-notifications", () => ({
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test.each([
  ["iOS before the prompt", { status: "undetermined", canAskAgain: true }, "undetermined"],
  ["Android 13 before the prompt", { status: "denied", canAskAgain: true }, "undetermined"],
  ["a final refusal", { status: "denied", canAskAgain: false }, "denied"],
  ["a grant", { status: "granted", canAskAgain: true }, "granted"],
])("converts the permission of %s", async (_case, response, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expectedPermission);
});

test("posts nothing without the permission", async () => {
  getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: false });

  await createNotifier().postNotification({ title: "Top 10", body: "#8", url: "chartcrest://tracked/42" });

  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});
