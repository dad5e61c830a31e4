import { backgroundScheduler } from "./ExpoBackgroundScheduler";

const mockTask = { options: null, registrationCount: 0 };

jest.mock("expo-task-manager", () => ({ getTaskOptionsAsync: async () => mockTask.options }));
jest.mock("expo-background-task", () => ({
  // As in the library, registering a registered task changes nothing.
  registerTaskAsync: async (_name, options) => {
    if (mockTask.options) return;
    mockTask.options = options;
    mockTask.registrationCount += 1;
  },
  unregisterTaskAsync: async () => (mockTask.options = null),
}));

beforeEach(() => Object.assign(mockTask, { options: null, registrationCount: 0 }));

test("a new interval replaces the registered one", async () => {
  await backgroundScheduler.scheduleRefresh(180);

  await backgroundScheduler.scheduleRefresh(60);

  expect(mockTask.options).toEqual({ minimumInterval: 60 });
});

test("the same interval does not restart the schedule", async () => {
  await backgroundScheduler.scheduleRefresh(180);

  await backgroundScheduler.scheduleRefresh(180);

  expect(mockTask.registrationCount).toBe(1);
});
