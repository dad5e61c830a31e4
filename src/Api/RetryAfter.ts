import type { AxiosResponse } from "axios";
import { MINUTE_MS, SECOND_MS } from "../Model/Time";

const MAX_RETRY_AFTER_MS = 10 * MINUTE_MS;

/** The Retry-After header in milliseconds, or undefined unless it is a positive number of seconds. */
export const getRetryAfterMs = (response: AxiosResponse): number | undefined => {
  const secondCount = Number(response.headers["retry-after"]);
  return secondCount > 0 ? Math.min(secondCount * SECOND_MS, MAX_RETRY_AFTER_MS) : undefined;
};
