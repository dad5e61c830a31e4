import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseListings } from "../../src/Api/AppStoreResponses";
import { extractKeywords } from "../../src/Model/Keywords/extractKeywords";
import { filterKeywords } from "../../src/Model/Keywords/Keyword";

/** The keywords of each app in a captured search response, most frequent first. */
const loadKeywordLists = (fileName: string, country: string): string[][] => {
  const samplesDirectory = process.env.APPLE_SAMPLES_DIR;
  if (!samplesDirectory) throw new Error("APPLE_SAMPLES_DIR must name the directory of captured responses");
  const body = JSON.parse(readFileSync(join(samplesDirectory, "feeds", fileName), "utf8"));
  return parseListings(body, country).map(({ name, description }) => {
    const keywords = extractKeywords({ title: name, subtitle: "", description });
    return filterKeywords(keywords, { source: null, kind: null }).map(({ text }) => text);
  });
};

describe("Japanese listings", () => {
  const loadJapaneseLists = () => loadKeywordLists("search-jp-iphone-kakeibo.json", "JP");

  test("have 家計簿 among the top ten keywords of each app", () => {
    const hasKeyword = loadJapaneseLists().map((keywords) => keywords.slice(0, 10).includes("家計簿"));

    expect(hasKeyword).toEqual([true, true, true, true, true]);
  });

  test("have no sentence as a keyword", () => {
    const sentences = loadJapaneseLists()
      .flat()
      .filter((keyword) => keyword.length > 24 || /[\p{Script=Hiragana}。、]/u.test(keyword));

    expect(sentences).toEqual([]);
  });
});

describe("English listings", () => {
  const loadEnglishLists = () => loadKeywordLists("search-us-iphone-photo-editor.json", "US");

  test("lead with the word and the phrase that the description repeats", () => {
    expect(loadEnglishLists()[4]?.slice(0, 3)).toEqual(["photo", "editor", "photo editor"]);
  });

  test("have no stop-word and no part of a URL as a keyword", () => {
    const keywords = loadEnglishLists().flat();

    expect(keywords.filter((keyword) => /^(the|and|to|of|in|for|https?|www|com)$/.test(keyword))).toEqual([]);
  });
});

test("Korean listings keep their words whole", () => {
  expect(loadKeywordLists("search-kr-iphone-2020.json", "KR").flat()).toContain("단어장");
});
