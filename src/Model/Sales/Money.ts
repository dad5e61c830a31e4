import Big from "big.js";
import memoize from "lodash/memoize";
import { getCountryFlag } from "../Country";

/** `amount` is an exact decimal, and `currency` an ISO 4217 code. */
type Money = { currency: string; amount: string };

/** Zero as English writes it in `currency`, which gives the symbol and the minor unit: "$0.00", "¥0", "CHF 0.00". */
const formatZero = memoize((currency: string): string =>
  new Intl.NumberFormat("en-US", { style: "currency", currency }).format(0),
);

const countFractionDigits = (text: string): number => /\.(\d+)/.exec(text)?.[1]?.length ?? 0;

/** Apple writes proceeds with two decimals, also in a currency that is usually shown without any. */
const REPORT_FRACTION_DIGIT_COUNT = 2;

/** "$4,318.20", "-€0.70", "¥84". Never rounds: a fraction of the minor unit is kept, as in "¥84.50". */
export const formatMoney = ({ currency, amount }: Money): string => {
  const zeroText = formatZero(currency);
  const magnitude = new Big(amount).abs();
  const usualDigitCount = countFractionDigits(zeroText);
  const exactDigitCount = countFractionDigits(magnitude.toFixed());
  const fractionDigitCount =
    exactDigitCount > usualDigitCount ? Math.max(exactDigitCount, REPORT_FRACTION_DIGIT_COUNT) : usualDigitCount;
  const digits = magnitude
    .toFixed(fractionDigitCount)
    .replace(/^\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ","));
  return (new Big(amount).lt(0) ? "-" : "") + zeroText.replace(/0(\.0+)?/, digits);
};

/** An ISO 4217 code starts with the code of its country, or with "EU". */
export const getCurrencyFlag = (currency: string): string => getCountryFlag(currency.slice(0, 2));
