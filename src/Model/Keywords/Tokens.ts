import range from "lodash/range";

export type Token = {
  text: string;
  /** What joins this token to the previous one in a phrase, or null when the two cannot form one. */
  separator: " " | "" | null;
};

const HAN = String.raw`\p{Script=Han}`;
const KATAKANA = String.raw`\p{Script=Katakana}`;
const KANA = String.raw`\p{Script=Hiragana}${KATAKANA}ー`;
/** A letter or digit of a script that separates its words with spaces. */
const LETTER = String.raw`(?![${HAN}${KANA}])[\p{L}\p{N}]`;
/** What does not end a word: a combining mark, the Persian non-joiner, an inner apostrophe or a digit separator. */
const WORD_INFIX = String.raw`\p{M}|\u200c|'(?=${LETTER})|(?<=\d)[.,](?=\d)`;

/** Hiragana matches no alternative, so it separates tokens as punctuation does. */
const TOKEN_PATTERN = new RegExp(`(${HAN}+)|${KATAKANA}[${KATAKANA}ー]*|${LETTER}(?:${LETTER}|${WORD_INFIX})*`, "gu");
const HAN_PATTERN = new RegExp(HAN, "gu");
const KANA_PATTERN = new RegExp(`[${KANA}]`, "gu");

/** Japanese has more kana than kanji, while Chinese uses kana only in a quoted name. */
const MAX_KANJI_PER_KANA = 4;

export const isJapaneseText = (text: string): boolean =>
  (text.match(HAN_PATTERN)?.length ?? 0) <= MAX_KANJI_PER_KANA * (text.match(KANA_PATTERN)?.length ?? 0);

export const hasThaiText = (text: string): boolean => /\p{Script=Thai}/u.test(text);

const getSeparator = (gap: string): Token["separator"] => {
  if (gap === "") return "";
  return gap.trim() === "" ? " " : null;
};

/** Overlapping pairs, which form no phrases. A single character is returned as it is. */
const splitIntoPairs = (hanText: string): Token[] => {
  const characters = [...hanText];
  return range(Math.max(characters.length - 1, 1)).map((index) => ({
    text: characters.slice(index, index + 2).join(""),
    separator: null,
  }));
};

/** Splits one normalized line. A run of Han characters is one token in Japanese, and pairs in Chinese. */
export const tokenizeLine = (line: string, isJapanese: boolean): Token[] => {
  const tokens: Token[] = [];
  let previousEndIndex: number | null = null;
  for (const { 0: text, 1: hanText, index } of line.matchAll(TOKEN_PATTERN)) {
    if (hanText !== undefined && !isJapanese) {
      tokens.push(...splitIntoPairs(hanText));
      previousEndIndex = null;
    } else {
      const separator = previousEndIndex === null ? null : getSeparator(line.slice(previousEndIndex, index));
      tokens.push({ text, separator });
      previousEndIndex = index + text.length;
    }
  }
  return tokens;
};
