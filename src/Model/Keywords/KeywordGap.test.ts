import { extractKeywords } from "./extractKeywords";
import { findKeywordGaps } from "./KeywordGap";

const createApp = (title: string, description: string) => ({
  app: { id: title, name: title, iconUrl: null },
  keywords: extractKeywords({ title, subtitle: "", description }),
});

const OWN_KEYWORDS = createApp("Nimbus", "Radar").keywords;
const GUST = createApp("Gust", "Wind, wind, wind, tides, radar");
const TIDES = createApp("Tides", "Radar");

test("lists what the app lacks, by number of competitors and then by count", () => {
  const gaps = findKeywordGaps(OWN_KEYWORDS, [GUST, TIDES], { source: null, kind: null });

  expect(gaps.map(({ text }) => text)).toEqual(["tides", "wind", "gust"]);
});

test("combines the counts and sources of the competitors", () => {
  const [gap] = findKeywordGaps(OWN_KEYWORDS, [GUST, TIDES], { source: null, kind: null });

  expect(gap).toEqual({
    text: "tides",
    count: 2,
    sources: ["title", "description"],
    competitors: [GUST.app, TIDES.app],
  });
});

test("a keyword in another source of the app is not a gap under a source filter", () => {
  expect(findKeywordGaps(OWN_KEYWORDS, [createApp("Radar", "")], { source: "title", kind: null })).toEqual([]);
});
