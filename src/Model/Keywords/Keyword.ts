import orderBy from "lodash/orderBy";

export const KEYWORD_SOURCES = ["title", "subtitle", "description"] as const;
export type KeywordSource = (typeof KEYWORD_SOURCES)[number];

export const SOURCE_NAMES: Record<KeywordSource, string> = {
  title: "Title",
  subtitle: "Subtitle",
  description: "Description",
};

/** The App Store's limit for a title and for a subtitle. */
export const FIELD_CHARACTER_LIMIT = 30;

export type KeywordKind = "word" | "phrase";

export type Keyword = { text: string; kind: KeywordKind; counts: Record<KeywordSource, number> };

/** A null member matches every keyword. */
export type KeywordFilter = { source: KeywordSource | null; kind: KeywordKind | null };

export type KeywordMatch = {
  text: string;
  /** The occurrences in the filter's source, or in all sources. */
  count: number;
  /** Every source that has the keyword, whatever the filter. */
  sources: KeywordSource[];
};

/** Counts composed code points, so an accented letter or a simple emoji is one character. */
export const countCharacters = (text: string): number => [...text.normalize("NFC")].length;

/** Most frequent first. Equal counts keep the order of `keywords`. */
export const filterKeywords = (keywords: readonly Keyword[], { source, kind }: KeywordFilter): KeywordMatch[] => {
  const matches = keywords
    .filter((keyword) => kind === null || keyword.kind === kind)
    .map(({ text, counts }) => ({
      text,
      count: source === null ? counts.title + counts.subtitle + counts.description : counts[source],
      sources: KEYWORD_SOURCES.filter((candidate) => counts[candidate] > 0),
    }))
    .filter(({ count }) => count > 0);
  return orderBy(matches, "count", "desc");
};

/** One keyword and its count a line, separated by a tab, so that a spreadsheet pastes them as two columns. */
export const formatKeywordList = (matches: readonly KeywordMatch[]): string =>
  matches.map(({ text, count }) => `${text}\t${count}`).join("\n");
