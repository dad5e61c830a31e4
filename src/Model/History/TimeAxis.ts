import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { eachHourOfInterval } from "date-fns/eachHourOfInterval";
import { format } from "date-fns/format";
import { DAY_MS, formatDay, HOUR_MS } from "../Time";

const MIN_DURATION_MS = 6 * HOUR_MS;
const HOUR_STEPS = [1, 2, 3, 6, 12];

export type TimeSpan = { from: number; to: number };

export type TimeAxis = TimeSpan & { ticks: { time: number; label: string }[] };

const listHourTicks = ({ from, to }: TimeSpan, hourStep: number): Date[] =>
  eachHourOfInterval({ start: from, end: to }).filter((hour) => +hour >= from && hour.getHours() % hourStep === 0);

/** Counts back from the last midnight, so the newest day always has a label. */
const listDayTicks = ({ from, to }: TimeSpan, minIntervalMs: number): Date[] => {
  const days = eachDayOfInterval({ start: from, end: to }).filter((day) => +day >= from);
  const dayStep = Math.ceil(minIntervalMs / DAY_MS);
  return days.filter((_day, index) => (days.length - 1 - index) % dayStep === 0);
};

/** An axis that ends at `span.to` and covers at least six hours, with ticks at least `1 / maxIntervalCount` apart. */
export const fitTimeAxis = (span: TimeSpan, maxIntervalCount: number): TimeAxis => {
  const axisSpan = { from: Math.min(span.from, span.to - MIN_DURATION_MS), to: span.to };
  const minIntervalMs = (axisSpan.to - axisSpan.from) / maxIntervalCount;
  const hourStep = HOUR_STEPS.find((step) => step * HOUR_MS >= minIntervalMs);
  const dates = hourStep === undefined ? listDayTicks(axisSpan, minIntervalMs) : listHourTicks(axisSpan, hourStep);
  const ticks = dates.map((date) => ({
    time: +date,
    label: hourStep === undefined || date.getHours() === 0 ? formatDay(+date) : format(date, "HH:mm"),
  }));
  return { ...axisSpan, ticks };
};
