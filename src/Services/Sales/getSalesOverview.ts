import { selectSalesConnection, type SalesConnection } from "../../Database/SalesConnection";
import { selectSalesReports } from "../../Database/SalesReports";
import { buildDashboard, type SalesDashboard } from "../../Model/Sales/Dashboard";
import type { AppContext } from "../AppContext";

/** `dashboard` is null until a report has loaded. */
export type SalesOverview = SalesConnection & { dashboard: SalesDashboard | null };

/** What the Sales tab shows, from stored reports alone. Null when not connected. */
export const getSalesOverview = ({ database, locale }: AppContext): SalesOverview | null => {
  const connection = selectSalesConnection(database);
  return connection && { ...connection, dashboard: buildDashboard(selectSalesReports(database), locale.currencyCode) };
};
