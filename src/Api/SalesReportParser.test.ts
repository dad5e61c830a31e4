import { gzipSync } from "node:zlib";
import fc from "fast-check";
import attempt from "lodash/attempt";
import { createSalesRow, serializeSalesReport } from "../../test/fakes/SalesWireFormat";
import { SalesError } from "../Model/Sales/SalesError";
import { parseCompressedReport, parseReportText } from "./SalesReportParser";
import { parseSalesResponse } from "./SalesResponses";

const ROWS = [
  createSalesRow({ title: '27" Ruler – 定規', units: "12" }),
  createSalesRow({ units: "-1.00", unitProceeds: ".7", currency: "USD" }),
];
const REPORT = serializeSalesReport(ROWS);

const mapCells = (transform: (cells: string[]) => string[]) =>
  REPORT.replace(/.+/g, (line) => transform(line.split("\t")).join("\t"));

test.each([
  ["as Apple writes it", REPORT],
  ["with reordered columns", mapCells((cells) => cells.reverse())],
  ["with an unknown column", mapCells((cells) => ["New", ...cells])],
  ["with trailing spaces in cells", mapCells((cells) => cells.map((cell) => `${cell}  `))],
  ["with CRLF and blank lines", REPORT.replaceAll("\n", "\r\n\r\n")],
  ["with a BOM", `\uFEFF${REPORT}`],
])("reads a report %s", (_name, text) => {
  expect(parseCompressedReport(gzipSync(text))).toEqual(ROWS);
});

test("reads every gzip member, also when one ends inside a character", () => {
  const bytes = Buffer.from(REPORT);
  const splitIndex = bytes.indexOf("定") + 1;
  const members = [bytes.subarray(0, 40), bytes.subarray(40, splitIndex), bytes.subarray(splitIndex)];

  expect(parseCompressedReport(Buffer.concat(members.map((member) => gzipSync(member))))).toEqual(ROWS);
});

test("names a missing column", () => {
  expect(() => parseReportText(REPORT.replace("Developer Proceeds", "Royalty"))).toThrow(
    "Apple's report couldn't be read. It has no “Developer Proceeds” column.",
  );
});

test.each([
  [{ units: "" }, "Line 4 has no valid “Units”."],
  [{ units: "1e3" }, "Line 4 has no valid “Units”."],
  [{ unitProceeds: "1,50" }, "Line 4 has no valid “Developer Proceeds”."],
  [{ unitProceeds: "1.50" }, "Line 4 has proceeds but no “Currency of Proceeds”."],
  [{ currency: "$" }, "Line 4 has no valid “Currency of Proceeds”."],
  [{ country: "" }, "Line 4 has no valid “Country Code”."],
  [{ productType: "" }, "Line 4 has no valid “Product Type Identifier”."],
  [{ title: "Tab\tinside" }, "Line 4 doesn't have 17 columns."],
])("rejects the whole report for the row %j", (overrides, expectedDetail) => {
  expect(() => parseReportText(serializeSalesReport([...ROWS, createSalesRow(overrides)]))).toThrow(expectedDetail);
});

test("rejects a download cut off at any byte", () => {
  const bytes = gzipSync(REPORT);

  for (let length = 0; length < bytes.length; length += 1) {
    expect(() => parseCompressedReport(bytes.subarray(0, length))).toThrow("The download is damaged or incomplete.");
  }
});

test("refuses a report that inflates past 50 MB", () => {
  const member = gzipSync(Buffer.alloc(1_000_000, "\n"));

  expect(() => parseCompressedReport(Buffer.concat(Array(51).fill(member)))).toThrow("It is larger than 50 MB.");
});

describe("malformed input gives a report or a SalesError", () => {
  const expectNoCrash = (status: number, data: Uint8Array) => {
    const outcome = attempt(parseSalesResponse, { status, data });
    if (outcome instanceof SalesError) return;
    expect(outcome).toHaveProperty("status");
    expect(JSON.stringify(outcome)).not.toMatch(/"(downloads|updates|unitCount)":null/);
  };

  test("for an edited report", () => {
    const insertions = fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("\t", "\n", ".", "-", "__proto__"));

    fc.assert(
      fc.property(fc.nat(REPORT.length), fc.nat(8), insertions, (index, deletedCount, insertion) =>
        expectNoCrash(200, gzipSync(REPORT.slice(0, index) + insertion + REPORT.slice(index + deletedCount))),
      ),
      { seed: 5, numRuns: 500 },
    );
  });

  test("for any text in any cell", () => {
    const cells = fc.oneof(
      fc.string(),
      fc.stringMatching(/^[-+.\d]{0,20}$/),
      fc.constantFrom("__proto__", "constructor"),
    );

    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(ROWS[1])), cells, (field, cell) =>
        expectNoCrash(200, gzipSync(serializeSalesReport([{ ...ROWS[1], [field]: cell }]))),
      ),
      { seed: 5, numRuns: 500 },
    );
  });

  test("for any body with any status", () => {
    const bodies = fc.oneof(
      fc.uint8Array(),
      fc.json().map((text) => Buffer.from(text)),
    );

    fc.assert(fc.property(fc.constantFrom(200, 204, 400, 403, 404, 500), bodies, expectNoCrash), { seed: 5 });
  });
});
