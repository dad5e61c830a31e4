import { p256 } from "@noble/curves/nist.js";
import { base64urlnopad } from "@scure/base";
import attempt from "lodash/attempt";
import memoize from "lodash/memoize";
import { gzip } from "pako";
import type { Clock } from "../../src/Device/Clock";
import type { SalesCredentials } from "../../src/Model/Sales/Credentials";
import type { SalesRow } from "../../src/Model/Sales/DaySummary";
import { parsePrivateKey } from "../../src/Model/Sales/PrivateKey";
import { getPacificDay, type ReportDay } from "../../src/Model/Sales/ReportDay";
import { HOUR_MS, SECOND_MS } from "../../src/Model/Time";
import type { FakeOutcome, FakeRequest, FakeResponse, FakeServer } from "./FakeHttp";
import { createErrorResponse, createSalesRow, serializeSalesReport } from "./SalesWireFormat";

const MAX_TOKEN_LIFETIME_SECONDS = 20 * 60;
const REQUIRED_FILTERS = { frequency: "DAILY", reportType: "SALES", reportSubType: "SUMMARY" };

export const createReportResponse = (rows: SalesRow[]): FakeResponse => ({
  status: 200,
  headers: { "content-type": "application/a-gzip", "content-encoding": "agzip" },
  body: gzip(serializeSalesReport(rows)),
});

/** Every known answer of App Store Connect other than a good report. */
export const SALES_FAULTS = {
  noSales: createErrorResponse(404, "NOT_FOUND", "There were no sales for the date specified."),
  pending: createErrorResponse(404, "NOT_FOUND", "Report is not available yet. Daily reports are available by 8 am."),
  invalidVendor: createErrorResponse(400, "PARAMETER_ERROR.INVALID", "Invalid vendor number specified. Try again."),
  outdatedVersion: createErrorResponse(400, "PARAMETER_ERROR.INVALID", "The latest version for this report is 1_1."),
  unauthorized: createErrorResponse(401, "NOT_AUTHORIZED", "Provide a properly configured and signed bearer token."),
  insufficientRole: createErrorResponse(403, "FORBIDDEN_ERROR", "The API key in use does not allow this request"),
  agreementMissing: createErrorResponse(
    403,
    "FORBIDDEN.REQUIRED_AGREEMENTS_MISSING_OR_EXPIRED",
    "This request requires an in-effect agreement that has not been signed or has expired.",
  ),
  rateLimited: {
    ...createErrorResponse(429, "RATE_LIMIT_EXCEEDED", "We've received too many requests for this API."),
    headers: { "retry-after": "30" },
  },
  serverError: createErrorResponse(500, "UNEXPECTED_ERROR", "An unexpected error occurred on the server side."),
  htmlNotFound: { status: 404, body: "<html><body>Not Found</body></html>" },
  truncatedReport: { status: 200, body: gzip(serializeSalesReport([createSalesRow()])).slice(0, -12) },
  malformedRow: createReportResponse([createSalesRow(), createSalesRow({ units: "n/a" })]),
  timeout: "timeout",
  disconnect: "disconnect",
} satisfies Record<string, FakeOutcome>;

type SalesFault = keyof typeof SALES_FAULTS;

type SalesRequest = FakeRequest & { day: ReportDay };

export type FakeSalesApi = FakeServer & {
  /** The only credentials that are accepted. Null revokes the key. */
  credentials: SalesCredentials | null;
  /** The time from the end of a Pacific day until its report is available. */
  publicationDelayMs: number;
  /** Every request received, oldest first. */
  requests: SalesRequest[];
  /** Assign a function to give days their rows. A day without rows answers "no sales". */
  getRows(day: ReportDay): SalesRow[];
  /** Assign a function to make requests fail. */
  getFault(request: SalesRequest): SalesFault | FakeResponse | null;
};

const hasValidSignature = memoize(
  (token: string, privateKey: string): boolean => {
    const parsedKey = parsePrivateKey(privateKey);
    const [header, claims, signature = ""] = token.split(".");
    const message = new TextEncoder().encode(`${header}.${claims}`);
    return (
      "secretKey" in parsedKey &&
      p256.verify(base64urlnopad.decode(signature), message, p256.getPublicKey(parsedKey.secretKey), { lowS: false })
    );
  },
  (token, privateKey) => token + privateKey,
);

/** Throws when `token` is not a JWT. */
const isTokenValid = (token: string, { issuerId, keyId, privateKey }: SalesCredentials, now: number): boolean => {
  const [header, claims] = token
    .split(".", 2)
    .map((segment) => JSON.parse(new TextDecoder().decode(base64urlnopad.decode(segment))));
  const nowSeconds = now / SECOND_MS;
  const isHeaderValid = header.alg === "ES256" && header.typ === "JWT" && header.kid === keyId;
  const isAddressedToApple = claims.iss === issuerId && claims.aud === "appstoreconnect-v1";
  const isCurrent =
    claims.iat <= nowSeconds && nowSeconds < claims.exp && claims.exp - claims.iat <= MAX_TOKEN_LIFETIME_SECONDS;
  return isHeaderValid && isAddressedToApple && isCurrent && hasValidSignature(token, privateKey);
};

const isReportRequest = ({ url, headers }: FakeRequest): boolean =>
  url.pathname === "/v1/salesReports" &&
  headers.accept === "application/a-gzip" &&
  Object.entries(REQUIRED_FILTERS).every(([name, value]) => url.searchParams.get(`filter[${name}]`) === value);

/** The salesReports endpoint. It verifies the token and the filters. */
export const createFakeSalesApi = (clock: Clock): FakeSalesApi => {
  const createResponse = (request: SalesRequest): FakeResponse => {
    const { credentials } = api;
    const token = request.headers.authorization?.replace(/^Bearer /, "") ?? "";
    if (!credentials || attempt(isTokenValid, token, credentials, clock.getNow()) !== true) {
      return SALES_FAULTS.unauthorized;
    }
    if (!isReportRequest(request)) return createErrorResponse(400, "PARAMETER_ERROR.INVALID", "Invalid parameters.");
    const vendorNumber = request.url.searchParams.get("filter[vendorNumber]") ?? "";
    if (!/^\d{8}$/.test(vendorNumber)) return SALES_FAULTS.invalidVendor;
    if (vendorNumber !== credentials.vendorNumber) return SALES_FAULTS.serverError;
    if (request.day >= getPacificDay(clock.getNow() - api.publicationDelayMs)) return SALES_FAULTS.pending;
    const rows = api.getRows(request.day);
    return rows.length > 0 ? createReportResponse(rows) : SALES_FAULTS.noSales;
  };

  const api: FakeSalesApi = {
    latencyMs: 0,
    credentials: null,
    publicationDelayMs: 8 * HOUR_MS,
    requests: [],
    getRows: () => [],
    getFault: () => null,
    handleRequest: (fakeRequest) => {
      const request = { ...fakeRequest, day: fakeRequest.url.searchParams.get("filter[reportDate]") ?? "" };
      api.requests.push(request);
      const fault = api.getFault(request);
      return typeof fault === "string" ? SALES_FAULTS[fault] : (fault ?? createResponse(request));
    },
  };
  return api;
};
