import { extractKeywords, type ListingFields } from "./extractKeywords";
import type { KeywordKind } from "./Keyword";

const listKeywords = (kind: KeywordKind, description: string, fields: Partial<ListingFields> = {}) =>
  extractKeywords({ title: "", subtitle: "", description, ...fields })
    .filter((keyword) => keyword.kind === kind)
    .map(({ text }) => text);

const listWords = (description: string, fields?: Partial<ListingFields>) => listKeywords("word", description, fields);
const listPhrases = (description: string) => listKeywords("phrase", description);

test("counts a keyword per source, whatever its case", () => {
  const [keyword] = extractKeywords({ title: "Radar", subtitle: "RADAR", description: "radar. Radar." });

  expect(keyword).toEqual({ text: "radar", kind: "word", counts: { title: 1, subtitle: 1, description: 2 } });
});

describe("words", () => {
  test.each([
    ["splits at punctuation", "scan—sign,share", ["scan", "sign", "share"]],
    ["drops single characters", "vitamin c 𠮷 x2", ["vitamin", "x2"]],
    ["keeps an inner apostrophe, curly or straight", "baker’s baker's baker´s", ["baker's"]],
    ["drops quotes around a word", "‘daily’ 'streaks'", ["daily", "streaks"]],
    ["keeps a number whole", "10,000 steps, rated 4.8.", ["10,000", "steps", "rated", "4.8"]],
    ["drops emoji", "🌧️rain👨‍👩‍👧family 1️⃣ 🇯🇵 👍🏽", ["rain", "family"]],
    ["drops trademark signs", "Nimbus™ Radar®", ["nimbus", "radar"]],
    ["merges full-width and styled letters", "ＰＤＦ 𝗣𝗗𝗙 pdf", ["pdf"]],
    ["merges composed and decomposed accents", "café cafe\u0301", ["café"]],
    ["ignores soft hyphens and direction marks", "\u200efore\u00adcast forecast", ["forecast"]],
  ])("%s", (_name, description, expectedWords) => {
    expect(listWords(description)).toEqual(expectedWords);
  });
});

describe("addresses", () => {
  test.each([
    "https://example.com/terms?id=7&lang=en",
    "HTTP://EXAMPLE.COM",
    "www.example.museum",
    "help.example.com",
    "example.ly/privacy-policy",
    "first.last+tag@mail.example.org",
  ])("%s is not a keyword", (address) => {
    expect(listWords(`Support: ${address} today`)).toEqual(["support", "today"]);
  });

  test("keeps Japanese text that follows a URL without a space", () => {
    expect(listWords("https://example.com/helpから設定できます")).toEqual(["設定"]);
  });

  test("keeps a domain that is the app's name", () => {
    expect(listWords("", { title: "Tiles.io" })).toEqual(["tiles", "io"]);
  });

  test("keeps words around a full stop without a space", () => {
    expect(listWords("Scan fast.App included")).toEqual(["scan", "fast", "app", "included"]);
  });
});

describe("phrases", () => {
  test("are pairs of adjacent words", () => {
    expect(listPhrases("live rain\u00a0 radar")).toEqual(["live rain", "rain radar"]);
  });

  test.each([
    ["punctuation", "rain, radar"],
    ["a dash", "rain - radar"],
    ["a line break", "rain\r\nradar"],
    ["a stop-word", "rain and radar"],
    ["a single character", "rain x radar"],
    ["an emoji", "rain ☔ radar"],
    ["a URL", "rain https://example.com radar"],
  ])("do not cross %s", (_name, description) => {
    expect(listPhrases(description)).toEqual([]);
  });

  test("do not cross from one field to the next", () => {
    expect(listKeywords("phrase", "maps", { title: "rain", subtitle: "radar" })).toEqual([]);
  });
});

describe("stop-words", () => {
  test("are dropped from English", () => {
    expect(listWords("The forecast was in your pocket, and it will be")).toEqual(["forecast", "pocket"]);
  });

  test("include contractions with a curly apostrophe", () => {
    expect(listWords("You’ll see it’s raining")).toEqual(["see", "raining"]);
  });

  test("are dropped from English that has an accented word", () => {
    expect(listWords("Find the best coffee with your friends.\nA café in town")).not.toContain("in");
  });

  test.each([
    ["German", "Was die App will, war am Tag so klar wie nie", ["was", "die", "will", "war", "am", "so"]],
    ["Dutch", "Het weer is goed of slecht", ["is", "of"]],
    ["French", "On achète de l'or pour vous", ["on"]],
    ["Danish", "Vejret for to dage og mere", ["for", "to"]],
    ["Finnish", "Sää on tänään hyvä", ["on"]],
  ])("are kept in %s", (_language, description, expectedWords) => {
    expect(listWords(description)).toEqual(expect.arrayContaining(expectedWords));
  });

  test("are kept in a title without marker words when the description is German", () => {
    expect(listWords("Das Wetter für dich", { title: "Was will Max" })).toContain("will");
  });

  test("are kept in a German subtitle of an English listing", () => {
    const words = listWords("The forecast that you can trust", { subtitle: "Was das Wetter will" });

    expect(words).toEqual(["was", "das", "wetter", "will", "forecast", "trust"]);
  });

  test("are dropped from an English line of a German listing", () => {
    const words = listWords("Das Wetter für dich und mich\nRead the terms of use");

    expect(words.slice(-3)).toEqual(["read", "terms", "use"]);
  });
});

describe("scripts", () => {
  test("splits Korean at spaces and punctuation only", () => {
    expect(listWords("iPhone으로 가계부를 쉽게, 수입ㆍ지출")).toEqual([
      "iphone으로",
      "가계부를",
      "쉽게",
      "수입",
      "지출",
    ]);
  });

  test("splits Japanese where the script changes and drops hiragana", () => {
    expect(listWords("毎日の家計簿アプリでレシートをCSV出力します")).toEqual([
      "毎日",
      "家計簿",
      "アプリ",
      "レシート",
      "csv",
      "出力",
    ]);
  });

  test("joins a Japanese phrase without a space, and not across hiragana", () => {
    expect(listPhrases("毎日の家計簿アプリです")).toEqual(["家計簿アプリ"]);
  });

  test("treats a kanji-only title as Japanese when the description is", () => {
    expect(listWords("かんたんです", { title: "家計簿" })).toEqual(["家計簿"]);
  });

  test("merges half-width and full-width katakana", () => {
    expect(listWords("ﾚｰﾀﾞｰとレーダー")).toEqual(["レーダー"]);
  });

  test("splits Chinese into character pairs within punctuation", () => {
    expect(listWords("天气预报，雷达")).toEqual(["天气", "气预", "预报", "雷达"]);
  });

  test("forms no phrase from Chinese pairs", () => {
    expect(listPhrases("Nimbus天气预报Pro")).toEqual([]);
  });

  test.each([
    ["Thai", "พยากรณ์อากาศ ประจำวัน", ["พยากรณ์อากาศ", "ประจำวัน"]],
    ["Hindi", "मौसम की जानकारी", ["मौसम", "की", "जानकारी"]],
    ["Persian", "پیش\u200cبینی هوا", ["پیش\u200cبینی", "هوا"]],
    ["Turkish", "İzle izle", ["izle"]],
  ])("keeps %s words whole", (_language, description, expectedWords) => {
    expect(listWords(description)).toEqual(expectedWords);
  });
});
