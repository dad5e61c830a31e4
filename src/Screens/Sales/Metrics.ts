import type { SalesMetric } from "../../Model/Sales/Trend";

/** `colorIndex` selects the series colour of the metric's card and chart. */
export const METRIC_STYLES: Record<SalesMetric, { label: string; colorIndex: number }> = {
  downloads: { label: "Downloads", colorIndex: 0 },
  updates: { label: "Updates", colorIndex: 1 },
  proceeds: { label: "Proceeds", colorIndex: 2 },
};
