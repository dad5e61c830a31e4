import { formatMoney } from "./Money";

test.each([
  ["USD", "4318.2", "$4,318.20"],
  ["USD", "0", "$0.00"],
  ["EUR", "-0.7", "-€0.70"],
  ["CAD", "1234567", "CA$1,234,567.00"],
  ["JPY", "12750", "¥12,750"],
  ["JPY", "84.5", "¥84.50"],
  ["KWD", "1.5", "KWD\u00A01.500"],
  ["IDR", "335483961.5", "IDR\u00A0335,483,961.50"],
  ["USD", "1000.1234", "$1,000.1234"],
  ["RUB", "44218.3", "RUB\u00A044,218.30"],
  ["IDR", "90071992547409930.01", "IDR\u00A090,071,992,547,409,930.01"],
])("formats %s %s as %s", (currency, amount, expectedText) => {
  expect(formatMoney({ currency, amount })).toBe(expectedText);
});
