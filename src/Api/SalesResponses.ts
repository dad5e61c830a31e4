import attempt from "lodash/attempt";
import * as z from "zod";
import { summarizeDay } from "../Model/Sales/DaySummary";
import { SalesError } from "../Model/Sales/SalesError";
import type { SalesReport } from "../Model/Sales/SalesReport";
import { parseCompressedReport } from "./SalesReportParser";

type SalesResponse = { status: number; data: ArrayBuffer };

const errorBodySchema = z.object({
  errors: z.array(z.object({ code: z.string().nullish(), detail: z.string().nullish() })),
});

/** The codes and details of a JSON error body, or "" for any other body, such as a proxy's HTML page. */
const readErrorText = ({ data }: SalesResponse): string => {
  const body = errorBodySchema.safeParse(attempt((): unknown => JSON.parse(new TextDecoder().decode(data))));
  return body.data?.errors.map(({ code, detail }) => `${code} ${detail}`).join("\n") ?? "";
};

/** The report version that an HTTP 400 response asks for, if any. */
export const getRequiredVersion = (response: SalesResponse): string | undefined =>
  response.status === 400 ? /latest version\D*(\d+_\d+)/i.exec(readErrorText(response))?.[1] : undefined;

const createResponseError = (status: number, errorText: string): SalesError => {
  if (status === 400 && /vendor number/i.test(errorText)) return new SalesError("invalidVendor");
  if (status === 401) return new SalesError("rejected");
  if (status === 403 && errorText.includes("REQUIRED_AGREEMENTS")) return new SalesError("agreementMissing");
  if (status === 403 && errorText.includes("FORBIDDEN")) return new SalesError("insufficientRole");
  if (status === 429) return new SalesError("rateLimited");
  if (status >= 500) return new SalesError("serverError");
  return new SalesError("unexpectedResponse", `Its status was ${status}.`);
};

/** Throws a `SalesError` for a failure. A 404 counts as zero only when Apple says that there were no sales. */
export const parseSalesResponse = (response: SalesResponse): SalesReport => {
  const { status, data } = response;
  if (status === 200)
    return { status: "published", summary: summarizeDay(parseCompressedReport(new Uint8Array(data))) };
  const errorText = readErrorText(response);
  if (status === 404 && /no sales/i.test(errorText)) return { status: "published", summary: summarizeDay([]) };
  if (status === 404 && /not available yet/i.test(errorText)) return { status: "pending" };
  throw createResponseError(status, errorText);
};
