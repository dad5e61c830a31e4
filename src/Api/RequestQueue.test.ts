import range from "lodash/range";
import { AppStoreError } from "../Model/Errors";
import { createRequestQueue } from "./RequestQueue";

const delay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** `add` queues a job and records when it starts, in milliseconds since the queue was created. */
const createRecordedQueue = () => {
  const queue = createRequestQueue(Date.now);
  const createdAt = Date.now();
  const startTimes = {};
  const add = (key, { execute = async () => key, priority = "scan", signal } = {}) => {
    const recordStart = () => {
      startTimes[key] = Date.now() - createdAt;
      return execute();
    };
    return queue.enqueue(key, recordStart, { priority, signal }).catch((error) => error.kind);
  };
  return { queue, add, startTimes };
};

const createRefusal = (retryAfterMs) => async () => {
  throw new AppStoreError("refused", "HTTP 429", retryAfterMs);
};

test("starts requests 200 ms apart", async () => {
  const { add, startTimes } = createRecordedQueue();

  ["a", "b", "c"].forEach((key) => add(key));
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual({ a: 0, b: 200, c: 400 });
});

test("holds the sixth request until one of five in flight ends", async () => {
  const { add, startTimes } = createRecordedQueue();

  range(6).forEach((index) => add(`job${index}`, { execute: () => delay(5000) }));
  await jest.runAllTimersAsync();

  expect(Object.values(startTimes)).toEqual([0, 200, 400, 600, 800, 5000]);
});

test("serves waiting requests by priority", async () => {
  const { add, startTimes } = createRecordedQueue();

  add("running");
  ["refresh", "scan", "badge", "interactive"].forEach((priority) => add(priority, { priority }));
  await jest.runAllTimersAsync();

  expect(Object.keys(startTimes)).toEqual(["running", "interactive", "badge", "scan", "refresh"]);
});

test("a more urgent subscriber promotes the job that it joins", async () => {
  const { add, startTimes } = createRecordedQueue();

  add("running");
  add("scan");
  add("shared", { priority: "refresh" });
  add("shared", { priority: "interactive" });
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual({ running: 0, shared: 200, scan: 400 });
});

test("drops a waiting job whose only subscriber aborts", async () => {
  const { add, startTimes } = createRecordedQueue();
  const controller = new AbortController();
  add("running");
  const result = add("aborted", { signal: controller.signal });

  controller.abort();
  await jest.runAllTimersAsync();

  expect(await result).toBe("cancelled");
  expect(startTimes).toEqual({ running: 0 });
});

test("keeps a shared job when one of two subscribers aborts", async () => {
  const { add } = createRecordedQueue();
  const controller = new AbortController();
  add("running");
  const results = Promise.all([add("shared", { signal: controller.signal }), add("shared")]);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(await results).toEqual(["cancelled", "shared"]);
});

test("doubles the pause after each refusal, up to 60 s", async () => {
  const { add, startTimes } = createRecordedQueue();

  range(8).forEach((index) => add(`job${index}`, { execute: createRefusal() }));
  await jest.runAllTimersAsync();

  expect(Object.values(startTimes)).toEqual([0, 2000, 6000, 14_000, 30_000, 62_000, 122_000, 182_000]);
});

test("pauses for Retry-After and resumes at twice the spacing", async () => {
  const { add, startTimes } = createRecordedQueue();

  add("refused", { execute: createRefusal(30_000) });
  add("first");
  add("second");
  await jest.runAllTimersAsync();

  expect(startTimes).toEqual({ refused: 0, first: 30_000, second: 30_400 });
});

test("counts refusals of requests that were in flight together as one pause", async () => {
  const { queue, add } = createRecordedQueue();

  range(5).forEach((index) => add(`job${index}`, { execute: () => delay(1000).then(createRefusal()) }));
  await jest.runAllTimersAsync();

  expect(queue.statusStore.getState().consecutivePauseCount).toBe(1);
});

test("returns to full speed after a run of successes", async () => {
  const { queue, add } = createRecordedQueue();

  add("refused", { execute: createRefusal() });
  range(10).forEach((index) => add(`job${index}`));
  await jest.runAllTimersAsync();

  expect(queue.statusStore.getState()).toEqual({ pausedUntil: null, consecutivePauseCount: 0, spacingMs: 200 });
});
