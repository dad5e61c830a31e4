const IGNORED_MESSAGES = [
  // The toast library renders React Native's deprecated SafeAreaView.
  /SafeAreaView has been deprecated/,
  // Jest loads the CommonJS build of Swipeable, whose callbacks the worklets plugin misses. Metro loads its source.
  /Some of the callbacks in the gesture are worklets/,
];

let messages;

beforeEach(() => {
  messages = [];
  const recordMessage = (...values) => messages.push(require("node:util").format(...values));
  jest.spyOn(console, "error").mockImplementation(recordMessage);
  jest.spyOn(console, "warn").mockImplementation(recordMessage);
});

afterEach(() => {
  expect(messages.filter((message) => !IGNORED_MESSAGES.some((pattern) => pattern.test(message)))).toEqual([]);
});
