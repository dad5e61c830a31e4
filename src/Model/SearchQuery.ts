import { isStorefront, type CountryCode } from "./Country";
import { UserError } from "./Errors";
import { appIdSchema } from "./StoreApp";

export const MAX_QUERY_LENGTH = 500;
const MAX_RECENT_SEARCHES = 8;
/** Bare digits shorter than this are a name, such as "2048"; real App Store ids have nine or more. */
const MIN_BARE_ID_LENGTH = 6;

type SearchQuery =
  | { kind: "term"; term: string }
  /** `country` is the storefront that a pasted URL names. */
  | { kind: "id"; appId: string; country: CountryCode | null }
  | { kind: "bundleId"; bundleId: string };

// Not anchored: the share sheet copies the app's name in front of its URL.
const STORE_URL_PATTERN = /(?:apps|itunes)\.apple\.com\/(?:([a-z]{2})\/)?(\S*)/i;
const URL_APP_ID_PATTERN = /(?:^|\/)app\/(?:[^/?#]+\/)?(?:id)?(\d+)(?![\w%-])/i;
const APP_ID_PATTERN = /^(?:id ?)?(\d+)$/i;
const BUNDLE_ID_PATTERN = /^[a-z][a-z0-9-]*(?:\.[a-z0-9-]+)+$/i;

/** Folds full-width characters, drops the invisible marks that come with copied text, and collapses white space. */
export const normalizeQuery = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, "")
    .replace(/\s+/g, " ")
    .trim();

const isAppId = (text: string | undefined): text is string => appIdSchema.safeParse(text).success;

/** Classifies a normalized, non-empty query. Throws a `UserError` for one that cannot be searched. */
export const parseSearchQuery = (text: string): SearchQuery => {
  if (text.length > MAX_QUERY_LENGTH) throw new UserError(`A search can have up to ${MAX_QUERY_LENGTH} characters.`);

  const urlMatch = STORE_URL_PATTERN.exec(text);
  if (urlMatch) {
    const appId = URL_APP_ID_PATTERN.exec(urlMatch[2] ?? "")?.[1];
    if (!isAppId(appId)) throw new UserError("This App Store link doesn't point to an app.");
    const country = urlMatch[1]?.toUpperCase() ?? "";
    return { kind: "id", appId, country: isStorefront(country) ? country : null };
  }

  const appId = APP_ID_PATTERN.exec(text)?.[1];
  const isShortNumber = text === appId && text.length < MIN_BARE_ID_LENGTH;
  if (isAppId(appId) && !isShortNumber) return { kind: "id", appId, country: null };
  return BUNDLE_ID_PATTERN.test(text) ? { kind: "bundleId", bundleId: text } : { kind: "term", term: text };
};

export const addRecentSearch = (recentSearches: readonly string[], text: string): string[] =>
  [text, ...recentSearches.filter((recent) => recent.toLowerCase() !== text.toLowerCase())].slice(
    0,
    MAX_RECENT_SEARCHES,
  );
