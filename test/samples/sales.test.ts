import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseCompressedReport, parseReportText } from "../../src/Api/SalesReportParser";
import { getRequiredVersion } from "../../src/Api/SalesResponses";
import { buildDashboard } from "../../src/Model/Sales/Dashboard";
import { summarizeDay } from "../../src/Model/Sales/DaySummary";

const readSample = (fileName: string) => {
  const samplesDirectory = process.env.APPLE_SAMPLES_DIR;
  if (!samplesDirectory) throw new Error("APPLE_SAMPLES_DIR must name the directory of captured responses");
  return readFileSync(join(samplesDirectory, "sales", fileName));
};

const loadDashboard = (fileName: string) => {
  const bytes = readSample(fileName);
  const rows = fileName.endsWith(".gz") ? parseCompressedReport(bytes) : parseReportText(bytes.toString());
  return buildDashboard(new Map([["2020-10-05", { status: "published", summary: summarizeDay(rows) }]]), "USD");
};

describe.each(["daily-2020-10-05-anonymised.tsv", "daily-single-member.tsv.gz", "daily-three-members.tsv.gz"])(
  "%s",
  (fileName) => {
    test("has 422 downloads and 26 updates", () => {
      expect(loadDashboard(fileName).totals).toMatchObject({ downloads: 422, updates: 26 });
    });

    test("has exact proceeds in five currencies", () => {
      const { proceeds } = loadDashboard(fileName).totals;

      expect(Object.fromEntries(proceeds.map(({ currency, amount }) => [currency, amount]))).toEqual({
        RUB: "44218.3",
        KZT: "6118",
        MXN: "71.81",
        SAR: "13.99",
        USD: "3.15",
      });
    });

    test("orders the territories by downloads", () => {
      const territories = loadDashboard(fileName).topTerritories.map(
        ({ country, downloads }) => `${country} ${downloads}`,
      );

      expect(territories).toEqual(["RU 412", "UA 4", "AE 1", "AM 1", "IL 1", "KZ 1", "LU 1", "US 1"]);
    });
  },
);

test("reads the required report version from a captured 400 response", () => {
  expect(getRequiredVersion({ status: 400, data: readSample("error-400-version.json") })).toBe("1_0");
});
