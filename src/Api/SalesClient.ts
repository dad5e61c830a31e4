import type { AxiosInstance, AxiosResponse } from "axios";
import type { SalesCredentials } from "../Model/Sales/Credentials";
import type { ReportDay } from "../Model/Sales/ReportDay";
import { SalesError } from "../Model/Sales/SalesError";
import type { SalesReport } from "../Model/Sales/SalesReport";
import { isWithinAge, MINUTE_MS, SECOND_MS } from "../Model/Time";
import { getRetryAfterMs } from "./RetryAfter";
import { getRequiredVersion, parseSalesResponse } from "./SalesResponses";
import { signSalesToken } from "./SalesToken";
import { isTimeoutError } from "./isTimeoutError";

export const SALES_API_URL = "https://api.appstoreconnect.apple.com";

const TIMEOUT_MS = 30 * SECOND_MS;
/** Half of the token's lifetime. Signing is slow on Hermes, so a batch shares one token. */
const TOKEN_REUSE_MS = 5 * MINUTE_MS;
const DEFAULT_PAUSE_MS = 5 * SECOND_MS;
/** A longer Retry-After fails the request instead of keeping the user waiting. */
const MAX_PAUSE_MS = MINUTE_MS;

/** App Store Connect's daily summary reports. Every failure is a `SalesError`, including an abort of `signal`. */
export const createSalesClient = (
  http: AxiosInstance,
  credentials: SalesCredentials,
  getNow: () => number,
  signal?: AbortSignal,
) => {
  let token: { value: string; signedAt: number } | null = null;
  let reportVersion: string | undefined;
  let rateLimitPause: Promise<void> = Promise.resolve();

  const getToken = (): string => {
    const now = getNow();
    if (!token || !isWithinAge(token.signedAt, now, TOKEN_REUSE_MS)) {
      token = { value: signSalesToken(credentials, now), signedAt: now };
    }
    return token.value;
  };

  const requestReport = async (day: ReportDay): Promise<AxiosResponse<ArrayBuffer>> => {
    await rateLimitPause;
    const headers = { Authorization: `Bearer ${getToken()}`, Accept: "application/a-gzip" };
    try {
      return await http.get<ArrayBuffer>("/v1/salesReports", {
        params: {
          "filter[frequency]": "DAILY",
          "filter[reportType]": "SALES",
          "filter[reportSubType]": "SUMMARY",
          "filter[vendorNumber]": credentials.vendorNumber,
          "filter[reportDate]": day,
          "filter[version]": reportVersion,
        },
        headers,
        responseType: "arraybuffer",
        timeout: TIMEOUT_MS,
        validateStatus: () => true,
        signal,
      });
    } catch (error) {
      throw new SalesError(isTimeoutError(error) ? "timeout" : "offline");
    }
  };

  /** Applies the version or pause that `response` requires to all later requests. True when a retry can succeed. */
  const prepareRetry = (response: AxiosResponse<ArrayBuffer>): boolean => {
    const requiredVersion = getRequiredVersion(response);
    if (requiredVersion) {
      reportVersion = requiredVersion;
      return true;
    }
    if (response.status === 429) {
      const pauseMs = getRetryAfterMs(response) ?? DEFAULT_PAUSE_MS;
      if (pauseMs > MAX_PAUSE_MS) return false;
      const pause = new Promise<void>((resolve) => setTimeout(resolve, pauseMs));
      rateLimitPause = rateLimitPause.then(() => pause);
      return true;
    }
    // Apple occasionally answers a valid token with 401.
    return response.status === 401;
  };

  /** Retries at most once for each HTTP status. */
  const fetchReport = async (day: ReportDay): Promise<SalesReport> => {
    const retriedStatuses = new Set<number>();
    let response = await requestReport(day);
    while (!retriedStatuses.has(response.status) && prepareRetry(response)) {
      retriedStatuses.add(response.status);
      response = await requestReport(day);
    }
    return parseSalesResponse(response);
  };

  return { fetchReport };
};
