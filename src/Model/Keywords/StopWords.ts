import sumBy from "lodash/sumBy";

const createWordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

export const ENGLISH_STOP_WORDS = createWordSet(`
  about above across after again against all along already also although am among an and another any are aren't as at
  be because been before being below between both but by can can't cannot could couldn't did didn't do does doesn't
  doing don't down during each either else etc even ever every few for from further had hadn't has hasn't have haven't
  having he he'd he'll he's her here here's hers herself him himself his how how's however i'd i'll i'm i've if in into
  is isn't it it'll it's its itself just let's may me might more most much must mustn't my myself neither no nor not of
  off on once only onto or other our ours ourselves out over own per same shall she she'd she'll she's should shouldn't
  so some such than that that's the their theirs them themselves then there there's these they they'd they'll they're
  they've this those though through to too under unless until up upon us very via was wasn't we we'd we'll we're we've
  were weren't what what's whatever when whenever where where's wherever whether which while who who's whom whose why
  will with within without won't would wouldn't yet you you'd you'll you're you've your yours yourself yourselves
`);

/** Frequent in English and rare elsewhere, unlike "for" (Danish), "is" (Dutch), "to" (Polish) and "was" (German). */
const ENGLISH_MARKERS = createWordSet(`
  about and any can every from how it's its our that the their they this what when where which with without you
  you're your
`);

/** Frequent in one language and not English words. Languages with few ASCII-only words need no entry. */
const FOREIGN_MARKERS = createWordSet(`
  auch auf das dein deine dem der dich dir ein eine einen für ich ist nicht oder sie und wie wir zu
  een het jouw naar niet ook voor zijn
  att av dine ditt eller ikke inte och og på som til
  avec dans des les pour sur une vos votre vous
  anche che degli della il nel più sono tua tuo tuoi
  como las más não para por que seu seus sua tus uma una você
  anda dengan dari kamu untuk yang
  ang iyong mga kwa että jest oraz sau și
`);

const NON_ASCII_PATTERN = /[^ -~]/;

/** Positive for English, negative for another language, and 0 when the marker words do not decide. */
const scoreMarkers = (words: readonly string[]): number =>
  sumBy(words, (word) => Number(ENGLISH_MARKERS.has(word)) - Number(FOREIGN_MARKERS.has(word)));

/** Apple's lookup does not name the language, and a storefront shows English when an app has no translation. */
export const isEnglishListing = (words: readonly string[]): boolean =>
  scoreMarkers(words) >= words.filter((word) => NON_ASCII_PATTERN.test(word)).length;

/** A listing can mix languages, so a line's own marker words override the language of the listing. */
export const isEnglishLine = (words: readonly string[], isListingEnglish: boolean): boolean => {
  const score = scoreMarkers(words);
  return score === 0 ? isListingEnglish : score > 0;
};
