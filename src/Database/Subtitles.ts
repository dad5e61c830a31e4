import type { CountryCode } from "../Model/Country";
import type { Subtitle } from "../Model/Subtitle";
import { selectFirst, type Database } from "./Database";

const SELECT_SUBTITLES = "SELECT app_id AS appId, country, subtitle AS text FROM subtitles";

export const selectSubtitle = (database: Database, appId: string, country: CountryCode): Subtitle | null =>
  selectFirst<Subtitle>(database, `${SELECT_SUBTITLES} WHERE app_id = ? AND country = ?`, [appId, country]);

/** Ordered by app id, then by country. */
export const selectAllSubtitles = (database: Database): Subtitle[] =>
  database.selectAll<Subtitle>(`${SELECT_SUBTITLES} ORDER BY app_id, country`);

export const upsertSubtitle = (database: Database, { appId, country, text }: Subtitle): void =>
  database.execute("INSERT OR REPLACE INTO subtitles (app_id, country, subtitle) VALUES (?, ?, ?)", [
    appId,
    country,
    text,
  ]);

export const deleteSubtitle = (database: Database, appId: string, country: CountryCode): void =>
  database.execute("DELETE FROM subtitles WHERE app_id = ? AND country = ?", [appId, country]);
