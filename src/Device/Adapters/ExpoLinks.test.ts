import { links } from "./ExpoLinks";

// As in the native modules of expo-notifications: a tap is stored first, and then emitted.
const mockSystem = { launchUrl: null, lastResponse: null, emitResponse: null };

jest.mock("react-native", () => ({
  Linking: { getInitialURL: async () => mockSystem.launchUrl, addEventListener: () => ({ remove: jest.fn() }) },
}));
jest.mock("expo-notifications", () => ({
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    mockSystem.emitResponse = listener;
    return { remove: jest.fn() };
  },
}));

const storeTap = (url: string) => {
  mockSystem.lastResponse = { notification: { request: { content: { data: { url } } } } };
};

const subscribeToLinks = () => {
  const urls: string[] = [];
  links.subscribe((url) => urls.push(url));
  return urls;
};

beforeEach(() => Object.assign(mockSystem, { launchUrl: null, lastResponse: null }));

test("the launch URL is the initial URL", async () => {
  mockSystem.launchUrl = "chartcrest://movers";

  expect(await links.getInitialUrl()).toBe("chartcrest://movers");
});

test("a notification tap that launched the app is not repeated by its late event", async () => {
  storeTap("chartcrest://tracked/42");
  const urls = subscribeToLinks();

  const initialUrl = await links.getInitialUrl();
  mockSystem.emitResponse();

  expect([initialUrl, ...urls]).toEqual(["chartcrest://tracked/42"]);
});

test("a notification tap in the running app is not repeated when the screens mount again", async () => {
  const urls = subscribeToLinks();

  storeTap("chartcrest://tracked/42");
  mockSystem.emitResponse();

  expect(urls).toEqual(["chartcrest://tracked/42"]);
  expect(await links.getInitialUrl()).toBeNull();
});
