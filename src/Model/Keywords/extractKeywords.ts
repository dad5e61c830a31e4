import { KEYWORD_SOURCES, type Keyword, type KeywordKind, type KeywordSource } from "./Keyword";
import { normalizeText } from "./Normalization";
import { ENGLISH_STOP_WORDS, isEnglishLine, isEnglishListing } from "./StopWords";
import { isJapaneseText, tokenizeLine, type Token } from "./Tokens";

export type ListingFields = Record<KeywordSource, string>;

type Line = { source: KeywordSource; tokens: Token[] };

const MIN_WORD_LENGTH = 2;
const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]+/;

const getWords = ({ tokens }: Line): string[] => tokens.map((token) => token.text);

const tokenizeFields = (fields: ListingFields): Line[] => {
  const texts = KEYWORD_SOURCES.map((source) => ({ source, text: normalizeText(fields[source], fields.title) }));
  const isJapanese = isJapaneseText(texts.map(({ text }) => text).join(""));
  return texts.flatMap(({ source, text }) =>
    text.split(LINE_BREAK_PATTERN).map((line) => ({ source, tokens: tokenizeLine(line, isJapanese) })),
  );
};

const isKeyword = (word: string, isEnglish: boolean): boolean =>
  [...word].length >= MIN_WORD_LENGTH && !(isEnglish && ENGLISH_STOP_WORDS.has(word));

/** The words and two-word phrases of a listing in order of first occurrence, the title's first. */
export const extractKeywords = (fields: ListingFields): Keyword[] => {
  const keywords = new Map<string, Keyword>();
  const countOccurrence = (text: string, kind: KeywordKind, source: KeywordSource) => {
    const keyword = keywords.get(text) ?? { text, kind, counts: { title: 0, subtitle: 0, description: 0 } };
    keyword.counts[source] += 1;
    keywords.set(text, keyword);
  };

  const lines = tokenizeFields(fields);
  const isListingEnglish = isEnglishListing(lines.flatMap(getWords));
  for (const line of lines) {
    const isEnglish = isEnglishLine(getWords(line), isListingEnglish);
    let previousWord: string | null = null;
    for (const { text, separator } of line.tokens) {
      if (!isKeyword(text, isEnglish)) {
        previousWord = null;
        continue;
      }
      countOccurrence(text, "word", line.source);
      if (previousWord !== null && separator !== null) {
        countOccurrence(previousWord + separator + text, "phrase", line.source);
      }
      previousWord = text;
    }
  }
  return [...keywords.values()];
};
