// Jest installs fake timers once per file; this gives every test the same start time and no leftover timers.
const START_TIME = Date.now();

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME);
});
