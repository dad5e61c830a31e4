import type { Competitor } from "../Model/TrackedApp";
import { convertAppRow, type AppRow } from "./Apps";
import type { Database } from "./Database";

/** Requires the owner to be tracked, the competitor's row from `insertApp`, and a free `position` from 1 to 4. */
export const insertCompetitorLink = (
  database: Database,
  ownerAppId: string,
  competitorAppId: string,
  position: number,
): void =>
  database.execute("INSERT INTO competitor_links (owner_app_id, competitor_app_id, position) VALUES (?, ?, ?)", [
    ownerAppId,
    competitorAppId,
    position,
  ]);

/** Ordered by position. */
export const selectCompetitors = (database: Database, ownerAppId: string): Competitor[] =>
  database
    .selectAll<AppRow & { position: number }>(
      `SELECT apps.*, position FROM competitor_links JOIN apps ON apps.id = competitor_app_id
       WHERE owner_app_id = ? ORDER BY position`,
      [ownerAppId],
    )
    .map((row) => ({ ...convertAppRow(row), position: row.position }));

export const deleteCompetitorLink = (database: Database, ownerAppId: string, competitorAppId: string): void =>
  database.execute("DELETE FROM competitor_links WHERE owner_app_id = ? AND competitor_app_id = ?", [
    ownerAppId,
    competitorAppId,
  ]);
