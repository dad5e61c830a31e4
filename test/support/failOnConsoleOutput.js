// The toast library renders React Native's deprecated SafeAreaView.
const IGNORED_MESSAGES = [/SafeAreaView has been deprecated/];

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
