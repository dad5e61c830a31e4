/** Replaces removed text, so that no phrase spans it. */
const PHRASE_BOUNDARY = "|";

const APOSTROPHE_PATTERN = /[’‘ʼ´`′]/g;
/** Symbols, emoji modifiers and the Hangul middle dot, which NFKC would turn into letters: "™" becomes "TM". */
const SYMBOL_PATTERN = /\p{So}|\ufe0e|\ufe0f|\u20e3|\u318d/gu;
/** Invisible formatting characters, except the non-joiner that is part of Persian spelling. */
const INVISIBLE_PATTERN = /(?!\u200c)\p{Cf}/gu;

// A URL ends at the first non-ASCII character, since Japanese and Chinese text can follow it without a space.
// The bounded quantifiers keep the matching time linear.
const URL_PATTERN = /\b(?:[a-z][a-z-]{1,15}:\/\/|mailto:|www\.)[!-~]+|[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63})+/gi;
/** Case-sensitive, so that a missing space between sentences ("fast.App Store") is not a domain. */
const BARE_DOMAIN_PATTERN =
  /\b(?:[\w-]{1,63}\.){1,4}(?:[a-z]{2,10}\/[!-~]+|(?:com|net|org|info|io|app|dev|ai|co|me|tv|gg|eu|uk|de|fr|jp|kr|cn|ru|br|au|ca)\b)/g;

const normalizeCharacters = (text: string): string =>
  text
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(SYMBOL_PATTERN, PHRASE_BOUNDARY)
    .replace(/\u200b/g, " ")
    .replace(INVISIBLE_PATTERN, "")
    .normalize("NFKC")
    // NFKC splits the Thai vowel SARA AM in two, which is not how it is typed.
    .replace(/\u0e4d\u0e32/g, "\u0e33");

/**
 * Lower-cases `text`, unifies its character variants, and removes its URLs and e-mail addresses.
 * A domain that occurs in `title` is the app's name, and stays.
 */
export const normalizeText = (text: string, title: string): string =>
  normalizeCharacters(text)
    .replace(URL_PATTERN, PHRASE_BOUNDARY)
    .replace(BARE_DOMAIN_PATTERN, (domain) =>
      title.toLowerCase().includes(domain.toLowerCase()) ? domain : PHRASE_BOUNDARY,
    )
    .toLowerCase()
    // The Turkish "İ" lower-cases to "i" and a combining dot.
    .replace(/i\u0307/g, "i");
