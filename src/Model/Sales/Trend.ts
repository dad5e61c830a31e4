import maxBy from "lodash/maxBy";
import { formatNumber } from "../Format";
import type { TrendDay } from "./Dashboard";
import type { SalesTotals } from "./DaySummary";
import { formatMoney } from "./Money";
import { formatReportDay, type ReportDay } from "./ReportDay";

export const SALES_METRICS = ["downloads", "updates", "proceeds"] as const;
export type SalesMetric = (typeof SALES_METRICS)[number];

/** `value` only sizes the bar, and is null for a gap. `label` is the exact figure, or the reason for the gap. */
export type TrendPoint = { day: ReportDay; value: number | null; label: string };

const GAP_LABELS = { pending: "Not published yet", missing: "Not loaded" };

const readMetric = (totals: SalesTotals, metric: SalesMetric, currency: string): Omit<TrendPoint, "day"> => {
  if (metric !== "proceeds") return { value: totals[metric], label: formatNumber(totals[metric]) };
  const amount = totals.proceeds.find((proceeds) => proceeds.currency === currency)?.amount ?? "0";
  return { value: Number(amount), label: formatMoney({ currency, amount }) };
};

/** `currency` applies to the proceeds metric only. */
export const buildTrend = (days: TrendDay[], metric: SalesMetric, currency: string): TrendPoint[] =>
  days.map((trendDay) =>
    trendDay.status === "published"
      ? { day: trendDay.day, ...readMetric(trendDay.totals, metric, currency) }
      : { day: trendDay.day, value: null, label: GAP_LABELS[trendDay.status] },
  );

/** The chart in words: "Downloads per day, highest on Jan 2 with 580". */
export const summarizeTrend = (name: string, points: TrendPoint[]): string => {
  const peak = maxBy(points, "value");
  return peak ? `${name} per day, highest on ${formatReportDay(peak.day)} with ${peak.label}` : `${name} per day`;
};

const AXIS_UNITS = [
  { divisor: 1e9, suffix: "B" },
  { divisor: 1e6, suffix: "M" },
  { divisor: 1e3, suffix: "K" },
];

/** "600", "1.5K", "20M" */
export const formatAxisValue = (value: number): string => {
  const unit = AXIS_UNITS.find(({ divisor }) => Math.abs(value) >= divisor);
  return unit ? `${value / unit.divisor}${unit.suffix}` : String(value);
};
