import orderBy from "lodash/orderBy";
import type { StoreApp } from "../StoreApp";
import { filterKeywords, KEYWORD_SOURCES, type Keyword, type KeywordFilter, type KeywordMatch } from "./Keyword";

type CompetitorApp = Pick<StoreApp, "id" | "name" | "iconUrl">;

export type CompetitorKeywords = { app: CompetitorApp; keywords: Keyword[] };

/** `count` and `sources` are combined over `competitors`. */
export type KeywordGap = KeywordMatch & { competitors: CompetitorApp[] };

/**
 * The competitors' keywords that match `filter` and occur in no source of `ownKeywords`.
 * Ordered by the number of competitors, then by count.
 */
export const findKeywordGaps = (
  ownKeywords: readonly Keyword[],
  competitors: readonly CompetitorKeywords[],
  filter: KeywordFilter,
): KeywordGap[] => {
  const ownTexts = new Set(ownKeywords.map(({ text }) => text));
  const gaps = new Map<string, KeywordGap>();
  for (const { app, keywords } of competitors) {
    for (const { text, count, sources } of filterKeywords(keywords, filter)) {
      if (ownTexts.has(text)) continue;
      const gap = gaps.get(text) ?? { text, count: 0, sources: [], competitors: [] };
      gaps.set(text, {
        text,
        count: gap.count + count,
        sources: KEYWORD_SOURCES.filter((source) => gap.sources.includes(source) || sources.includes(source)),
        competitors: [...gap.competitors, app],
      });
    }
  }
  return orderBy([...gaps.values()], [(gap) => gap.competitors.length, "count"], ["desc", "desc"]);
};
