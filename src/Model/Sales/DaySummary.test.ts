import fc from "fast-check";
import { createSalesRow } from "../../../test/fakes/SalesWireFormat";
import { summarizeDay } from "./DaySummary";

const createPaidRow = (units: string, unitProceeds: string, currency = "USD") =>
  createSalesRow({ units, unitProceeds, currency });

test.each(["1", "1F", "1T", "F1", "1E", "1EP", "1EU", "1-B", "F1-B"])("counts type %s as downloads", (productType) => {
  expect(summarizeDay([createSalesRow({ productType, units: "4" })])).toMatchObject({ downloads: 4, updates: 0 });
});

test.each(["7", "7F", "7T", "F7"])("counts type %s as updates", (productType) => {
  expect(summarizeDay([createSalesRow({ productType, units: "4" })])).toMatchObject({ downloads: 0, updates: 4 });
});

test.each(["3", "3F", "F3", "IA1", "IA1-M", "IAY", "FI1", "1X", "70"])(
  "counts type %s as proceeds only",
  (productType) => {
    expect(summarizeDay([{ ...createPaidRow("4", "0.70"), productType }])).toMatchObject({
      downloads: 0,
      updates: 0,
      proceeds: [{ currency: "USD", amount: "2.8" }],
    });
  },
);

test("subtracts a refund, whose per-unit proceeds are positive", () => {
  expect(summarizeDay([createPaidRow("3", "2.10"), createPaidRow("-1", "2.10")])).toMatchObject({
    downloads: 2,
    proceeds: [{ amount: "4.2" }],
  });
});

test("keeps currencies apart", () => {
  expect(
    summarizeDay([createPaidRow("1", ".1"), createPaidRow("1", "100", "JPY"), createPaidRow("1", ".2")]).proceeds,
  ).toEqual([
    { currency: "USD", amount: "0.3", unitCount: 2 },
    { currency: "JPY", amount: "100", unitCount: 1 },
  ]);
});

test("gives a currency no line when only free units name it", () => {
  expect(summarizeDay([createPaidRow("5", "0.00")]).proceeds).toEqual([]);
});

test("sums proceeds exactly as integer arithmetic on cents does", () => {
  const sales = fc.array(fc.record({ units: fc.bigInt(1n, 10n ** 6n), cents: fc.bigInt(1n, 10n ** 12n) }), {
    minLength: 1,
  });
  const formatCents = (cents: bigint) => `${cents / 100n}.${String(cents % 100n).padStart(2, "0")}`;

  fc.assert(
    fc.property(sales, (entries) => {
      const rows = entries.map(({ units, cents }) => createPaidRow(String(units), formatCents(cents)));
      const expectedCents = entries.reduce((sum, { units, cents }) => sum + units * cents, 0n);

      expect(summarizeDay(rows).proceeds[0].amount).toBe(formatCents(expectedCents).replace(/\.?0{1,2}$/, ""));
    }),
    { seed: 5 },
  );
});
