import { extractKeywords } from "./extractKeywords";
import { countCharacters, filterKeywords } from "./Keyword";

const KEYWORDS = extractKeywords({ title: "Rain Radar", subtitle: "Alerts", description: "Maps, radar, radar." });

test("orders by count, and equal counts by title, subtitle and description", () => {
  const matches = filterKeywords(KEYWORDS, { source: null, kind: null });

  expect(matches.map(({ text, count }) => `${text} ${count}`)).toEqual([
    "radar 3",
    "rain 1",
    "rain radar 1",
    "alerts 1",
    "maps 1",
  ]);
});

test("a source filter counts that source only, and still names the others", () => {
  expect(filterKeywords(KEYWORDS, { source: "description", kind: null })).toEqual([
    { text: "radar", count: 2, sources: ["title", "description"] },
    { text: "maps", count: 1, sources: ["description"] },
  ]);
});

test("a kind filter keeps phrases only", () => {
  expect(filterKeywords(KEYWORDS, { source: null, kind: "phrase" }).map(({ text }) => text)).toEqual(["rain radar"]);
});

test("counts an emoji and a decomposed accent as one character each", () => {
  expect(countCharacters("Cafe\u0301 🌧")).toBe(6);
});
