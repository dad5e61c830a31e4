import { MAX_BACKUP_BYTE_COUNT, type Backup } from "../../Model/Backup/BackupFormat";
import { summarizeBackup, type DataSummary } from "../../Model/Backup/BackupSummary";
import { parseBackup } from "../../Model/Backup/parseBackup";
import { UserError } from "../../Model/Errors";
import { formatByteCount } from "../../Model/Format";
import type { AppContext } from "../AppContext";

export type BackupFile = { name: string; byteCount: number; backup: Backup; summary: DataSummary };

/** Reads and validates the file that the user picks, and stores nothing. Resolves to null when the user cancels. */
export const pickBackupFile = async ({ files }: AppContext): Promise<BackupFile | null> => {
  const file = await files.pickFile();
  if (!file) return null;
  const { name, byteCount } = file;
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new UserError(
      `This file is too large: ${formatByteCount(byteCount)}. A backup is at most ${formatByteCount(MAX_BACKUP_BYTE_COUNT)}.`,
    );
  }
  // On iOS the read also fails for a file that is not text, such as a photo.
  const text = await file.readText().catch((cause: unknown) => {
    throw new UserError("This file can't be read. Check that it's a Chartcrest backup and fully downloaded.", {
      cause,
    });
  });
  const backup = parseBackup(text);
  return { name, byteCount, backup, summary: summarizeBackup(backup) };
};
