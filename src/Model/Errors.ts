type AppStoreErrorKind =
  | "offline"
  | "timeout"
  /** HTTP 403 or 429. */
  | "refused"
  /** Any other HTTP error status. */
  | "http"
  /** A body that is not the expected JSON, or a chart that is implausibly empty. */
  | "malformed"
  /** Apple publishes no such feed. */
  | "unavailable"
  | "cancelled";

export class AppStoreError extends Error {
  override name = "AppStoreError";

  constructor(
    readonly kind: AppStoreErrorKind,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export const isAppStoreError = (error: unknown, kind: AppStoreErrorKind): error is AppStoreError =>
  error instanceof AppStoreError && error.kind === kind;

/** A broken rule or a bad input. `message` is written for the user and displayed as is. */
export class UserError extends Error {
  override name = "UserError";
}

const APP_STORE_MESSAGES: Record<AppStoreErrorKind, string> = {
  offline: "The App Store can't be reached. Check your connection.",
  timeout: "The App Store took too long to answer.",
  refused: "The App Store is limiting requests. Try again in a minute.",
  http: "The App Store is having trouble right now.",
  malformed: "The App Store sent an incomplete answer.",
  unavailable: "Apple doesn't publish this chart.",
  cancelled: "The request was stopped.",
};

// SQLITE_FULL, POSIX ENOSPC and Foundation's NSFileWriteOutOfSpaceError reach JavaScript only as message text.
const DISK_FULL_PATTERN = /disk is full|no space left|enough space|out of space/i;

/** One sentence for the user about any error that a service can throw. */
export const describeError = (error: unknown): string => {
  if (error instanceof UserError) return error.message;
  if (error instanceof AppStoreError) return APP_STORE_MESSAGES[error.kind];
  if (error instanceof Error && DISK_FULL_PATTERN.test(error.message)) {
    return "Your phone's storage is full. Free some space and try again.";
  }
  return "Something went wrong. Please try again.";
};
