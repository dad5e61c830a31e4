import { selectFirst, type Database } from "./Database";

/** `syncedAt` is the end of the last refresh in which no request failed. */
export type SalesConnection = { connectedAt: number; syncedAt: number | null };

export const selectSalesConnection = (database: Database): SalesConnection | null =>
  selectFirst(database, "SELECT connected_at AS connectedAt, synced_at AS syncedAt FROM sales_connection");

export const insertSalesConnection = (database: Database, connectedAt: number): void =>
  database.execute("INSERT INTO sales_connection (connected_at) VALUES (?)", [connectedAt]);

export const updateSalesSyncTime = (database: Database, syncedAt: number): void =>
  database.execute("UPDATE sales_connection SET synced_at = ?", [syncedAt]);

export const deleteSalesConnection = (database: Database): void => database.execute("DELETE FROM sales_connection");
