import type { DaySummary } from "../Model/Sales/DaySummary";
import type { ReportDay } from "../Model/Sales/ReportDay";
import type { ReportStatuses, SalesReport } from "../Model/Sales/SalesReport";
import type { Database } from "./Database";

/** A pending answer never replaces a published report. */
export const upsertSalesReport = (database: Database, day: ReportDay, report: SalesReport): void =>
  database.execute(
    `INSERT INTO sales_reports (day, summary) VALUES (?, ?)
     ON CONFLICT (day) DO UPDATE SET summary = coalesce(excluded.summary, summary)`,
    [day, report.status === "published" ? JSON.stringify(report.summary) : null],
  );

export const selectSalesReports = (database: Database): Map<ReportDay, SalesReport> => {
  const rows = database.selectAll<{ day: string; summary: string | null }>("SELECT day, summary FROM sales_reports");
  return new Map<ReportDay, SalesReport>(
    rows.map(({ day, summary }) => [
      day,
      summary === null ? { status: "pending" } : { status: "published", summary: JSON.parse(summary) as DaySummary },
    ]),
  );
};

export const selectReportStatuses = (database: Database): ReportStatuses => {
  const rows = database.selectAll<{ day: string; status: SalesReport["status"] }>(
    "SELECT day, iif(summary IS NULL, 'pending', 'published') AS status FROM sales_reports",
  );
  return new Map(rows.map(({ day, status }) => [day, { status }]));
};

export const deleteSalesReportsBefore = (database: Database, day: ReportDay): void =>
  database.execute("DELETE FROM sales_reports WHERE day < ?", [day]);

export const deleteSalesReports = (database: Database): void => database.execute("DELETE FROM sales_reports");
