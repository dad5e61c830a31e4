import attempt from "lodash/attempt";
import * as z from "zod";
import { UserError } from "../Errors";
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from "./BackupFormat";

const FOREIGN_FILE_MESSAGE = "This file isn't a Chartcrest backup. Choose the .json file that Save backup made.";

/** The fields that every version of the format has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown().optional() });

/** Throws a `UserError` that names the cause unless `text` is a complete, valid backup. */
export const parseBackup = (text: string): Backup => {
  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const jsonText = text.trim();
  if (jsonText === "") throw new UserError("This file is empty. It may not have finished downloading.");

  const json = attempt((): unknown => JSON.parse(jsonText));
  if (json instanceof Error && jsonText.includes(`"${BACKUP_FORMAT}"`)) {
    throw new UserError(
      "This backup is cut off, or an edit broke its JSON. Copy the original file to this phone again.",
    );
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) throw new UserError(FOREIGN_FILE_MESSAGE);
  if (typeof header.data.version === "number" && header.data.version > BACKUP_VERSION) {
    throw new UserError("This backup was made by a newer version of Chartcrest. Update the app to restore it.");
  }

  const backup = backupSchema.safeParse(json);
  if (!backup.success) {
    const path = z.core.toDotPath(backup.error.issues[0]?.path ?? []);
    throw new UserError(`This backup is damaged: “${path}” isn't valid. Try another copy of the file.`);
  }
  return backup.data;
};
