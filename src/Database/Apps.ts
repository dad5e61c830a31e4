import type { StorePlatform } from "../Model/Platform";
import type { StoreApp } from "../Model/StoreApp";
import { selectFirst, type Database, type SqlValue } from "./Database";

export type AppRow = {
  id: string;
  name: string;
  seller: string;
  icon_url: string | null;
  platforms: string;
  category_id: number;
  subgenre_ids: string;
  price: number | null;
  formatted_price: string | null;
  version: string | null;
  country: string;
  updated_at: number;
};

export const convertAppRow = (row: AppRow): StoreApp => ({
  id: row.id,
  name: row.name,
  seller: row.seller,
  iconUrl: row.icon_url,
  platforms: JSON.parse(row.platforms) as StorePlatform[],
  categoryId: row.category_id,
  subgenreIds: JSON.parse(row.subgenre_ids) as number[],
  price: row.price,
  formattedPrice: row.formatted_price,
  version: row.version,
  country: row.country,
});

const VALUE_COLUMNS =
  "name, seller, icon_url, platforms, category_id, subgenre_ids, price, formatted_price, version, country, updated_at";

/** The values of `VALUE_COLUMNS`, then the id. */
const getParameters = (app: StoreApp, updatedAt: number): SqlValue[] => [
  app.name,
  app.seller,
  app.iconUrl,
  JSON.stringify(app.platforms),
  app.categoryId,
  JSON.stringify(app.subgenreIds),
  app.price,
  app.formattedPrice,
  app.version,
  app.country,
  updatedAt,
  app.id,
];

/** Keeps an existing row, which the daily lookup compares against. */
export const insertApp = (database: Database, app: StoreApp, updatedAt: number): void =>
  database.execute(
    `INSERT INTO apps (${VALUE_COLUMNS}, id) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    getParameters(app, updatedAt),
  );

export const updateApp = (database: Database, app: StoreApp, updatedAt: number): void =>
  database.execute(
    `UPDATE apps SET (${VALUE_COLUMNS}) = (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) WHERE id = ?`,
    getParameters(app, updatedAt),
  );

/** A tracked app or a competitor. */
export const selectApp = (database: Database, appId: string): StoreApp | null => {
  const row = selectFirst<AppRow>(database, "SELECT * FROM apps WHERE id = ?", [appId]);
  return row && convertAppRow(row);
};

/** All tracked apps and competitors, with the time of their last lookup. */
export const selectApps = (database: Database): { app: StoreApp; updatedAt: number }[] =>
  database
    .selectAll<AppRow>("SELECT * FROM apps ORDER BY id")
    .map((row) => ({ app: convertAppRow(row), updatedAt: row.updated_at }));

/** Deletes the apps that are neither tracked nor a competitor, with all their history. */
export const deleteUnreferencedApps = (database: Database): void =>
  database.execute(
    `DELETE FROM apps
     WHERE id NOT IN (SELECT app_id FROM tracked_apps) AND id NOT IN (SELECT competitor_app_id FROM competitor_links)`,
  );
