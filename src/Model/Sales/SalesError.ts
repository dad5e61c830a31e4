import { UserError } from "../Errors";

const MESSAGES = {
  rejected: "Credentials rejected. The key may be revoked, an ID mistyped, or your phone's clock wrong.",
  insufficientRole: "This key can't read sales. Make a Team key with the Sales and Reports, Finance or Admin role.",
  agreementMissing: "Your Account Holder needs to accept a new agreement in App Store Connect, under Business.",
  invalidVendor: "Apple doesn't recognize this vendor number. Copy it from Payments and Financial Reports.",
  keyMissing: "Your key is no longer in this phone's keychain. Keys don't move to a new phone.",
  rateLimited: "App Store Connect is limiting requests. Try again in a few minutes.",
  serverError: "App Store Connect had an error. Either it's down, or the vendor number belongs to another team.",
  offline: "App Store Connect can't be reached. Check your connection.",
  timeout: "App Store Connect took too long to answer.",
  unexpectedResponse: "App Store Connect sent an unexpected answer.",
  malformedReport: "Apple's report couldn't be read.",
} as const;

type SalesErrorKind = keyof typeof MESSAGES;

/** Never holds a request, a response or a cause: those carry the token and the vendor number. */
export class SalesError extends UserError {
  override name = "SalesError";

  /** `detail` is a sentence for the user that follows the message of `kind`. */
  constructor(
    readonly kind: SalesErrorKind,
    detail?: string,
  ) {
    super(detail ? `${MESSAGES[kind]} ${detail}` : MESSAGES[kind]);
  }
}

const CREDENTIAL_KINDS: readonly SalesErrorKind[] = ["rejected", "insufficientRole", "invalidVendor", "keyMissing"];

const SINGLE_REQUEST_KINDS: readonly SalesErrorKind[] = [
  "serverError",
  "offline",
  "timeout",
  "unexpectedResponse",
  "malformedReport",
];

/** True when the request can succeed only with other credentials. */
export const isCredentialError = (error: unknown): boolean =>
  error instanceof SalesError && CREDENTIAL_KINDS.includes(error.kind);

export const isConnectionError = (error: unknown): boolean =>
  error instanceof SalesError && (error.kind === "offline" || error.kind === "timeout");

/** True when the request for another day can still succeed. */
export const isSingleRequestError = (error: unknown): boolean =>
  error instanceof SalesError && SINGLE_REQUEST_KINDS.includes(error.kind);
