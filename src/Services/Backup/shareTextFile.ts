import { format } from "date-fns/format";
import type { AppContext } from "../AppContext";

type TextFile = { baseName: string; extension: string; mimeType: string; text: string };

/** Shares `text` as "<baseName>-<date>.<extension>" and deletes the temporary file, also when sharing fails. */
export const shareTextFile = async ({ files, clock }: AppContext, file: TextFile): Promise<void> => {
  const fileName = `${file.baseName}-${format(clock.getNow(), "yyyy-MM-dd")}.${file.extension}`;
  const fileUri = await files.writeTemporaryFile(fileName, file.text);
  try {
    await files.shareFile(fileUri, file.mimeType);
  } finally {
    await files.deleteTemporaryFile(fileUri);
  }
};
