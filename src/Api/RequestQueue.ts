import minBy from "lodash/minBy";
import pull from "lodash/pull";
import { createStore } from "zustand/vanilla";
import { AppStoreError, isAppStoreError } from "../Model/Errors";
import { SECOND_MS } from "../Model/Time";

/** Most urgent first: a screen's main content, the badges of visible rows, a scan, a refresh. */
const PRIORITIES = ["interactive", "badge", "scan", "refresh"] as const;

export type RequestOptions = { priority: (typeof PRIORITIES)[number]; signal?: AbortSignal };

type QueueStatus = {
  /** When the current back-off pause ends, or null when the queue is running. */
  pausedUntil: number | null;
  /** The number of pauses since the last successful request. */
  consecutivePauseCount: number;
  spacingMs: number;
};

export const MAX_IN_FLIGHT = 5;
const MIN_SPACING_MS = 200;
/** 40 requests a minute, the highest rate at which the chart feeds are known never to refuse. */
const MAX_SPACING_MS = 1500;
const SPACING_RECOVERY_FACTOR = 0.9;
const INITIAL_PAUSE_MS = 2 * SECOND_MS;
const MAX_PAUSE_MS = 60 * SECOND_MS;
const MAX_CONSECUTIVE_PAUSES = 5;

type Subscriber = RequestOptions & { resolve(value: unknown): void; reject(error: unknown): void };
type Job = { key: string; execute(): Promise<unknown>; subscribers: Subscriber[] };

const getUrgency = (job: Job): number =>
  Math.min(...job.subscribers.map((subscriber) => PRIORITIES.indexOf(subscriber.priority)));

export type RequestQueue = ReturnType<typeof createRequestQueue>;

/** Throttles all App Store requests and backs off for all of them when one is refused. */
export const createRequestQueue = (getNow: () => number) => {
  const statusStore = createStore<QueueStatus>(() => ({
    pausedUntil: null,
    consecutivePauseCount: 0,
    spacingMs: MIN_SPACING_MS,
  }));
  const jobsByKey = new Map<string, Job>();
  const waitingJobs: Job[] = [];
  let inFlightCount = 0;
  let isSpacing = false;

  const recordSuccess = () => {
    const { pausedUntil, spacingMs } = statusStore.getState();
    // A response that arrives during a pause was requested before it, and says nothing about recovery.
    if (pausedUntil !== null) return;
    statusStore.setState({
      consecutivePauseCount: 0,
      spacingMs: Math.max(MIN_SPACING_MS, spacingMs * SPACING_RECOVERY_FACTOR),
    });
  };

  const recordRefusal = (retryAfterMs: number | undefined) => {
    const { pausedUntil, consecutivePauseCount, spacingMs } = statusStore.getState();
    if (pausedUntil !== null) return;
    const pauseMs = retryAfterMs ?? Math.min(MAX_PAUSE_MS, INITIAL_PAUSE_MS * 2 ** consecutivePauseCount);
    statusStore.setState({
      pausedUntil: getNow() + pauseMs,
      consecutivePauseCount: consecutivePauseCount + 1,
      spacingMs: Math.min(MAX_SPACING_MS, spacingMs * 2),
    });
    setTimeout(() => {
      statusStore.setState({ pausedUntil: null });
      startNextJob();
    }, pauseMs);
  };

  const runJob = async (job: Job) => {
    inFlightCount += 1;
    try {
      const value = await job.execute();
      recordSuccess();
      job.subscribers.forEach((subscriber) => subscriber.resolve(value));
    } catch (error) {
      if (isAppStoreError(error, "refused")) recordRefusal(error.retryAfterMs);
      job.subscribers.forEach((subscriber) => subscriber.reject(error));
    }
    jobsByKey.delete(job.key);
    inFlightCount -= 1;
    startNextJob();
  };

  const startNextJob = () => {
    const { pausedUntil, spacingMs } = statusStore.getState();
    if (isSpacing || pausedUntil !== null || inFlightCount >= MAX_IN_FLIGHT) return;
    const job = minBy(waitingJobs, getUrgency);
    if (!job) return;
    pull(waitingJobs, job);
    isSpacing = true;
    setTimeout(() => {
      isSpacing = false;
      startNextJob();
    }, spacingMs);
    void runJob(job);
  };

  const addJob = (key: string, execute: Job["execute"]): Job => {
    const job = { key, execute, subscribers: [] };
    jobsByKey.set(key, job);
    waitingJobs.push(job);
    return job;
  };

  // A job in flight runs to its end without subscribers: the request is already spent, and its result can be stored.
  const removeSubscriber = (job: Job, subscriber: Subscriber) => {
    pull(job.subscribers, subscriber);
    if (job.subscribers.length > 0 || !waitingJobs.includes(job)) return;
    pull(waitingJobs, job);
    jobsByKey.delete(job.key);
  };

  /**
   * Queues `execute`, or joins the waiting or running job with the same `key`. A job has the priority of its most
   * urgent subscriber. Aborting `options.signal` rejects this call alone, with a "cancelled" `AppStoreError`.
   */
  const enqueue = <Result>(key: string, execute: () => Promise<Result>, options: RequestOptions): Promise<Result> => {
    const { signal } = options;
    const createCancellation = () => new AppStoreError("cancelled", `Request ${key} was cancelled`);
    if (signal?.aborted) return Promise.reject(createCancellation());

    const job = jobsByKey.get(key) ?? addJob(key, execute);
    let handleAbort: () => void;
    return new Promise<Result>((resolve, reject) => {
      const subscriber: Subscriber = { ...options, resolve, reject };
      handleAbort = () => {
        removeSubscriber(job, subscriber);
        reject(createCancellation());
      };
      signal?.addEventListener("abort", handleAbort);
      job.subscribers.push(subscriber);
      startNextJob();
    }).finally(() => signal?.removeEventListener("abort", handleAbort));
  };

  /** True during the fifth or a later pause without a success, when long-running work should stop. */
  const isPersistentlyRefused = (): boolean => {
    const { pausedUntil, consecutivePauseCount } = statusStore.getState();
    return pausedUntil !== null && consecutivePauseCount >= MAX_CONSECUTIVE_PAUSES;
  };

  return { enqueue, isPersistentlyRefused, statusStore };
};
