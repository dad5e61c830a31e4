import fc from "fast-check";
import { extractKeywords } from "./extractKeywords";

fc.configureGlobal({ seed: 4, numRuns: 200 });

const FRAGMENTS = [
  "Rain",
  "radar",
  "the",
  "und",
  "家計簿",
  "アプリ",
  "の",
  "날씨",
  "’",
  " ",
  " ",
  ", ",
  "\n",
  "☔",
  "4.8",
];

const textArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: "grapheme" }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), size: "medium" }),
);

const extractDescription = (description: string) => extractKeywords({ title: "", subtitle: "", description });

test("a keyword has at least two characters and starts with a letter, a digit or an ideograph", () => {
  fc.assert(
    fc.property(textArbitrary, (description) => {
      for (const { text } of extractDescription(description)) {
        expect(text).toMatch(/^[\p{L}\p{N}\p{Script=Han}]\S+( \S{2,})?$/u);
      }
    }),
  );
});

test("a phrase with a space is no more frequent than either of its words", () => {
  fc.assert(
    fc.property(textArbitrary, (description) => {
      const counts = new Map(extractDescription(description).map(({ text, counts }) => [text, counts.description]));

      for (const [text, count] of counts) {
        for (const word of text.split(" ")) expect(counts.get(word)).toBeGreaterThanOrEqual(count);
      }
    }),
  );
});

test("repeating a text on a new line doubles every count", () => {
  fc.assert(
    fc.property(textArbitrary, (description) => {
      const expectedCounts = extractDescription(description).map(({ text, counts }) => [text, 2 * counts.description]);

      const keywords = extractDescription(`${description}\n${description}`);

      expect(keywords.map(({ text, counts }) => [text, counts.description])).toEqual(expectedCounts);
    }),
  );
});

test("line endings and padding do not change the keywords", () => {
  fc.assert(
    fc.property(textArbitrary, (description) => {
      const paddedDescription = `\ufeff ${description.replaceAll("\n", " \r\n")} `;

      expect(extractDescription(paddedDescription)).toEqual(extractDescription(description));
    }),
  );
});
